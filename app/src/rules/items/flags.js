import { describeEntity } from '../entities';
import { momentsOf } from './days';

/** What must be seen wherever a hearing, meeting or deadline is, on screen or on paper: [{ tone, icon, label }]. */
export const flagsOf = ({ item, legalCase, overlaps }, formats) => {
  const dateDisputed = Boolean(item.conflicts?.[describeEntity(item.entity).dateField]);
  return [
    dateDisputed && { tone: 'danger', icon: 'alert', label: `Date conflict: ${momentsOf(item).map(formats.moment).join(' or ')}` },
    !dateDisputed && (item.conflicts || item.contested) && { tone: 'warning', icon: 'alert', label: 'Needs review' },
    overlaps && { tone: 'warning', icon: 'layers-outline', label: 'Overlaps' },
    legalCase === null && { tone: 'warning', label: 'Case deleted or missing' },
    legalCase?.status === 'archived' && { tone: 'muted', label: 'Archived' },
  ].filter(Boolean);
};
