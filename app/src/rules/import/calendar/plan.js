// From events that have their dates to what an import will write, and what it must tell the user.
import { select, t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { isOpen } from '../../items';
import { squash } from '../../words/text';
import { linkToLastHearing } from '../chains';
import { openChanges } from '../changes';
import { brief, quoted } from '../values';
import { kindsFor, toItem } from './items';
import { findKnown } from './known';
import { fromOwnItem, ownItemOf, relink } from './ownItems';
import { namesOnly, toldKind, withoutCase } from './propose';
import { findTwin, indexListed, offerMove } from './twins';
import { offerCancelling, updateItem } from './update';

const PERSONAL = 'personalEntry';

const tellerFor = (plan, { summary }) => {
  const told = new Set();
  const tell = (list) => (message) => told.has(message) || (told.add(message), list.push({ label: brief(summary) || t`Untitled`, message }));
  return { problem: tell(plan.problems), remark: tell(plan.remarks) };
};

/** An event is its case's hearing of that day if it names that one's purpose or, with no word to tell its kind, has its time or says nothing else. */
const guessKind = (event, [first, ...others], legalCase, kinds, context, remark) => {
  const told = toldKind(event, legalCase, kinds);
  const hearing = !others.length && findTwin(first, 'hearing', legalCase, context);
  if (hearing?.purpose && squash(hearing.purpose) === squash(withoutCase(event.summary, legalCase, 'hearing'))) return 'hearing';
  if (told) return told;
  if (hearing && ((first.time && hearing.time) || namesOnly(event.summary, legalCase))) return 'hearing';
  if (hearing) remark?.(t`Its case has a hearing on that day. If this is it, press it below and choose Hearing.`);
  if (kinds.includes('meeting')) return 'meeting';
  if (first.time) return 'hearing';
  return first.lastDate > first.date ? PERSONAL : 'deadline';
};

/** { kind, legalCase, offer, looksLike }. An `offer` is the kind and case that it would have, were the party that it names enough. */
const propose = (event, fresh, { cases, byParty }, kinds, context, { remark }) => {
  const [legalCase] = cases;
  const own = ownItemOf(fresh[0]);
  if (own?.entity === PERSONAL) return { kind: PERSONAL };
  if (own && cases.length === 1 && !byParty) return { kind: own.entity, legalCase };
  if (cases.length > 1) remark(t`It could belong to several cases, so none is chosen.`);
  else if (legalCase?.status === 'archived' && fresh.some(({ lastDate }) => lastDate >= context.today))
    remark(t`It names the archived case ${{ title: quoted(legalCase.title) }}, where it would be greyed, so no case is chosen.`);
  else if (legalCase) {
    const kind = guessKind(event, fresh, legalCase, kinds, context, remark);
    if (kind === PERSONAL) remark(t`It takes several whole days, so it becomes a personal entry. If it is a hearing, press it below.`);
    return byParty && kind !== PERSONAL ? { kind: PERSONAL, legalCase, offer: { kind, caseId: legalCase.id } } : { kind, legalCase };
  }
  const looksLike = toldKind(event, undefined, kinds);
  return { kind: PERSONAL, looksLike: looksLike === 'meeting' ? undefined : looksLike };
};

const answered = ({ kind, caseId, isApart }, kinds, { casesById }) => {
  const legalCase = casesById.get(caseId);
  return { kind: kind && (legalCase && kinds.includes(kind) ? kind : PERSONAL), legalCase, isApart };
};

const hasOne = (kind, date) =>
  select(kind, {
    hearing: `The planner has such a hearing on ${date}, so none is added.`,
    meeting: `The planner has such a meeting on ${date}, so none is added.`,
    deadline: `The planner has such a deadline on ${date}, so none is added.`,
    other: `The planner has such a personal entry on ${date}, so none is added.`,
  });

const hasSome = (kind) =>
  select(kind, {
    hearing: 'The planner has such a hearing on some of its dates, so none is added.',
    meeting: 'The planner has such a meeting on some of its dates, so none is added.',
    deadline: 'The planner has such a deadline on some of its dates, so none is added.',
    other: 'The planner has such a personal entry on some of its dates, so none is added.',
  });

/** Adds the occurrences that are new to the planner, and gives their number. */
function* addFresh(plan, fresh, { index, uid, ...chosen }, context, tell) {
  let count = 0;
  for (const occurrence of fresh) {
    const staysPrivate = occurrence.event.isPrivate && !chosen.isPrivate && chosen.kind !== PERSONAL;
    if (staysPrivate) tell.remark(t`It is marked private on ${{ date: occurrence.date }}, so that date becomes a personal entry.`);
    const kind = staysPrivate ? PERSONAL : chosen.kind;
    const legalCase = kind === PERSONAL ? undefined : chosen.legalCase;
    const twin =
      !chosen.isApart &&
      (findTwin(occurrence, kind, legalCase, context) ??
        (kind === 'hearing' && !occurrence.event.own && offerMove(occurrence, legalCase, context, tell)));
    if (twin) {
      context.taken.add(twin.id);
      plan.existing++;
      tell.remark(fresh.length > 1 ? hasSome(kind) : hasOne(kind, occurrence.date));
      const answer = { kind: chosen.kind, caseId: chosen.legalCase?.id, isApart: true };
      plan.records.push(...updateItem(twin, occurrence, context, tell, { index, answer }));
    } else {
      const [own, { key }] = [ownItemOf(occurrence), occurrence];
      const seriesName = !staysPrivate && `#series ${index}`;
      const record =
        own?.entity === kind ? fromOwnItem(own, { uid, key, legalCase }) : toItem(occurrence, { kind, legalCase, key, seriesName }, tell.remark);
      const isLeftOpen = isOpen({ entity: kind, state: 'scheduled', ...record.values });
      if (occurrence.lastDate < context.today && isLeftOpen) plan.past[kind] = (plan.past[kind] ?? 0) + 1;
      plan.records.push(record);
      count++;
    }
    yield;
  }
  return count;
}

/** A cancelled event that was never imported may be an item that the user typed, or that came from a list. */
const cancelTwin = (occurrence, { cases: [legalCase, ...others] }, context, tell) => {
  const { event } = occurrence;
  if (event.isCalledOff) tell.remark(t`Its title says that it is cancelled, so it is not imported.`);
  if (!legalCase || others.length) return;
  const twin = findTwin(occurrence, guessKind(event, [occurrence], legalCase, kindsFor([occurrence]), context), legalCase, context);
  if (twin && !context.isListed(twin)) offerCancelling(twin, context, tell);
};

/** As when the calendar was imported before the cases. */
const isStranded = (event, occurrences, { cases, byParty }, today) =>
  cases.length === 1 &&
  !byParty &&
  !event.own &&
  occurrences.some(({ item }) => item?.entity === PERSONAL && isOpen(item) && item.date >= today) &&
  ['hearing', 'deadline'].includes(toldKind(event, cases[0], kindsFor(occurrences)));

function* planEvent(plan, { uid, event, endsOn, problem }, index, context) {
  const tell = tellerFor(plan, event);
  if (problem) return tell.problem(problem);

  const { occurrences, dropped } = context.known[index];
  const named = context.named[index];
  const fresh = [];
  for (const occurrence of occurrences) {
    const { item, isCancelled } = occurrence;
    if (item) plan.records.push(...updateItem(item, occurrence, context, tell));
    // The planner's own export brings back what was called off too.
    const own = ownItemOf(occurrence);
    const isWanted = !isCancelled || own?.entity === PERSONAL || (own && named.isExported);
    if (!item && isWanted) fresh.push(occurrence);
    else plan[item ? 'existing' : 'cancelled']++;
    if (!item && !isWanted) cancelTwin(occurrence, named, context, tell);
    yield;
  }
  for (const item of dropped) yield offerCancelling(item, context, tell);
  if (isStranded(event, occurrences, named, context.today))
    tell.remark(t`It names a case, but is a personal entry in the planner, which never goes overdue. Use Change kind there.`);
  if (!fresh.length) return;

  const kinds = kindsFor(fresh);
  const answer = context.answers[index];
  const chosen = answer ? answered(answer, kinds, context) : propose(event, fresh, named, kinds, context, tell);
  const count = chosen.kind ? yield* addFresh(plan, fresh, { ...chosen, index, uid, isPrivate: event.isPrivate }, context, tell) : 0;
  if (count && endsOn) tell.remark(t`It repeats with no end, so its dates are imported up to ${endsOn}. Import the file again later for more.`);
  const { date, time } = fresh.find(({ lastDate }) => lastDate >= context.today) ?? fresh[0];
  const legalCase = chosen.legalCase && { id: chosen.legalCase.id, title: chosen.legalCase.title };
  if (count || answer) plan.proposals.push({ ...chosen, index, summary: event.summary, date, time, count, kinds, legalCase });
}

function* byDate(proposals) {
  const days = groupBy(proposals, ({ date }) => date);
  yield;
  return Object.keys(days)
    .sort()
    .flatMap((date) => days[date]);
}

/** Exported items are joined as they were, and any other new hearing to the one before it. */
function* linkRecords(records, events, { known, itemsOf, today }) {
  const names = new Map(events.map(({ uid }, index) => [uid, known[index].occurrences[0]?.item?.id]));
  for (const { name } of records) if (name) names.set(name.slice(1), name);
  const others = records.filter(({ entity, name }) => entity === 'hearing' && !name);
  for (const [caseId, planned] of Object.entries(groupBy(others, 'parentId'))) yield linkToLastHearing(planned, itemsOf(caseId), today);
  return records.map((record) => (record.name ? relink(record, (id) => names.get(id)) : record));
}

/**
 * { records, edits, changes, proposals, existing, cancelled, past, problems, remarks }, where `past` counts by kind. A proposal is
 * what one event becomes; `answers[index]` overrules it with { kind, caseId, isApart }, and with no kind leaves it out. `named` is
 * from `nameCases`. `earlier` are the items of earlier imports, `items` those that an event may be, and `notes` theirs.
 */
export function* planEvents(events, { cases, named, earlier, items, notes }, { answers = {}, ticks, today, fromToday }) {
  const plan = { records: [], proposals: [], existing: 0, cancelled: 0, past: {}, problems: [], remarks: [] };
  const known = yield* findKnown(events, earlier, { today, fromToday });
  const [byCase, byDay, byItem] = [
    groupBy(items, 'caseId'),
    groupBy(items, ({ date, entity, caseId }) => `${date} ${entity} ${caseId}`),
    groupBy(notes, 'parentId'),
  ];
  const context = {
    ...{ named, known, answers, today },
    changes: openChanges(ticks),
    isListed: yield* indexListed(known, named),
    casesById: new Map(cases.map((each) => [each.id, each])),
    taken: new Set(earlier.map(({ id }) => id)),
    itemsOf: (caseId) => (caseId && byCase[caseId]) || [],
    itemsOn: (date, kind, caseId) => byDay[`${date} ${kind} ${caseId}`] ?? [],
    notesOn: (id) => byItem[id] ?? [],
  };
  for (const [index, placed] of events.entries()) {
    yield* planEvent(plan, placed, index, context);
    yield;
  }
  // What is ahead comes first, as it matters most.
  const [ahead, past] = partition(plan.proposals, ({ date }) => date >= today);
  const proposals = [...(yield* byDate(ahead)), ...(yield* byDate(past)).reverse()];
  return { ...plan, ...context.changes.list(), records: yield* linkRecords(plan.records, events, context), proposals };
}
