import { t } from '@lingui/core/macro';
import { FORMS, useWaysIn } from '../../state/cloudAccount';
import AccountForm from './AccountForm';
import NewPasswordField from './NewPasswordField';

const CreateAccount = () => (
  <AccountForm
    title={t`Create account`}
    intro={t`Your planner is encrypted on this device before it is sent. The server cannot read it, and never learns your password.`}
    schema={FORMS.signUp}
    onSave={useWaysIn().signUp}>
    <NewPasswordField label={t`Password`} />
  </AccountForm>
);

export default CreateAccount;
