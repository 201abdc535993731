import DailySheet from './DailySheet';
import SheetRecipients from './SheetRecipients';

export default { DailySheet, SheetRecipients };
