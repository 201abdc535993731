import AllDeadlines from './AllDeadlines';
import DeadlineDetail from './DeadlineDetail';
import DeadlineForm from './DeadlineForm';
import TiedDeadlines from './TiedDeadlines';
import TodoForm from './TodoForm';

export default { AllDeadlines, DeadlineDetail, DeadlineForm, TiedDeadlines, TodoForm };
