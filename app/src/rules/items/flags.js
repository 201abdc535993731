import { describeOverlaps } from '../calendar/clashes';
import { describeEntity } from '../entities';
import { describeEndings } from '../hearings/storyWords';
import { isSample } from '../sample';
import { momentsOf } from './days';

const rivalDatesOf = (item, formats) => {
  if (item.dispute) return describeEndings(item.dispute, formats);
  return item.conflicts?.[describeEntity(item.entity).dateField] && momentsOf(item).map(formats.moment).join(' or ');
};

/** "Date conflict: 3 Mar 2027 or 7 Apr 2027", while devices disagree on when an item is. */
export const describeDateConflict = (item, formats) => {
  const rivalDates = rivalDatesOf(item, formats);
  return rivalDates && `Date conflict: ${rivalDates}`;
};

/** What must be seen wherever an item is, on screen or on paper: [{ tone, icon, label }]. */
export const flagsOf = ({ item, legalCase, overlaps, cover }, formats) => {
  const conflict = describeDateConflict(item, formats);
  return [
    conflict && { tone: 'danger', icon: 'alert', label: conflict },
    !conflict && (item.conflicts || item.contested) && { tone: 'warning', icon: 'alert', label: 'Needs review' },
    cover && { tone: 'personalEntry', icon: 'account-switch-outline', label: `Covered by ${cover.name}` },
    overlaps && { tone: 'warning', icon: 'layers-outline', label: describeOverlaps(overlaps, { onPaper: true }) },
    isSample(item) && (legalCase || !item.caseId) && { tone: 'warning', icon: 'flask-outline', label: 'Sample' },
    legalCase === null && { tone: 'warning', label: 'Case deleted or missing' },
    legalCase?.status === 'archived' && { tone: 'muted', label: 'Archived' },
  ].filter(Boolean);
};
