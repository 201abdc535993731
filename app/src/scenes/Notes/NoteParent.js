import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useRecord } from '../../state/core/records';

/** What a note is on. */
const NoteParent = ({ id }) => {
  const parent = useRecord(id);
  const formats = useFormats();
  if (!parent) return null;
  const { label, title } = describeEntity(parent.entity);
  return (
    <Text variant="detail" tone="muted" numberOfLines={2}>
      {joinParts(`On the ${label} “${title(parent)}”`, parent.date && formats.moment(parent))}
    </Text>
  );
};

export default NoteParent;
