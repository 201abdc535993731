import { flagsOf } from '../../rules/items/flags';
import { useFormats } from '../../state/core/locale';
import Stack from '../layout/Stack';
import Tag from '../Tag';

/** The tags of `flagsOf`, after any that are given as children. */
const ItemFlags = ({ children, ...entry }) => {
  const flags = flagsOf(entry, useFormats());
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
