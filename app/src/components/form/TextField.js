import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { fold } from '../../rules/words/text';
import { usePhrases } from '../../state/core/records';
import Chip from '../controls/Chip';
import Input from '../controls/Input';
import Stack from '../layout/Stack';
import Field from './Field';

const MOST_SUGGESTED = 4;

const Suggestions = ({ field, usual = [], typed, onChoose }) => {
  const phrases = uniqBy([...(usePhrases(field) ?? []), ...usual.map((text) => ({ text, folded: fold(text) }))], 'text');
  const wanted = fold(typed.trim());
  const matches = phrases.filter(({ folded }) => folded.includes(wanted)).slice(0, MOST_SUGGESTED);
  if (!matches.length || phrases.some(({ text }) => text === typed)) return null;
  return (
    <Stack row gap={6}>
      {matches.map(({ text }) => (
        <Chip key={text} label={text} onPress={() => onChoose(text)} />
      ))}
    </Stack>
  );
};

/** With `suggest`, it offers what was typed before in fields of this name, then any `usual` values. Other props go to the TextInput. */
const TextField = ({ name, label, hint, suggest, usual, ...props }) => {
  const { field, fieldState } = useController({ name });
  // Suggestions stay when focus leaves: pressing one takes the focus, and the form must not shift under a finger.
  const [visited, setVisited] = useState(false);
  const typed = String(field.value ?? '');
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Input
        ref={field.ref}
        name={label}
        invalid={fieldState.invalid}
        value={typed}
        onChangeText={field.onChange}
        onFocus={() => setVisited(true)}
        onBlur={field.onBlur}
        {...props}
      />
      {suggest && visited && <Suggestions field={name} usual={usual} typed={typed} onChoose={field.onChange} />}
    </Field>
  );
};

export default TextField;
