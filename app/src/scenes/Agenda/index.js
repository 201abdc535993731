import AddItem from './AddItem';
import Agenda from './Agenda';

export default { Agenda, AddItem };
