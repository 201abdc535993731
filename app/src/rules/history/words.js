// A line of History in words, for the screen, the Changes paper and the export.
import upperFirst from 'lodash/upperFirst';
import { describeEntity } from '../entities';
import { wordsFor } from '../words/fieldWords';
import { plural } from '../words/text';

const EVENTS = {
  entered: 'Entered',
  changed: 'Changed',
  deleted: 'Deleted',
  deletedWithCase: 'Deleted with its case',
  back: 'Brought back',
  settled: 'Conflict settled',
  withSeries: 'Changed with its series',
  merged: 'Cases merged',
  unmerged: 'Merge undone',
  known: 'Saved before History was kept',
};

const CAUSED = {
  import: { entered: 'Imported', deleted: 'Deleted by an import', back: 'Brought back by an import', changed: 'Changed by an import' },
  restore: { deleted: 'Deleted by restoring a backup', back: 'Restored from a backup', changed: 'Restored from a backup' },
  undoRestore: { deleted: 'Deleted by undoing a restore', back: 'Brought back by undoing a restore', changed: 'Restore undone' },
};

const STATES = { done: 'Done', held: 'Held', postponed: 'Postponed', cancelled: 'Cancelled', withdrawn: 'Withdrawn' };

const writeDate = (date, { formats }) => formats.date(date);

const writeMoment = (key, { formats }) => formats.moment({ date: key.slice(0, 10), time: key.slice(11) });

/** `none` is what an aspect is said to be while it has no value. */
const ASPECTS = {
  entity: { label: 'Kind', write: (entity) => upperFirst(describeEntity(entity).label) },
  caseId: { label: 'Case', write: (id, { related }) => related[id]?.title ?? 'Another case' },
  date: { label: 'Date', write: writeMoment },
  lastDate: { label: 'Last day', write: writeDate },
  state: { label: 'Status', write: (state) => STATES[state] ?? state, none: 'Open' },
  count: { label: 'Count', write: (count, context) => wordsFor('deadline', 'counting').write({ count }, context) },
  critical: { label: 'Critical', write: () => 'Yes', none: 'No' },
  advanceDays: { label: 'Advance date', write: (days) => plural(days, 'day before', 'days before') },
  advanceDoneFor: { label: 'Advance date ticked', write: (date, { formats }) => `For ${formats.date(date)}` },
  reviewOn: { label: 'Review on', write: writeDate },
  outcome: { label: 'Outcome', write: String },
  postponeReason: { label: 'Reason', write: String },
  cancelReason: { label: 'Reason for cancelling', write: String },
};

const headlineOf = ({ event, cause, changes }) => {
  if (CAUSED[cause]) return CAUSED[cause][event] ?? CAUSED[cause].changed;
  if (event !== 'changed') return EVENTS[event] ?? EVENTS.changed;
  if (changes.entity) return 'Kind changed';
  if (changes.caseId) return 'Moved to another case';
  if (changes.state) return STATES[changes.state[0]] ?? (changes.state[1] === 'postponed' ? 'Postponement undone' : 'Reopened');
  return changes.date || changes.lastDate ? 'Moved' : EVENTS.changed;
};

/** The records that a line's words name. */
export const idsNamedIn = ({ changes }) => [...(changes.caseId ?? []), ...(changes.count ?? []).map((count) => count?.fromId)].filter(Boolean);

/**
 * { headline, changes: [{ label, struck, value }] }, where `struck` lists the old values, and one that was cleared has no `value`.
 * `context` is { formats, related }, with the records of `idsNamedIn` by id.
 */
export const describeLine = (line, context) => {
  const changes = Object.entries(ASPECTS).flatMap(([name, { label, write, none }]) => {
    if (!line.changes[name]) return [];
    const [value, ...old] = line.changes[name].map((stored) => (stored === null ? none : write(stored, context)));
    return { label, value, struck: none && !old.length && line.event === 'changed' ? [none] : old };
  });
  return { headline: headlineOf(line), changes };
};
