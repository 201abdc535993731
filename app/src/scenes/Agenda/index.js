import AddItem from './AddItem';
import Agenda from './Agenda';
import AgendaDay from './AgendaDay';

export default { Agenda, AddItem, AgendaDay };
