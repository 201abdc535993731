import { t } from '@lingui/core/macro';
import { useController } from 'react-hook-form';
import Button from '../../components/controls/Button';
import Field from '../../components/form/Field';
import Stack from '../../components/layout/Stack';
import { chooseLogo } from '../../state/header';

const LogoField = () => {
  const { field, fieldState } = useController({ name: 'logo' });
  const choose = async () => {
    const logo = await chooseLogo();
    if (logo) field.onChange(logo);
  };
  return (
    <Field label={t`Logo`} error={fieldState.error}>
      <Stack row>
        <Button compact icon="image-outline" label={field.value ? t`Change logo` : t`Choose logo`} onPress={choose} />
        {Boolean(field.value) && <Button compact kind="plain" label={t`Remove logo`} onPress={() => field.onChange('')} />}
      </Stack>
    </Field>
  );
};

export default LogoField;
