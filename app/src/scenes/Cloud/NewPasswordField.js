import { t } from '@lingui/core/macro';
import SecretField from '../../components/form/SecretField';
import { secretHint } from '../../rules/credentials';

const NewPasswordField = ({ label = t`New password` }) => (
  <SecretField name="password" label={label} autoComplete="new-password" hint={secretHint()} />
);

export default NewPasswordField;
