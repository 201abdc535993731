import SecretField from '../../components/form/SecretField';
import { SECRET_HINT } from '../../rules/credentials';

const NewPasswordField = ({ label = 'New password' }) => <SecretField name="password" label={label} autoComplete="new-password" hint={SECRET_HINT} />;

export default NewPasswordField;
