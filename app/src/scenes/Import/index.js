import ImportCalendar from './ImportCalendar';
import ImportCases from './ImportCases';

export default { ImportCalendar, ImportCases };
