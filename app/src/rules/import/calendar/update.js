// What an event has to say of an item that the planner has. `context` is that of plan.js, and `tell` is { problem, remark }.
import { t } from '@lingui/core/macro';
import defaults from 'lodash/defaults';
import findLast from 'lodash/findLast';
import pick from 'lodash/pick';
import { momentKey } from '../../calendar/dates';
import { isUndated } from '../../hearings';
import { SETTING } from '../../hearings/links';
import { isOpen } from '../../items';
import { titleOf } from '../../words/fieldWords';
import { joinParts, squash } from '../../words/text';
import { canMove } from '../chains';
import { differences } from '../changes';
import { newNote, writtenLine } from '../noteLines';
import { IMPORTED_KINDS, toItem } from './items';
import { ownItemOf } from './ownItems';
import { withoutCase } from './propose';

export const offerFor = (item, { casesById, changes }, more) => {
  const legalCase = casesById.get(item.caseId);
  const isArchived = legalCase?.status === 'archived';
  const about = legalCase ? joinParts(legalCase.title, isArchived && t`Archived`) : titleOf(item);
  return (change) => changes.offer({ ...change, ...more, about, isSafe: change.isSafe && !isArchived });
};

export const offerCancelling = (item, context, tell) => {
  if (!isOpen(item)) return;
  if (item.dispute) return tell.problem(t`Cancelled in the file, but two devices disagree about it. Settle that in Needs review first.`);
  differences(item, item.state ? { state: 'cancelled' } : { done: true }).forEach(offerFor(item, context));
};

/** Details with the time alone for their first line, which `toItem` words in the language of its day. */
const afterStart = (details = '', { time }) => details.replace(new RegExp(`^.*${time}.*`), time);

/** { values, note }: what the file says, in the fields of the item's own kind. */
export const saidOf = (item, occurrence, { casesById }, tell) => {
  const { event, minutes } = occurrence;
  const { texts, fits = Boolean, whenUnsaid } = IMPORTED_KINDS[item.entity];
  const names = ['date', 'time', 'lastDate', 'durationMin', 'details', 'done', ...Object.values(texts)];
  const own = ownItemOf(occurrence);
  if (own?.entity === item.entity) return { values: pick(own.values, names) };
  // An invitation's words are the planner's own.
  if (item.id === event.uid || event.own) return { values: pick(occurrence, 'date', 'time') };
  const legalCase = casesById.get(item.caseId);
  const { values, note } = toItem(occurrence, { kind: item.entity, legalCase }, tell.remark);
  const said = { ...pick(values, names), ...((!fits(occurrence) || (!minutes && item.durationMin && values.time)) && { durationMin: undefined }) };
  const summary = legalCase ? withoutCase(event.summary, legalCase, item.entity) : event.summary;
  if (!summary || squash(item[texts.summary]) === squash(event.summary)) delete said[texts.summary];
  if (occurrence.time && !values.time && afterStart(said.details, occurrence) === afterStart(item.details, occurrence)) delete said.details;
  return { values: defaults(said, whenUnsaid), note };
};

/** The hearing with the dates that it was postponed to. */
const chainFrom = (item, others) => {
  const chain = new Set([item]);
  for (const { postponedToId } of chain) if (postponedToId) chain.add(others.find(({ id }) => id === postponedToId) ?? item);
  return [...chain];
};

/** Whether it is a cancelled hearing that is still ahead, and that no other has taken the place of. */
const mayBeRelisted = ({ entity, state, date }, others, today) =>
  entity === 'hearing' &&
  state === 'cancelled' &&
  date >= today &&
  !others.some((other) => other.entity === entity && other.date === date && isOpen(other));

/**
 * Offers what an occurrence changes in its item, and gives the records to add. With `twinOf`, the two were only found alike, and the
 * user may still part them: it is the answer that does, as { index, answer }.
 */
export const updateItem = (known, occurrence, context, tell, twinOf) => {
  const others = context.itemsOf(known.caseId);
  const chain = chainFrom(known, others);
  const item = findLast(chain, ({ date }) => date === occurrence.date) ?? chain[chain.length - 1];
  if (occurrence.isCancelled) {
    offerCancelling(known, context, tell);
    return [];
  }
  const offer = offerFor(item, context, { twinOf });
  if (occurrence.event.isPrivate && item.caseId)
    tell.remark(t`It is private in the file, but in a case in the planner, where it is printed. Use Change kind there.`);
  if (!isOpen(item)) {
    const offerHearing = (values, { isSafe, leader }) => {
      const addition = { entity: 'hearing', values: { ...values, ...pick(occurrence, 'date', 'time') } };
      return offer({ key: JSON.stringify([item.id, addition]), addition, isSafe }) ? [{ ...addition, parentId: item.caseId, leader }] : [];
    };
    if (item.date === occurrence.date) return mayBeRelisted(item, others, context.today) ? offerHearing(pick(item, SETTING), { isSafe: false }) : [];
    if (isUndated(item) && !item.dispute) return offerHearing({}, { isSafe: true, leader: item.id });
    tell.problem(
      t`The file has it on ${{ dateInFile: momentKey(occurrence) }}, but in the planner it is no longer open, on ${{ date: momentKey(item) }}. Add the date there if it is new.`
    );
    return [];
  }

  const { values, note } = saidOf(item, occurrence, context, tell);
  const changes = differences(item, values);
  const ticks = changes.map((change) => {
    if (change.field !== 'when' || canMove(item, change.values, others)) return offer(change);
    tell.problem(
      t`The file has it on ${{ dateInFile: momentKey(occurrence) }}, and the planner on ${{ date: momentKey(item) }}. Move it there if the file is right.`
    );
    return false;
  });
  const news = newNote(
    note?.text ? [writtenLine(note.text)] : [],
    chain.flatMap(({ id }) => context.notesOn(id))
  );
  const addition = news && { entity: 'note', values: { ...news, offSheet: true, parentType: item.entity } };
  const isNoted = news && offer({ key: JSON.stringify([item.id, addition]), record: item, addition, isSafe: true });
  if (!changes.length || ticks.includes(true) || (item.time && item.time === occurrence.time))
    context.changes.remember(known, known.id === occurrence.event.uid ? [] : [occurrence.key]);
  return isNoted ? [{ ...addition, parentId: item.id }] : [];
};
