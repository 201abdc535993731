// PLACEHOLDER
import Screen from '../../components/Screen';

export default { Contacts: () => <Screen title="Contacts" /> };
