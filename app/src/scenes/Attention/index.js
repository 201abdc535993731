import ChooseFromList from './ChooseFromList';
import NeedsAttention from './NeedsAttention';
import Snooze from './Snooze';

export default { NeedsAttention, ChooseFromList, Snooze };
