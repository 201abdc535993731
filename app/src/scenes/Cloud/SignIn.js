import { t } from '@lingui/core/macro';
import SecretField from '../../components/form/SecretField';
import { FORMS, useWaysIn } from '../../state/cloudAccount';
import AccountForm from './AccountForm';
import ForgotButton from './ForgotButton';

const SignIn = () => (
  <AccountForm
    title={t`Sign in`}
    intro={t`What is on this device and what is in the account are put together. Nothing is lost from either.`}
    schema={FORMS.signIn}
    onSave={useWaysIn().signIn}
    footnote={<ForgotButton />}>
    <SecretField name="password" label={t`Password`} autoComplete="current-password" />
  </AccountForm>
);

export default SignIn;
