// PLACEHOLDER
import Screen from '../../components/Screen';

export default { Agenda: () => <Screen title="Agenda" /> };
