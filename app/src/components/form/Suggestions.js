import { fold } from '../../rules/words/text';
import { usePhrases } from '../../state/core/records';
import Chip from '../controls/Chip';
import Stack from '../layout/Stack';

const MOST = 4;

const Suggestions = ({ field, typed, onChoose }) => {
  const phrases = usePhrases(field) ?? [];
  const wanted = fold(typed.trim());
  const matches = phrases.filter(({ folded }) => folded.includes(wanted)).slice(0, MOST);
  if (!matches.length || phrases.some(({ text }) => text === typed)) return null;
  return (
    <Stack row gap={6}>
      {matches.map(({ text }) => (
        <Chip key={text} label={text} onPress={() => onChoose(text)} />
      ))}
    </Stack>
  );
};

export default Suggestions;
