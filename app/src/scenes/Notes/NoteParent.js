import { select } from '@lingui/core/macro';
import Text from '../../components/Text';
import { titleOf } from '../../rules/words/fieldWords';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useRecord } from '../../state/core/records';

const describeParent = (entity, title) =>
  select(entity, {
    case: `On the case “${title}”`,
    hearing: `On the hearing “${title}”`,
    meeting: `On the meeting “${title}”`,
    deadline: `On the deadline “${title}”`,
    personalEntry: `On the personal entry “${title}”`,
    contact: `On the contact “${title}”`,
    other: `On “${title}”`,
  });

/** What a note is on. */
const NoteParent = ({ id }) => {
  const parent = useRecord(id);
  const formats = useFormats();
  if (!parent) return null;

  return (
    <Text variant="detail" tone="muted" numberOfLines={2}>
      {joinParts(describeParent(parent.entity, titleOf(parent)), parent.date && formats.moment(parent))}
    </Text>
  );
};

export default NoteParent;
