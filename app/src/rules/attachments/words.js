import { t } from '@lingui/core/macro';
import { describeEntity } from '../entities';
import { describeSize } from '../words/fileSize';
import { andMore } from '../words/phrases';
import { joinParts } from '../words/text';
import { describeType } from './fileTypes';

const MOST_NAMES = 5;

export const describeFile = (file) => joinParts(describeType(file).name(), describeSize(file.size));

/** In steps of five, as each step draws a screen again. */
export const percentOf = (share) => Math.floor(share * 20) * 5;

/** The item that a document is attached to. */
export const describeParent = (item, formats) => joinParts(describeEntity(item.entity).title(item), item.date && formats.date(item.date));

/** The `{ label, icon, tone }` of where a document's bytes are. `transfer` is the state of its upload or download, if any. */
export const describePlace = ({ isHere, isInCloud, isDamaged }, transfer, { hasAccount }) => {
  if (transfer?.doing === 'uploading')
    return { label: t`Uploading… ${{ percent: transfer.percent }}%`, icon: 'cloud-upload-outline', tone: 'accent' };
  if (transfer?.doing === 'fetching')
    return { label: t`Fetching… ${{ percent: transfer.percent }}%`, icon: 'cloud-download-outline', tone: 'accent' };
  if (isDamaged) return { label: t`Damaged on this device`, icon: 'alert-circle', tone: 'danger' };
  if (!isHere) return { label: t`Not fetched yet`, icon: 'cloud-download-outline', tone: 'warning' };
  if (isInCloud) return { label: t`In the cloud`, icon: 'cloud-check', tone: 'muted' };
  return { label: t`Only on this device`, icon: 'cloud-off-outline', tone: hasAccount ? 'warning' : 'muted' };
};

/** The first few, a line each, to follow a sentence. */
export const listNames = (names) =>
  [...names.slice(0, MOST_NAMES), ...(names.length > MOST_NAMES ? [andMore(names.length - MOST_NAMES)] : [])].map((line) => `\n• ${line}`).join('');

/** A paragraph to follow the question whether to empty this device; '' when there are none. */
export const warnOfOnlyCopies = (names) =>
  names.length ? `\n\n${t`These documents are only on this device, and will be lost for good:`}${listNames(names)}` : '';
