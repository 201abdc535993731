import { useController } from 'react-hook-form';
import Button from '../../components/controls/Button';
import Field from '../../components/form/Field';
import Stack from '../../components/layout/Stack';
import { useRecord } from '../../state/core/records';
import { useChooseCover } from './useChooseCover';

const CoverField = () => {
  const { field } = useController({ name: 'coveredById' });
  const contact = useRecord(field.value ?? null);
  const { choose, picker } = useChooseCover(({ id }) => field.onChange(id));
  const label = contact?.name ?? 'Choose a colleague';
  return (
    <Field label="Covered by" hint="A hearing that is covered clashes with nothing.">
      <Stack row>
        <Button compact icon="account-switch-outline" label={label} name={`Covered by: ${label}`} onPress={choose} />
        {contact && <Button compact kind="plain" label="Remove cover" onPress={() => field.onChange(null)} />}
      </Stack>
      {picker}
    </Field>
  );
};

export default CoverField;
