// A line of History in words, for the screen, the Changes paper and the export.
import { plural, t } from '@lingui/core/macro';
import { describeEntity } from '../entities';
import { nameOfState } from '../words/fieldNames';
import { wordsFor } from '../words/fieldWords';

const EVENTS = {
  entered: () => t`Entered`,
  changed: () => t`Changed`,
  deleted: () => t`Deleted`,
  deletedWithCase: () => t`Deleted with its case`,
  back: () => t`Brought back`,
  settled: () => t`Conflict settled`,
  withSeries: () => t`Changed with its series`,
  merged: () => t`Cases merged`,
  unmerged: () => t`Merge undone`,
  known: () => t`Saved before History was kept`,
};

const SET_ASIDE = {
  deletedWithCase: () => t`Kept when its former case was deleted`,
  merged: () => t`Merge set aside, as another device merged the other way`,
};

const CAUSED = {
  import: () => ({ entered: t`Imported`, deleted: t`Deleted by an import`, back: t`Brought back by an import`, changed: t`Changed by an import` }),
  restore: () => ({ deleted: t`Deleted by restoring a backup`, back: t`Restored from a backup`, changed: t`Restored from a backup` }),
  undoRestore: () => ({ deleted: t`Deleted by undoing a restore`, back: t`Brought back by undoing a restore`, changed: t`Restore undone` }),
};

const writeState = (state) => (state === 'done' ? t`Done` : nameOfState(state));

const writeDate = (date, { formats }) => formats.date(date);

const writeMoment = (key, { formats }) => formats.moment({ date: key.slice(0, 10), time: key.slice(11) });

/** `none` is what an aspect is said to be while it has no value. */
const ASPECTS = {
  entity: { label: () => t`Kind`, write: (entity) => describeEntity(entity).name() },
  caseId: { label: () => t`Case`, write: (id, { related }) => related[id]?.title ?? t`Another case` },
  date: { label: () => t`Date`, write: writeMoment },
  lastDate: { label: () => t`Last day`, write: writeDate },
  state: { label: () => t`Status`, write: writeState, none: () => t({ message: 'Open', context: 'not yet done' }) },
  count: {
    label: () => wordsFor('deadline', 'counting').label,
    write: (count, context) => wordsFor('deadline', 'counting').write({ count }, context),
  },
  critical: { label: () => t`Critical`, write: () => t`Yes`, none: () => t`No` },
  advanceDays: { label: () => t`Advance date`, write: (days) => plural(days, { one: '# day before', other: '# days before' }) },
  advanceDoneFor: { label: () => t`Advance date ticked`, write: (day, { formats }) => t`For ${{ date: formats.date(day) }}` },
  reviewOn: { label: () => t`Review on`, write: writeDate },
  outcome: { label: () => t`Outcome`, write: String },
  postponeReason: { label: () => t`Reason`, write: String },
  cancelReason: { label: () => t`Reason for cancelling`, write: String },
};

const headlineOf = ({ event, cause, changes }) => {
  const caused = CAUSED[cause]?.();
  if (caused) return caused[event] ?? caused.changed;
  if (event !== 'changed') return (EVENTS[event] ?? EVENTS.changed)();
  if (changes.entity) return t`Kind changed`;
  if (changes.caseId) return t`Moved to another case`;
  if (changes.state?.[0]) return writeState(changes.state[0]);
  if (changes.state) return changes.state[1] === 'postponed' ? t`Postponement undone` : t`Reopened`;
  return changes.date || changes.lastDate ? t`Moved` : EVENTS.changed();
};

/** The records that a line's words name. */
export const idsNamedIn = ({ changes }) => [...(changes.caseId ?? []), ...(changes.count ?? []).map((count) => count?.fromId)].filter(Boolean);

/**
 * { headline, changes: [{ label, struck, value }] }, where `struck` lists the old values, and one that was cleared has no `value`.
 * `context` is { formats, related }, with the records of `idsNamedIn` by id.
 */
export const describeLine = (line, context) => {
  if (line.isSetAside) return { headline: SET_ASIDE[line.event](), changes: [] };
  const changes = Object.entries(ASPECTS).flatMap(([name, { label, write, none }]) => {
    if (!line.changes[name]) return [];
    const [value, ...old] = line.changes[name].map((stored) => (stored === null ? none?.() : write(stored, context)));
    return { label: label(), value, struck: none && !old.length && line.event === 'changed' ? [none()] : old };
  });
  return { headline: headlineOf(line), changes };
};
