import { FORMS, useWaysIn } from '../../state/cloudAccount';
import { useGo } from '../../state/core/navigation';
import AccountForm from './AccountForm';
import NewPasswordField from './NewPasswordField';

const CreateAccount = () => {
  const go = useGo();
  return (
    <AccountForm
      title="Create account"
      intro="Your planner is encrypted on this device before it is sent. The server cannot read it, and never learns your password."
      schema={FORMS.signUp}
      onSave={useWaysIn().signUp}
      onSaved={(code) => (code ? go.replace('RecoveryCode', { code }) : go.back())}>
      <NewPasswordField label="Password" />
    </AccountForm>
  );
};

export default CreateAccount;
