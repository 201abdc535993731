import { t } from '@lingui/core/macro';
import FormScreen from '../../components/form/FormScreen';
import SecretField from '../../components/form/SecretField';
import Text from '../../components/Text';
import { changePassword, FORMS } from '../../state/cloudAccount';
import { useGo } from '../../state/core/navigation';
import { useToast } from '../../state/ui/feedback';
import ForgotButton from './ForgotButton';
import NewPasswordField from './NewPasswordField';

const ChangePassword = () => {
  const go = useGo();
  const toast = useToast();
  const leave = () => {
    go.back();
    toast(t`Password changed`);
  };
  return (
    <FormScreen
      title={t`Change password`}
      saveLabel={t`Set new password`}
      askOnLeave={false}
      schema={FORMS.changePassword}
      initial={{ currentPassword: '', password: '' }}
      onSave={changePassword}
      onSaved={leave}>
      <Text tone="muted">{t`Your other devices will ask for the new password. Your recovery code stays the same.`}</Text>
      <SecretField name="currentPassword" label={t`Current password`} autoComplete="current-password" />
      <NewPasswordField />
      <ForgotButton />
    </FormScreen>
  );
};

export default ChangePassword;
