import { t } from '@lingui/core/macro';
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
  const label = contact?.name ?? t`Choose a colleague`;
  return (
    <Field label={t`Covered by`} hint={t`A hearing that is covered clashes with nothing.`}>
      <Stack row>
        <Button compact icon="account-switch-outline" label={label} name={t`Covered by: ${{ name: label }}`} onPress={choose} />
        {contact && <Button compact kind="plain" label={t`Remove cover`} onPress={() => field.onChange(null)} />}
      </Stack>
      {picker}
    </Field>
  );
};

export default CoverField;
