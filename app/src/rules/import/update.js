// What a newer list has to say of a case that the planner has.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import reject from 'lodash/reject';
import sortBy from 'lodash/sortBy';
import { momentKey } from '../calendar/dates';
import { isLive } from '../documents/record';
import { isWithdrawn } from '../hearings';
import { isOpen, kindOf } from '../items';
import { squash } from '../words/text';
import { canMove, linkToLastHearing } from './chains';
import { differences } from './changes';
import { newNote } from './noteLines';

const LISTED = { hearing: ['time', 'room', 'purpose'], deadline: ['time'] };

const nameOf = ({ purpose, description }) => squash(purpose ?? description);

const mayAgree = (one, other) => !one || !other || one === other;

const mayBeNamed = (item, values) => (item.entity === 'hearing' ? mayAgree(nameOf(item), nameOf(values)) : nameOf(item) === nameOf(values));

const cameFrom = (item, { importedAs: [key] }) => item.importedAs?.includes(key);

// The surest first. A hearing on the same day is that hearing, unless both its time and its purpose differ. Two things may well be due on one day.
const LIKENESSES = [
  (item, values) => nameOf(item) === nameOf(values) && item.time === values.time,
  cameFrom,
  (item, values) => nameOf(item).includes(nameOf(values)) && mayAgree(item.time, values.time),
  (item, values) => mayBeNamed(item, values) || (item.entity === 'hearing' && mayAgree(item.time, values.time)),
];

/** A Map from each of the file's items that the case has, or had until the user deleted it, to that item. */
const matchItems = (listed, items) => {
  const [matches, taken] = [new Map(), new Set()];
  const openFirst = sortBy(items, (item) => !isLive(item) || !isOpen(item));
  const byDay = groupBy(reject(openFirst, isWithdrawn), ({ entity, date }) => `${entity} ${date}`);
  const claim = (each, candidates = []) => {
    const item = !matches.has(each) && candidates.find((other) => !taken.has(other));
    if (!item) return;
    matches.set(each, item);
    taken.add(item);
  };
  for (const isLike of LIKENESSES)
    for (const each of listed)
      claim(
        each,
        byDay[`${each.entity} ${each.values.date}`]?.filter((item) => isLike(item, each.values))
      );
  // One that has been moved, or made another kind, since it was imported.
  const byOrigin = groupBy(openFirst, ({ importedAs }) => importedAs?.[0]);
  for (const each of listed) claim(each, byOrigin[each.values.importedAs[0]]);
  return matches;
};

/**
 * Offers what the file changes in `existing`, and gives the records that it adds. `merged` is { values, children, note } as for a new
 * case. `held` are the case's hearings, deadlines and notes, with the deleted ones: the user has seen to those.
 */
export const updateCase = (existing, { values, children, note }, { held, today, offer, remark }) => {
  differences(existing, values).forEach(offer);
  const items = held.filter(kindOf);
  const live = items.filter(isLive);
  const matches = matchItems(children, items);
  const matched = new Set(matches.values());
  const unlisted = sortBy(
    live.filter((item) => !matched.has(item) && isOpen(item) && item.date >= today),
    momentKey
  );
  const records = [];
  const add = (addition, more) => {
    const key = JSON.stringify([existing.id, addition]);
    if (offer({ key, addition, isSafe: true, ...more })) records.push({ ...addition, parentId: existing.id });
    return key;
  };

  for (const child of children) {
    const { entity, values: given } = child;
    const item = matches.get(child);
    if (item) {
      if (!isLive(item) || item.entity !== entity) continue;
      if (given.state === 'cancelled') {
        if (item.dispute)
          remark(
            t`The hearing of ${{ date: item.date }} is cancelled in the file, but two devices disagree about it. Settle that in Needs review first.`
          );
        else if (isOpen(item) && item.date === given.date) differences(item, pick(given, 'state')).forEach(offer);
        continue;
      }
      const changes = isOpen(item) ? differences(item, pick(given, 'date', LISTED[entity])) : [];
      for (const change of changes) {
        if (change.field !== 'when' || canMove(item, change.values, live)) offer(change);
        else remark(t`The hearing of ${{ date: item.date }} cannot move to ${{ dateInFile: momentKey(given) }} from here. Change it in its case.`);
      }
      if (item.state === 'cancelled' && given.date >= today) add(child, { isSafe: false });
      if (!isOpen(item) && entity === 'hearing' && given.date > today)
        remark(t`The file lists a hearing on ${{ date: given.date }}, which is no longer scheduled in the planner. It stays as it is.`);
      continue;
    }
    // A list does not say whether a date is a new one or takes another's place. Both are offered, and the one that loses none is ticked.
    const when = pick(given, 'date', 'time');
    const at = given.state
      ? -1
      : unlisted.findIndex(
          (other) =>
            other.entity === entity && (mayBeNamed(other, given) || (entity === 'hearing' && other.date === given.date)) && canMove(other, when, live)
        );
    const [move] = at < 0 ? [] : differences(unlisted.splice(at, 1)[0], when);
    const key = add(child, { excludes: move?.key });
    if (move) offer({ ...move, excludes: key });
  }
  linkToLastHearing(records, live, today);

  const notes = held.filter(({ entity }) => entity === 'note');
  const news = newNote(note, notes);
  if (news) add({ entity: 'note', values: { ...news, parentType: 'case' } });
  return records;
};
