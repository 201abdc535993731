// Format 1 has a second kind of tie, `tie: [hearingId, days]`, in calendar days whatever the rules. It becomes a count under Plain rules.
import isEmpty from 'lodash/isEmpty';
import { winnerOf } from '../documents/document';

export const toPlainCount = ([fromId, days]) => ({
  from: 'hearing',
  fromId,
  amount: Math.abs(days),
  unit: 'days',
  direction: days > 0 ? 'forward' : 'backward',
  method: 'plain',
});

/** Saving a count cleared the tie, so where a deadline has both, the tie is the later. */
export const upgradeTie = (document) => {
  const isTied = Boolean(winnerOf(document, 'tie')?.[0]);
  const isCounted = !isTied && winnerOf(document, 'counting') !== undefined;
  const upgraded = ({ tie, counting, ...values }) => {
    if (tie?.[0]) return { ...values, counting: [toPlainCount(tie), null] };
    if (counting !== undefined && (!isTied || tie !== undefined)) return { ...values, counting };
    return tie === undefined || isCounted ? values : { ...values, counting: null };
  };
  const edits = document.edits.map((edit) => ({ ...edit, values: upgraded(edit.values) }));
  return { ...document, edits: edits.filter(({ values }) => !isEmpty(values)) };
};
