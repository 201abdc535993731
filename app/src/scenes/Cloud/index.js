import ChangePassword from './ChangePassword';
import CreateAccount from './CreateAccount';
import Devices from './Devices';
import NewRecoveryCode from './NewRecoveryCode';
import RecoverAccount from './RecoverAccount';
import RecoveryCode from './RecoveryCode';
import SignIn from './SignIn';

export default { ChangePassword, CreateAccount, Devices, NewRecoveryCode, RecoverAccount, RecoveryCode, SignIn };
