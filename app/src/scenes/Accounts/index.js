// PLACEHOLDER
import Screen from '../../components/Screen';

export default { Accounts: () => <Screen title="Accounts" /> };
