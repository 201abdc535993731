import { describeEntity } from '../entities';
import { describeSize } from '../words/fileSize';
import { joinParts } from '../words/text';
import { describeType } from './fileTypes';

const MOST_NAMES = 5;

export const describeFile = (file) => joinParts(describeType(file).label, describeSize(file.size));

/** The item that a document is attached to. */
export const describeParent = (item, formats) => joinParts(describeEntity(item.entity).title(item), item.date && formats.date(item.date));

/** The `{ label, icon, tone }` of where a document's bytes are. `transfer` is the state of its upload or download, if any. */
export const describePlace = ({ isHere, isInCloud, isDamaged }, transfer, { hasAccount }) => {
  if (transfer?.doing === 'uploading') return { label: `Uploading… ${transfer.percent}%`, icon: 'cloud-upload-outline', tone: 'accent' };
  if (transfer?.doing === 'fetching') return { label: `Fetching… ${transfer.percent}%`, icon: 'cloud-download-outline', tone: 'accent' };
  if (isDamaged) return { label: 'Damaged on this device', icon: 'alert-circle', tone: 'danger' };
  if (!isHere) return { label: 'Not fetched yet', icon: 'cloud-download-outline', tone: 'warning' };
  if (isInCloud) return { label: 'In the cloud', icon: 'cloud-check', tone: 'muted' };
  return { label: 'Only on this device', icon: 'cloud-off-outline', tone: hasAccount ? 'warning' : 'muted' };
};

/** The first few, a line each, to follow a sentence. */
export const listNames = (names) =>
  [...names.slice(0, MOST_NAMES), ...(names.length > MOST_NAMES ? [`and ${(names.length - MOST_NAMES).toLocaleString('en')} more`] : [])]
    .map((line) => `\n• ${line}`)
    .join('');

/** A paragraph to follow the question whether to empty this device; '' when there are none. */
export const warnOfOnlyCopies = (names) =>
  names.length ? `\n\nThese documents are only on this device, and will be lost for good:${listNames(names)}` : '';
