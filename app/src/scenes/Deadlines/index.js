import DeadlineDetail from './DeadlineDetail';
import DeadlineForm from './DeadlineForm';
import TiedDeadlines from './TiedDeadlines';

export default { DeadlineDetail, DeadlineForm, TiedDeadlines };
