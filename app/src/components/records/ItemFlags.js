import { describeOverlaps } from '../../rules/calendar/clashes';
import { kindOf } from '../../rules/items';
import { describeDayOf } from '../../rules/items/days';
import { flagsOf } from '../../rules/items/flags';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import Icon from '../Icon';
import Stack from '../layout/Stack';
import Tag from '../Tag';
import Text from '../Text';
import { KINDS } from './kinds';

/** [{ label, tone, icon }]: which of its days this is, its own state, and what must be seen with it. */
export const tagsOf = (listing, { formats, today }) => [
  ...(listing.dayNumber ? [{ label: describeDayOf(listing), tone: listing.item.entity }] : []),
  ...kindOf(listing.item).tags(listing.item, { formats, today }),
  ...flagsOf({ ...listing, overlaps: undefined }, formats),
];

/** What must be seen with a record, as tags. `withState` puts an item's own state first. */
const ItemFlags = ({ withState, ...listing }) => {
  const formats = useFormats();
  const { item, overlaps } = listing;
  const today = useToday();
  const tags = withState ? tagsOf(listing, { formats, today }) : flagsOf(listing, formats);
  const liveTags = withState && KINDS[item.entity].liveTags?.(item);
  return (
    <>
      {Boolean(tags.length || liveTags) && (
        <Stack row gap={4}>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
          {liveTags}
        </Stack>
      )}
      {withState && overlaps && (
        <Text variant="caption" tone="warning" numberOfLines={2}>
          <Icon name="layers-outline" size={13} tone="warning" /> {describeOverlaps(overlaps)}
        </Text>
      )}
    </>
  );
};

export default ItemFlags;
