import ChangePassword from './ChangePassword';
import CreateAccount from './CreateAccount';
import DeviceName from './DeviceName';
import Devices from './Devices';
import NewRecoveryCode from './NewRecoveryCode';
import RecoverAccount from './RecoverAccount';
import RecoveryCode from './RecoveryCode';
import SignIn from './SignIn';

export default { ChangePassword, CreateAccount, DeviceName, Devices, NewRecoveryCode, RecoverAccount, RecoveryCode, SignIn };
