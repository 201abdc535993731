// Change kind. The item stays the same record: see rules/documents/kinds.js.
import { t } from '@lingui/core/macro';
import filter from 'lodash/filter';
import map from 'lodash/map';
import pick from 'lodash/pick';
import { v5 as derivedId } from 'uuid';
import { titleFieldOf } from '../../../rules/documents/kinds';
import { SETTING } from '../../../rules/hearings/links';
import { Refusal } from '../../../rules/refusal';
import { requireSettled } from '../../../rules/slips';
import { ANCHOR_KINDS, changesAsKind, leftOverAsKind } from '../../../rules/slips/kinds';
import { wordsFor } from '../../../rules/words/fieldWords';
import { withLabel } from '../../../rules/words/phrases';
import { IN_LIST } from '../../store/sql';
import { listChainDates, listWithdrawnFrom } from '../hearings/chains';
import { getRecord, getRecords, listChildren } from '../records';
import { listAnchored, pinToDate, retieTo } from './ties';
import { withUndo } from './undo';

/**
 * What becoming an `entity` touches beside the item.
 *   tied       [{ deadline, anchor }] for the deadlines that count from it or its chain
 *   successor  the hearing that it was postponed to
 *   leftOver   [label, text] for what the new kind has no place for
 */
export const planKindChange = async (db, item, entity) => {
  const chainIds = (await listChainDates(db, item.id)).map(({ id }) => id);
  const attendees = Object.values(await getRecords(db, item.attendeeIds ?? [])).map(({ name }) => ['attendeeIds', name]);
  return {
    tied: (await listAnchored(db, item.caseId)).filter(({ anchor }) => chainIds.includes(anchor?.id)),
    successor: await getRecord(db, item.postponedToId),
    leftOver: [...leftOverAsKind(item, entity), ...attendees].map(([name, text]) => [wordsFor(item.entity, name).label, text]),
  };
};

/** Takes a hearing out of its chain, with all that it inherited there as its own. */
const unchain = (draft, hearing) => draft.update(hearing, { previousId: null }, { rewrite: Object.keys(pick(hearing, SETTING)) });

/** The notes and documents that a hearing shows as its own, though they were made for a date that was withdrawn from it. */
const listOfWithdrawnDates = async (db, id) =>
  db.records(`SELECT data FROM live WHERE parentId ${IN_LIST}`, [JSON.stringify(map(await listWithdrawnFrom(db, id), 'id'))]);

/**
 * Makes an item an `entity`, with a `title` and other `values` if given. One that was a personal entry needs a `caseId`. Returns the
 * steps for `undoSteps`.
 */
export const changeKind = async (draft, shown, { entity, caseId = shown.caseId, title, ...values }) => {
  requireSettled(shown);
  const parentId = entity === 'personalEntry' ? undefined : caseId;
  if (!parentId && entity !== 'personalEntry') throw new Refusal(t`Choose a case.`, 'caseId');
  const { id } = shown;
  const { tied, successor, leftOver } = await planKindChange(draft, shown, entity);
  const gathered = await listOfWithdrawnDates(draft, id);
  const notes = [...(await listChildren(draft, { parentId: id, entity: 'note' })), ...filter(gathered, { entity: 'note' })];
  const anchor = successor ?? (ANCHOR_KINDS.includes(entity) && { entity, id });
  const changes = { ...changesAsKind({ ...shown, ...values }, entity), ...(title && { [titleFieldOf(entity)]: title }), ...values };
  const chained = [successor, shown].filter((hearing) => hearing?.previousId);

  return withUndo(draft, [shown, ...chained, ...gathered, ...notes, ...tied.map(({ deadline }) => deadline)], async () => {
    for (const tie of tied) await (anchor ? retieTo(draft, tie, anchor) : pinToDate(draft, tie));
    for (const hearing of chained) await unchain(draft, hearing);
    for (const record of gathered) await draft.move(record, id);
    for (const note of notes) await draft.annotate(note.id, { parentType: entity, offSheet: note.offSheet || shown.entity === 'personalEntry' });
    await draft.changeKind(shown, entity, changes, { parentId });
    const text = leftOver.map((line) => withLabel(...line)).join('\n');
    return text ? [await draft.create('note', { parentType: entity, text, offSheet: true }, { parentId: id })] : [];
  });
};

/** Makes a personal entry the first meeting of a new case, which is the same on two devices. Returns `{ caseId, steps }`. */
export const makeCase = async (draft, entry, { title, client, opposingParty, ...when }) => {
  let id = derivedId('case', entry.id);
  while (await draft.slot(id)) id = derivedId('case', id);
  const caseId = await draft.create('case', { title, client, opposingParty }, { id });
  return { caseId, steps: [...(await changeKind(draft, entry, { entity: 'meeting', caseId, ...when })), { id: caseId }] };
};
