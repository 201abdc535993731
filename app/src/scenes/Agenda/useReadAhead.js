import { isDate, readPageAhead, useHoliday } from '../../state/agenda';
import { useLocale } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import { readLeftOutAhead } from '../../state/papers';
import { useTicklers } from '../../state/ticklers';
import { readDueSoonAhead } from '../Deadlines/DueSoon';
import { readOverdueAhead } from '../Deadlines/OverdueDeadlines';

/** What heads a day's items. Asked for only once the day is drawn, it would arrive later and push them down. */
export const readHeadingsAhead = (date, today) => {
  useHoliday.readAhead(date);
  useTicklers.readAhead({ date, today });
  readLeftOutAhead({ date, today });
  readOverdueAhead(today);
  if (date === today) readDueSoonAhead(today);
};

/** Gives `readAhead(view, date)`, for the page that a control under the finger leads to. */
export const useReadAhead = (wide) => {
  const today = useToday();
  const { firstWeekday } = useLocale();
  return (view, date) => {
    if (!isDate(date)) return;
    readPageAhead({ view, date, withTitles: wide, today, firstWeekday });
    if (view === 'day') readHeadingsAhead(date, today);
  };
};
