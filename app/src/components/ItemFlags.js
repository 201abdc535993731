import { momentsOf } from '../rules/agendaDays';
import { describeEntity } from '../rules/entities';
import { useFormats } from '../state/locale';
import Stack from './Stack';
import Tag from './Tag';

/** What must be seen wherever a hearing, meeting or deadline is: a date in dispute, an overlap, a case that is archived or gone. */
const ItemFlags = ({ item, legalCase, overlaps, children }) => {
  const formats = useFormats();
  const dateDisputed = Boolean(item.conflicts?.[describeEntity(item.entity).dateField]);
  const flags = [
    dateDisputed && { tone: 'danger', icon: 'alert', label: `Date conflict: ${momentsOf(item).map(formats.moment).join(' or ')}` },
    !dateDisputed && (item.conflicts || item.contested) && { tone: 'warning', icon: 'alert', label: 'Needs review' },
    overlaps && { tone: 'warning', icon: 'layers-outline', label: 'Overlaps' },
    legalCase === null && { tone: 'warning', label: 'Case deleted or missing' },
    legalCase?.status === 'archived' && { tone: 'muted', label: 'Archived' },
  ].filter(Boolean);
  if (!flags.length && !children) return null;
  return (
    <Stack row gap={4}>
      {children}
      {flags.map((flag) => (
        <Tag key={flag.label} {...flag} />
      ))}
    </Stack>
  );
};

export default ItemFlags;
