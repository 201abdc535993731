import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import IconButton from '../controls/IconButton';
import MomentInput from '../controls/MomentInput';
import Stack from '../layout/Stack';
import Field from './Field';

/** A date, or with `mode="time"` a time. An `optional` one can be cleared. */
const MomentField = ({ name, label, hint, mode = 'date', optional }) => {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Line>
        <Stack fill>
          <MomentInput ref={field.ref} mode={mode} name={label} value={field.value} onChange={field.onChange} invalid={fieldState.invalid} />
        </Stack>
        {optional && Boolean(field.value) && <IconButton icon="close" name="Clear" tone="muted" onPress={() => field.onChange('')} />}
      </Line>
    </Field>
  );
};

const Line = styled.View`
  flex-direction: row;
  align-items: center;
`;

export default MomentField;
