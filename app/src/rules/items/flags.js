import { t } from '@lingui/core/macro';
import { describeOverlaps } from '../calendar/clashes';
import { describeEntity } from '../entities';
import { describeEndings } from '../hearings/storyWords';
import { isSample } from '../sample';
import { momentsOf } from './days';

const rivalDatesOf = (item, formats) => {
  if (item.dispute) return describeEndings(item.dispute, formats);
  return (
    item.conflicts?.[describeEntity(item.entity).dateField] &&
    momentsOf(item)
      .map(formats.moment)
      .reduce((one, other) => t`${one} or ${other}`)
  );
};

/** "Date conflict: 3 Mar 2027 or 7 Apr 2027", while devices disagree on when an item is. */
export const describeDateConflict = (item, formats) => {
  const rivalDates = rivalDatesOf(item, formats);
  return rivalDates && t`Date conflict: ${rivalDates}`;
};

export const outOfStepFlag = () => ({ tone: 'warning', icon: 'link-variant-off', label: t`Out of step` });

/** What must be seen wherever an item is, on screen or on paper: [{ tone, icon, label }]. */
export const flagsOf = ({ item, legalCase, overlaps, cover }, formats) => {
  const conflict = describeDateConflict(item, formats);
  return [
    conflict && { tone: 'danger', icon: 'alert', label: conflict },
    !conflict && (item.conflicts || item.contested) && { tone: 'warning', icon: 'alert', label: t`Needs review` },
    item.isOutOfStep && outOfStepFlag(),
    cover && { tone: 'personalEntry', icon: 'account-switch-outline', label: t`Covered by ${{ name: cover.name }}` },
    overlaps && { tone: 'warning', icon: 'layers-outline', label: describeOverlaps(overlaps, { onPaper: true }) },
    isSample(item) && (legalCase || !item.caseId) && { tone: 'warning', icon: 'flask-outline', label: t`Sample` },
    legalCase === null && { tone: 'warning', label: t`Case deleted or missing` },
    legalCase?.status === 'archived' && { tone: 'muted', label: t`Archived` },
  ].filter(Boolean);
};
