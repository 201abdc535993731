import { t } from '@lingui/core/macro';
import { describeEntity } from '../../rules/entities';
import { reasonOf } from '../../rules/hearings';
import { joinParts } from '../../rules/words/text';

const cancel = () => ({ label: t`Mark cancelled`, value: 'cancelled' });

/** The lists of Needs attention, in order, with the ways in which many of their rows are `settled` at once. One that `staysInView` cannot be put off. */
export const attentionLists = () => ({
  outOfStep: {
    label: t`Deadlines out of step`,
    settled: [
      { label: t`Move to the proposed dates`, value: 'moved' },
      { label: t`All are steps in civil proceedings`, value: 'civil' },
    ],
  },
  away: { label: t`While you are away`, settled: [{ label: t`Accept`, value: 'accepted' }], staysInView: true },
  unreported: { label: t`Past hearings with no outcome`, settled: [{ label: t`Mark held`, value: 'held' }, cancel()] },
  undated: { label: t`Postponed with no date`, settled: [cancel()] },
  idle: { label: t`Cases with nothing ahead`, settled: [{ label: t`Archive`, value: 'archived' }] },
});

/** { title, subtitle, detail } for a row of `listAttention`. */
export const wordsOfRow = ({ record, legalCase, outOfStep }, formats) => {
  const title = describeEntity(record.entity).title(record);
  if (record.entity === 'case') return { title, subtitle: record.client, detail: joinParts(record.number, record.court) };
  if (outOfStep) {
    const { proposedDate } = outOfStep;
    return { title, subtitle: legalCase?.title, detail: proposedDate ? t`Proposed: ${{ date: formats.date(proposedDate) }}` : t`No date to propose` };
  }
  return {
    title: legalCase?.title ?? title,
    subtitle: legalCase && title,
    detail: joinParts(record.time && formats.time(record.time), record.room, reasonOf(record), record.outcome),
  };
};
