import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { dateIn, lengthIn } from '../../rules/deadlines/dueInWords';
import { useToday } from '../../state/core/today';

/**
 * Fills in the length or the date that a new deadline's description ends in, and takes it out again when the description goes on.
 * What the user has put in those fields stays.
 */
const useDueInWords = ({ description, period, kind, direction }, { method, isNew, isCarried }) => {
  const today = useToday();
  const { getValues, setValue } = useFormContext();
  const isRead = isNew && !period;
  const { amount = '', unit } = lengthIn(description, method, { kind, direction }) ?? {};
  const date = dateIn(description, today) ?? '';
  const filled = useRef({ amount: '', date: '' });

  useEffect(() => {
    if (!isRead) return;
    const isFree = (name) => ['', filled.current[name]].includes(getValues(name));
    if (isFree('amount')) {
      if (!amount && getValues('amount') && getValues('isCounted')) setValue('date', '');
      // Only a start that the user has seen is counted from unasked.
      if (amount && (isCarried || getValues('kind')) && isFree('date')) setValue('isCounted', true);
      if (amount) setValue('unit', unit);
      setValue('amount', amount);
      filled.current.amount = amount;
    }
    if (date !== filled.current.date && isFree('date')) {
      if (date && !getValues('amount')) setValue('isCounted', false);
      setValue('date', date, { shouldValidate: Boolean(date) });
      filled.current.date = date;
    }
  }, [isRead, isCarried, amount, unit, date, getValues, setValue]);
};

export default useDueInWords;
