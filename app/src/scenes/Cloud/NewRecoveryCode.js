import { t } from '@lingui/core/macro';
import FormScreen from '../../components/form/FormScreen';
import SecretField from '../../components/form/SecretField';
import Text from '../../components/Text';
import { FORMS, renewRecoveryCode } from '../../state/cloudAccount';
import { useGo } from '../../state/core/navigation';

const NewRecoveryCode = () => {
  const go = useGo();
  return (
    <FormScreen
      title={t`New recovery code`}
      saveLabel={t`Make a new code`}
      askOnLeave={false}
      schema={FORMS.renewCode}
      initial={{ currentPassword: '' }}
      onSave={renewRecoveryCode}
      onSaved={(code) => go.replace('RecoveryCode', { code })}>
      <Text tone="muted">{t`Make a new code if yours is lost, or if someone else may have seen it. The old one stops working.`}</Text>
      <SecretField name="currentPassword" label={t`Current password`} autoComplete="current-password" />
    </FormScreen>
  );
};

export default NewRecoveryCode;
