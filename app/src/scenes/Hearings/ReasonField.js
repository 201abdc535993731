import { t } from '@lingui/core/macro';
import { useController } from 'react-hook-form';
import Choices from '../../components/controls/Choices';
import TextField from '../../components/form/TextField';
import Stack from '../../components/layout/Stack';
import { withPhrase } from '../../rules/hearings/phrases';

/** The field `reason`, with the usual `phrases` one tap away. */
const ReasonField = ({ phrases }) => {
  const { field } = useController({ name: 'reason' });
  return (
    <Stack>
      <TextField name="reason" label={t`Reason`} />
      <Choices
        name={t`Usual reasons`}
        options={phrases.map((phrase) => ({ label: phrase, value: phrase }))}
        value={field.value}
        onChange={(phrase) => field.onChange(withPhrase(field.value, phrase, phrases))}
      />
    </Stack>
  );
};

export default ReasonField;
