import { t } from '@lingui/core/macro';
import TextField from '../../components/form/TextField';
import { FORMS, useWaysIn } from '../../state/cloudAccount';
import AccountForm from './AccountForm';
import NewPasswordField from './NewPasswordField';

const RecoverAccount = () => (
  <AccountForm
    title={t`Recover account`}
    saveLabel={t`Set new password`}
    intro={t`The recovery code that you kept sets a new password. Your other devices will ask for it.`}
    schema={FORMS.recover}
    initial={{ code: '' }}
    onSave={useWaysIn().recover}>
    <TextField name="code" label={t`Recovery code`} autoCapitalize="characters" autoCorrect={false} spellCheck={false} />
    <NewPasswordField />
  </AccountForm>
);

export default RecoverAccount;
