import ApplySet from './ApplySet';
import ClosedDayForm from './ClosedDayForm';
import ClosedDays from './ClosedDays';
import CountingRules from './CountingRules';
import DeadlineSetForm from './DeadlineSetForm';
import DeadlineSets from './DeadlineSets';

export default { ApplySet, ClosedDayForm, ClosedDays, CountingRules, DeadlineSetForm, DeadlineSets };
