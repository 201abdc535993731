import { describeEntity } from '../../rules/entities';
import { reasonOf } from '../../rules/hearings';
import { joinParts } from '../../rules/words/text';

const CANCEL = { label: 'Mark cancelled', value: 'cancelled' };

/** The lists of Needs attention, in order, with the ways in which many of their rows are `settled` at once. One that `staysInView` cannot be put off. */
export const LISTS = {
  outOfStep: { label: 'Deadlines out of step', settled: [{ label: 'Move to the proposed dates', value: 'moved' }] },
  away: { label: 'While you are away', settled: [{ label: 'Accept', value: 'accepted' }], staysInView: true },
  unreported: { label: 'Past hearings with no outcome', settled: [{ label: 'Mark held', value: 'held' }, CANCEL] },
  undated: { label: 'Postponed with no date', settled: [CANCEL] },
  idle: { label: 'Cases with nothing ahead', settled: [{ label: 'Archive', value: 'archived' }] },
};

/** { title, subtitle, detail } for a row of `listAttention`. */
export const wordsOfRow = ({ record, legalCase, outOfStep }, formats) => {
  const title = describeEntity(record.entity).title(record);
  if (record.entity === 'case') return { title, subtitle: record.client, detail: joinParts(record.number, record.court) };
  if (outOfStep) {
    const { proposedDate } = outOfStep;
    return { title, subtitle: legalCase?.title, detail: proposedDate ? `Proposed: ${formats.date(proposedDate)}` : 'No date to propose' };
  }
  return {
    title: legalCase?.title ?? title,
    subtitle: legalCase && title,
    detail: joinParts(record.time && formats.time(record.time), record.room, reasonOf(record), record.outcome),
  };
};
