// From events that have their dates to what an import will write, and what it must tell the user.
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { momentKey } from '../../calendar/dates';
import { describeEntity } from '../../entities';
import { isCalledOff } from '../../items';
import { brief, quoted } from '../values';
import { IMPORTED_KINDS, kindsFor, toItem } from './items';
import { guessKind } from './propose';

/** What each occurrence is remembered by, in `importedAs`. */
export const keysOf = ({ uid, occurrences = [] }) => {
  const counts = new Map();
  return occurrences.map(({ slot }) => {
    counts.set(slot, (counts.get(slot) ?? 0) + 1);
    return `${uid}|${slot}${counts.get(slot) > 1 ? `|${counts.get(slot)}` : ''}`;
  });
};

const propose = ({ event, occurrences }, named, kinds, today, remark) => {
  const [legalCase] = named;
  if (named.length > 1) remark(`It could belong to any of ${named.length} cases, so none is chosen.`);
  else if (legalCase?.status === 'archived' && occurrences.some(({ lastDate }) => lastDate >= today))
    remark(`It names the archived case ${quoted(legalCase.title)}, where it would be greyed, so no case is chosen.`);
  else if (legalCase) return { kind: guessKind(event, legalCase, kinds), legalCase };
  return { kind: 'personalEntry' };
};

/** What the user should hear of an occurrence that the planner has from an earlier import. It is never changed. */
const describeChange = (known, { isCancelled, date, time }) => {
  if (isCancelled) return !isCalledOff(known) && `Cancelled in the file, but still in the planner on ${momentKey(known)}. Cancel it there.`;
  const held = known.postponedTo ?? known;
  const agrees = (other) => other.date === date && (!other.time || !time || other.time === time);
  if (agrees(known) || agrees(held)) return undefined;
  return `The file has it on ${momentKey({ date, time })}, and the planner on ${momentKey(held)}. Move it there if the file is right.`;
};

function* planEvent(plan, placed, index, context) {
  const { event, occurrences, endsOn } = placed;
  const told = new Set();
  const tell = (list) => (message) => told.has(message) || (told.add(message), list.push({ label: brief(event.summary) || 'Untitled', message }));
  const [problem, remark] = [tell(plan.problems), tell(plan.remarks)];
  if (placed.problem) return problem(placed.problem);

  const fresh = [];
  const keys = keysOf(placed);
  for (const [at, occurrence] of occurrences.entries()) {
    const known = context.imported.get(keys[at]) ?? context.imported.get(placed.uid);
    const change = known && describeChange(known, occurrence);
    if (change) problem(change);
    if (!occurrence.isCancelled && !known) fresh.push({ ...occurrence, key: keys[at] });
    else plan[occurrence.isCancelled ? 'cancelled' : 'existing']++;
    yield;
  }
  if (!fresh.length) return;

  const kinds = kindsFor(fresh);
  const answer = context.answers[index];
  const answeredCase = answer?.caseId && context.casesById.get(answer.caseId);
  const { kind, legalCase } = answer
    ? { kind: answer.kind && (answeredCase && kinds.includes(answer.kind) ? answer.kind : 'personalEntry'), legalCase: answeredCase }
    : propose(placed, context.named[index], kinds, context.today, remark);
  const inCase = kind && kind !== 'personalEntry' ? legalCase : undefined;
  let count = 0;
  for (const occurrence of kind ? fresh : []) {
    const others = context.itemsOn(occurrence.date, kind, inCase?.id);
    const twin = others.findIndex((item) => IMPORTED_KINDS[kind].isTwin(item, occurrence));
    if (twin >= 0) {
      others.splice(twin, 1);
      plan.existing++;
      remark(
        `The planner has such a ${describeEntity(kind).label} on ${fresh.length > 1 ? 'some of its dates' : occurrence.date}, so none is added.`
      );
    } else {
      count++;
      if (occurrence.lastDate < context.today) plan.past[kind] = (plan.past[kind] ?? 0) + 1;
      plan.records.push(toItem(occurrence, { kind, legalCase: inCase, key: occurrence.key, seriesName: index }, remark));
    }
    yield;
  }
  if (count && endsOn) remark(`It repeats with no end, so its dates are imported up to ${endsOn}. Import the file again later for more.`);
  const { date, time } = fresh.find(({ lastDate }) => lastDate >= context.today) ?? fresh[0];
  const shownCase = legalCase && { id: legalCase.id, title: legalCase.title };
  if (count || answer) plan.proposals.push({ index, summary: event.summary, date, time, count, kind, kinds, legalCase: shownCase });
}

function* byDate(proposals) {
  const days = groupBy(proposals, ({ date }) => date);
  yield;
  return Object.keys(days)
    .sort()
    .flatMap((date) => days[date]);
}

/**
 * { records, proposals, existing, cancelled, past, problems, remarks }, where `past` counts by kind. A proposal is what one event
 * becomes; `answers[index]` overrules it with { kind, caseId }, and with no kind leaves it out. `named` is from `nameCases`. `imported` has by key the items of
 * earlier imports, and `itemsOn(date, kind, caseId)` gives the planner's others, each of which is taken for one occurrence only.
 */
export function* planEvents(events, { cases, answers = {}, ...planner }) {
  const plan = { records: [], proposals: [], existing: 0, cancelled: 0, past: {}, problems: [], remarks: [] };
  const context = { ...planner, answers, casesById: new Map(cases.map((each) => [each.id, each])) };
  for (const [index, placed] of events.entries()) {
    yield* planEvent(plan, placed, index, context);
    yield;
  }
  // What is ahead comes first, as it matters most.
  const [ahead, past] = partition(plan.proposals, ({ date }) => date >= planner.today);
  return { ...plan, proposals: [...(yield* byDate(ahead)), ...(yield* byDate(past)).reverse()] };
}
