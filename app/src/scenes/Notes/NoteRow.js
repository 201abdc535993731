import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Touchable from '../../components/controls/Touchable';
import Stack from '../../components/layout/Stack';
import ItemFlags from '../../components/records/ItemFlags';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { titleOf } from '../../rules/words/fieldWords';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';

/** The start of a note, in plain type: a note has no title for a Row to show. */
const NoteRow = ({ note, form = 'NoteForm' }) => {
  const go = useGo();
  const formats = useFormats();
  return (
    <Card onPress={() => go.open(form, { id: note.id })}>
      {note.on && (
        <Text variant="label" tone="accent" numberOfLines={1}>
          {joinParts(
            t({ message: `On: ${{ title: titleOf(note.on) }}`, comment: 'What a note is about' }),
            note.on.date && formats.date(note.on.date)
          )}
        </Text>
      )}
      <Text numberOfLines={6}>{note.text}</Text>
      <Stack row gap={6}>
        <Text variant="caption" tone="muted">
          {formats.instant(note.createdAt)}
        </Text>
        {Boolean(note.forDate) && <Tag tone="muted" label={t`For ${{ date: formats.date(note.forDate) }}`} />}
        {note.isMinutes && <Tag label={t({ message: 'Minutes', context: 'of a meeting' })} />}
        {note.offSheet && <Tag tone="muted" icon="eye-off-outline" label={t`Off the sheet`} />}
        <ItemFlags item={note} />
      </Stack>
    </Card>
  );
};

const Card = styled(Touchable)`
  gap: 6px;
  padding: 13px 14px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export default NoteRow;
