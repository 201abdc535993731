import { t } from '@lingui/core/macro';
import { requireRange } from './calendar/periods';
import { Refusal } from './refusal';

export const USUAL_MINUTES = 60;

const MOST_DAYS = 366;

/** A form's values as either a time with a duration, or whole days. Being away takes whole days. */
export const timedOrWholeDays = (values) =>
  values.time && !values.away
    ? { ...values, durationMin: values.durationMin || USUAL_MINUTES, lastDate: null }
    : { ...values, time: null, durationMin: null, lastDate: values.lastDate === values.date ? null : values.lastDate };

export const checkPersonalEntry = ({ title, away, date, lastDate }) => {
  if (!title && !away) throw new Refusal(t`Enter a title.`, 'title');
  requireRange({ date, lastDate }, MOST_DAYS, t`One entry covers a year at most. Add another after it.`);
};
