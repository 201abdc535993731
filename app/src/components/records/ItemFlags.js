import { kindOf } from '../../rules/items';
import { flagsOf } from '../../rules/items/flags';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import Stack from '../layout/Stack';
import Tag from '../Tag';
import { KINDS } from './kinds';

/** What must be seen with a record, as tags. `withState` puts an item's own state first. */
const ItemFlags = ({ withState, ...listing }) => {
  const formats = useFormats();
  const { item } = listing;
  const today = useToday();
  const tags = [...(withState ? kindOf(item).tags(item, { formats, today }) : []), ...flagsOf(listing, formats)];
  const liveTags = withState && KINDS[item.entity].liveTags?.(item);
  if (!tags.length && !liveTags) return null;
  return (
    <Stack row gap={4}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
      {liveTags}
    </Stack>
  );
};

export default ItemFlags;
