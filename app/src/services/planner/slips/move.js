// Move to another case. Each record stays itself, so its notes, its History and what other devices do to it meanwhile come along.
import { LEFT_ITS_SERIES, requireSettled } from '../../../rules/slips';
import { noteChange } from '../diary/series';
import { listChainDates } from '../hearings/chains';
import { getRecords, lookUp } from '../records';
import { listAnchored, pinToDate } from './ties';
import { withUndo } from './undo';

// A change goes on to the dates that follow its own and have its state, so this one reaches every scheduled date.
const BEFORE_THE_FIRST = { state: 'scheduled', seriesWeek: -1 };

const datesOf = (db, record, { alone }) => {
  if (record.entity === 'hearing') return listChainDates(db, record.id);
  return record.seriesId && !alone ? lookUp(db, 'series', record.seriesId) : [record];
};

const listOf = async (db, ids) => Object.values(await getRecords(db, ids));

/**
 * What a move to `caseId` does. With `alone`, a meeting leaves its series behind.
 *   dates         the record, with the rest of its chain or series
 *   tied          the deadlines that count from those, which go with them
 *   pinned        [{ deadline, anchor }] for a deadline that goes while what it counts from stays
 *   nextHearings  those that were set at one of the dates, which stay
 *   attendees     those who are not yet contacts of the new case
 */
export const planMove = async (db, record, { caseId, alone }) => {
  const dates = await datesOf(db, record, { alone });
  const anchored = await listAnchored(db, record.caseId);
  const going = new Set(dates.map(({ id }) => id));
  for (const id of going) for (const { deadline, anchor } of anchored) if (anchor?.id === id) going.add(deadline.id);
  const leaving = anchored.filter(({ deadline }) => going.has(deadline.id));
  const named = (idsOf) =>
    listOf(
      db,
      dates.flatMap((date) => idsOf(date) ?? [])
    );
  return {
    dates,
    tied: leaving.map(({ deadline }) => deadline).filter(({ id }) => id !== record.id),
    pinned: leaving.filter(({ anchor }) => !going.has(anchor?.id)),
    nextHearings: await named((date) => date.nextHearing?.id),
    attendees: (await named((date) => date.attendeeIds)).filter(({ caseIds }) => !caseIds.includes(caseId)),
  };
};

/** What no longer holds of a record once it has left its case. */
const LEFT_BEHIND = {
  hearing: ({ chainId }) => !chainId && { afterId: null },
  meeting: (_, { alone }) => alone && LEFT_ITS_SERIES,
  note: () => ({ parentType: 'case', isMinutes: false }),
};

/** Carries out `planMove`, and returns the steps for `undoSteps`. */
export const moveToCase = async (draft, shown, options) => {
  requireSettled(shown, 'parent');
  const { caseId } = options;
  const { dates, tied, pinned, nextHearings, attendees } = await planMove(draft, shown, options);
  const going = [shown, ...dates.filter(({ id }) => id !== shown.id), ...tied];
  return withUndo(draft, [...going, ...nextHearings, ...attendees], async () => {
    for (const tie of pinned) await pinToDate(draft, tie);
    for (const hearing of nextHearings) await draft.update(hearing, { afterId: null });
    for (const contact of attendees) await draft.update(contact, { caseIds: [...contact.caseIds, caseId] });
    for (const record of going) {
      await draft.update(record, LEFT_BEHIND[record.entity]?.(record, options) || {});
      await draft.move(record, caseId);
    }
    if (shown.seriesId && !options.alone) await noteChange(draft, { ...shown, ...BEFORE_THE_FIRST }, { caseId });
  });
};
