import DailySheet from './DailySheet';
import SheetRecipients from './SheetRecipients';
import WeekSheet from './WeekSheet';

export default { DailySheet, SheetRecipients, WeekSheet };
