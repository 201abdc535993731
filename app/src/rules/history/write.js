// The one writer of History, for drafts and for restores. It compares an item before and after, so no action has to say what it did.
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import size from 'lodash/size';
import { deletionsOf } from '../documents/document';
import { toRecord } from '../documents/record';
import { aspectsOf, changesBetween, rivalAspectsOf } from './aspects';
import { hasHistory, historyOf, KINDS_WITH_LINES, lineId } from './lines';
import { compareCase } from './merges';

const eventBetween = (was, is, settledFields) => {
  if (was.deletedAt && !is.deletedAt) return 'back';
  if (is.deletedAt && !was.deletedAt) return 'deleted';
  return settledFields.length || (was.contested && !is.contested) ? 'settled' : 'changed';
};

/** A line keeps the day that a count ran from then, as its hearing or deadline may move. */
const withStarts = (changes, ...records) => {
  const withStart = (count, index) => (count?.fromId && records[index]?.working ? { start: records[index].working.start, ...count } : count);
  return changes.count ? { ...changes, count: changes.count.map(withStart) } : changes;
};

/** [event, changes], or nothing if no aspect differs. */
const compare = (before, after) => {
  const is = toRecord(after);
  if (!before.document.edits.length)
    return ['entered', withStarts(changesBetween([{}], aspectsOf({ ...is, entity: undefined, caseId: undefined })), is)];

  const was = toRecord(before);
  // It leaves the case that it was shown in, which its own may have been merged into.
  if (before.stored && ![was.caseId, before.stored.caseId].includes(is.caseId)) was.caseId = before.stored.caseId;
  const settledFields = Object.keys(was.conflicts ?? {}).filter((field) => was.entity === is.entity && !is.conflicts?.[field]);
  const changes = changesBetween([aspectsOf(was), ...settledFields.flatMap((field) => rivalAspectsOf(was, field))], aspectsOf(is));
  const event = eventBetween(was, is, settledFields);
  if (event === 'deleted' && deletionsOf(after.document).some(({ values }) => values.deleted === is.caseId)) return ['deletedWithCase', changes];
  return event === 'changed' && isEmpty(changes) ? undefined : [event, withStarts(changes, is, was)];
};

/**
 * `document` with the one line that tells how it differs from `before`, the slot as the action found it. Called again in the same
 * action, it writes that line anew. `stamp` is the action's, and a restore gives the lines that its copy has as `restored`.
 */
export const writeHistory = (before, document, { stamp, cause, restored }) => {
  if (!KINDS_WITH_LINES.includes(before.entity)) return document;
  const isCase = before.entity === 'case';
  const [event, changes] = (isCase ? compareCase : compare)(before, { ...before, document }) ?? [];
  if (!hasHistory(before) && !restored && !(isCase ? event : changes?.entity)) return document.history ? omit(document, 'history') : document;

  const isNew = event === 'entered';
  const isBack = isNew && cause === 'restore';
  const entered = !isCase && { 0: [document.createdAt, null, 'entered', {}] };
  const held = isNew ? isBack && !restored && entered : (historyOf(before) ?? entered);
  const history = { ...restored, ...held };
  if (event)
    history[lineId(size(history), stamp.by)] = [stamp.at, stamp.deviceName ?? null, isBack ? 'back' : event, changes, ...(cause ? [cause] : [])];
  return { ...document, history };
};
