// Reads a series whole, and passes a change of it on to the dates that another device added meanwhile.
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { catchUp } from '../../rules/calendar/seriesChanges';
import { deletionsOf } from '../../rules/documents/document';
import { queueSlots, saveSlots, selectSlots } from './slots';
import { IN_LIST } from './sql';

const selectMembers = async (db, seriesIds) => {
  const params = [JSON.stringify(seriesIds)];
  return [
    ...(await selectSlots(db, `WHERE key IN (SELECT key FROM lookups WHERE kind = 'series' AND value ${IN_LIST})`, params)),
    ...(await selectSlots(
      db,
      `INDEXED BY recordsDeleted WHERE deletedAt IS NOT NULL AND entity IN ('meeting', 'personalEntry') AND data ->> 'seriesId' ${IN_LIST}`,
      params
    )),
  ];
};

/** Oldest first. Where two devices each added to the list on one date, both lists count. */
export const changesIn = (slots) => {
  const changes = slots.flatMap(({ document }) => document.edits.flatMap(({ values }) => values.seriesChanges ?? []));
  return uniqBy(sortBy(changes, ['at', 'by', 'seq']), ({ by, seq }) => `${by} ${seq}`);
};

/** { members, deleted, changes }, each in order. A deleted one says whether it was `leftOut` by itself. */
export const readSeries = async (db, seriesId) => {
  const slots = seriesId ? await selectMembers(db, [seriesId]) : [];
  const [gone, live] = partition(sortBy(slots, ['stored.seriesWeek', 'id']), 'stored.deletedAt');
  return {
    members: live.map(({ stored }) => stored),
    deleted: gone.map(({ stored, document }) => ({ ...stored, leftOut: deletionsOf(document).some(({ values }) => values.leftOut) })),
    changes: changesIn(slots),
  };
};

/** Looks at the series of the `merged` slots, or with none given at all that were ever changed. Gives the slots that it changed. */
export const passOnSeriesChanges = async (tx, stamp, merged) => {
  const seriesIds = merged
    ? merged.flatMap(({ stored }) => stored.seriesId ?? [])
    : (await tx.all(`SELECT value FROM lookups WHERE kind = 'changedSeries'`)).map(({ value }) => value);
  if (!seriesIds.length) return [];
  const changed = new Set();
  for (const slots of Object.values(groupBy(await selectMembers(tx, uniq(seriesIds)), 'stored.seriesId'))) {
    for (const change of changesIn(slots)) {
      for (const slot of slots.filter(({ stored }) => stored.added)) {
        const document = catchUp(slot, change);
        if (document !== slot.document) changed.add(Object.assign(slot, { document }));
      }
    }
  }
  await saveSlots(tx, [...changed]);
  await queueSlots(tx, [...changed], stamp);
  return [...changed];
};
