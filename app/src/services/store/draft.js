import { t } from '@lingui/core/macro';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';
// Ids that rise with time keep the writes to every index on them close together, here and on the server.
import { v7 as uuid } from 'uuid';
import {
  deletionsOf,
  dropDeletions,
  editDocument,
  hasSeen,
  includesEdit,
  isTombstone,
  newDocument,
  sparesOf,
  wentIn,
} from '../../rules/documents/document';
import { neededBy, suitsKind } from '../../rules/documents/kinds';
import { agree, fieldsOf, toRecord } from '../../rules/documents/record';
import { CLOSING_FIELDS } from '../../rules/documents/restore';
import { describeEntity, parentIdOf } from '../../rules/entities';
import { checkValues } from '../../rules/entities/checkValues';
import { writeHistory } from '../../rules/history/write';
import { Refusal } from '../../rules/refusal';
import { writeRulesOf } from '../derived';
import { PACE } from '../platform/pace';
import { requireAllUnder } from '../sync/position';
import { findStrayDeletions } from '../sync/pull/movedAway';
import { passOnLateEdits } from './lateEdits';
import { idsAbove, loadSlots, queueSlots, saveSlots, selectFamily } from './slots';
import { readerOn } from './sql';
import { nextStamp } from './stamps';
import { ROWS_A_BLOCK } from './steps';

const MOST_UNSAVED = ROWS_A_BLOCK * PACE;

const everything = () => true;

// A deletion that stands tells what went with it, so only bringing the record back replaces it.
const exceptDeletions = (edit, field, deleted) => !deleted;

/** The one write path: the edits of one user action, under one ChangeLog `seq`. It reads like a store, its own edits included. */
export class Draft {
  /** `overrideArchive` is for restoring and for settling conflicts, which write to archived cases too. */
  static async open(tx, now, { overrideArchive = false } = {}) {
    return new Draft(tx, await nextStamp(tx, now), overrideArchive);
  }

  constructor(tx, stamp, overrideArchive) {
    Object.assign(this, {
      tx,
      stamp,
      overrideArchive,
      loaded: new Map(),
      found: new Map(),
      unsaved: new Set(),
      announce: tx.announce,
      stint: tx.stint,
    });
    const all = async (sql, params) => {
      await this.flush();
      return tx.all(sql, params);
    };
    Object.assign(this, readerOn({ all }));
  }

  /** Has History say that this action is an 'import'. */
  markAs(cause) {
    this.cause = cause;
  }

  /** Adds a record and returns its id. Given the id of one that exists, deleted or not, it rewrites every field. `isNew` spares that look. */
  async create(entity, values, { id, parentId, isNew = false } = {}) {
    const fields = fieldsOf(entity, checkValues(entity, values));
    const existing = id && !isNew && (await this.slot(id));
    const slot = existing || { id: id ?? uuid(), entity, document: newDocument(parentId, this.stamp.at) };
    this.loaded.set(slot.id, slot);
    if (entity !== 'case') await this.refuseIfArchived(slot);
    this.put(slot, { ...(existing ? fields : pickBy(fields, (value) => value !== null)), deleted: false }, everything);
    await this.vouch(slot, { isArriving: true });
    return slot.id;
  }

  /**
   * Stores the `changes` that differ from `shown`, the record as the user saw it. They replace only what was on screen: a value
   * that arrived since, or the other side of a conflict, stays for review. Fields in `rewrite` are written even if unchanged.
   */
  async update(shown, changes, { rewrite = [] } = {}) {
    const before = fieldsOf(shown.entity, shown);
    const edited = { ...shown, ...checkValues(shown.entity, changes, { partial: true }) };
    const after = fieldsOf(shown.entity, edited);
    for (const setMember in before) if (!(setMember in after)) after[setMember] = false;
    for (const alias in shown.aliases) if (after[shown.aliases[alias]] === false) after[alias] = false;
    const values = pickBy(after, (value, field) => rewrite.includes(field) || !isEqual(value, before[field]));
    if (isEmpty(values)) return;
    // What became of an item, and its last day, are said of its kind, so a change of kind made meanwhile comes up for review.
    const isOfItsKind = CLOSING_FIELDS.some((field) => field in values) || (edited.lastDate ?? undefined) !== shown.lastDate;
    if (describeEntity(shown.entity).dateField && isOfItsKind) values.entity = shown.entity;
    await this.replaceShown(shown, values);
  }

  /** Puts a record, with all that is under it, under another parent. */
  async move(shown, parentId) {
    await this.relocate(shown, { parent: parentId });
  }

  /** Makes an item another kind. It keeps only the values that the two kinds share, but for `changes`. A personal entry has no parent. */
  async changeKind(shown, entity, changes, { parentId } = { parentId: shown.caseId }) {
    const { id, document } = await this.existing(shown.id);
    const asOtherKind = editDocument(document, this.stamp, { entity }, everything);
    const kept = toRecord({ id, entity, document: asOtherKind });
    const [before, after] = [kept, checkValues(entity, { ...kept, ...changes })].map((values) => fieldsOf(entity, values));
    // A state or a spare that is only read into it is written, in place of any that another kind left behind.
    if (!isEqual(uniq(document.edits.flatMap(({ values }) => values.state ?? [])), [before.state])) delete before.state;
    for (const field of neededBy(entity)) if (!asOtherKind.edits.some(({ values }) => values[field])) delete before[field];
    const dropped = Object.fromEntries((kept.leftOver ?? []).map(([field]) => [field, null]));
    const spare = { ...sparesOf(document), ...pick(shown, neededBy(shown.entity)), ...pick(after, neededBy(entity)) };
    const values = { ...dropped, ...pickBy(after, (value, field) => !isEqual(value, before[field])), entity, spare };
    await this.relocate({ ...shown, entity }, parentId === shown.caseId ? values : { ...values, parent: parentId ?? null });
  }

  /** Neither the case that it leaves nor the one that it comes to may be archived. */
  async relocate(shown, values) {
    await this.replaceShown(shown, values);
    await this.flush();
    await this.refuseIfArchived(await this.existing(shown.id));
  }

  /** Writes document fields in place of the values that `shown` had on screen. */
  async replaceShown(shown, values) {
    const slot = await this.existing(shown.id);
    if (!(slot.entity === 'case' && values.status)) await this.refuseIfArchived(slot);
    const isRival = (field, value) =>
      (shown.conflicts?.entity && !suitsKind(shown.entity, field, value)) ||
      shown.conflicts?.[field]?.slice(1).some((rival) => agree(shown.entity, field, rival.value, value));
    this.put(slot, values, (edit, field, value) => hasSeen(shown.seen, edit) && !isRival(field, value));
    await this.vouch(slot);
  }

  /** Writes bookkeeping values, even to a record that is deleted or archived. It contests no deletion. */
  async annotate(id, values) {
    const slot = await this.existing(id);
    const record = toRecord(slot);
    const before = fieldsOf(slot.entity, record);
    const after = fieldsOf(slot.entity, { ...record, ...checkValues(slot.entity, values, { partial: true }) });
    const changed = pickBy(after, (value, field) => !isEqual(value, before[field]));
    if (!isEmpty(changed)) this.put(slot, changed, everything);
  }

  /** Ends a conflict: `value` replaces every value of the document field that `shown` listed. */
  async settle(shown, field, value) {
    const slot = await this.existing(shown.id);
    this.put(slot, { [field]: value }, (edit) => hasSeen(shown.seen, edit));
    await this.vouch(slot);
  }

  /** Deletes a record and all that is under it. */
  async remove(id) {
    await requireAllUnder(this.tx, id);
    const slot = await this.cleared(id, 'beforeRemove');
    for (const member of await this.family(slot))
      if (!isTombstone(member.document)) this.put(member, { deleted: member === slot || id }, exceptDeletions);
  }

  /** Brings back a deleted or contested record, with whatever went in the same deletion and nothing else. */
  async undelete(id) {
    const slot = await this.cleared(id, 'beforeUndelete');
    const deletions = deletionsOf(slot.document);
    const [family, stayDeleted] = [await this.family(slot), new Set()];
    for (const member of family) {
      if (wentIn(member.document, deletions) && !stayDeleted.has(parentIdOf(member.stored)))
        this.put(member, { deleted: false }, (edit, _, deleted) => !deleted || includesEdit(deletions, edit));
      if (isTombstone(member.document)) stayDeleted.add(member.id);
    }
    await this.vouch(slot, { isArriving: true });
    const leaderless = family.filter((member) => !stayDeleted.has(member.id) && idsAbove(member).some((above) => stayDeleted.has(above)));
    for (const member of leaderless) await this.vouch(await this.existing(member.id));
  }

  /** Writes document fields as they are, with no checks. `replaces` is that of `editDocument`. */
  put(slot, values, replaces) {
    this.setDocument(slot, editDocument(slot.document, this.stamp, values, replaces));
  }

  setDocument(slot, document) {
    if (!this.found.has(slot.id)) this.found.set(slot.id, pick(slot, 'id', 'entity', 'document', 'stored'));
    slot.document = document;
    this.unsaved.add(slot);
  }

  async flush() {
    const slots = [...this.unsaved];
    this.unsaved.clear();
    this.loaded.clear();
    for (const slot of slots) {
      slot.document = writeHistory(this.found.get(slot.id), slot.document, { stamp: this.stamp, cause: this.cause });
    }
    const before = slots.map(({ stored }) => stored);
    await saveSlots(this.tx, slots);
    await queueSlots(this.tx, slots, this.stamp);
    const moved = slots.filter(({ stored }, index) => before[index] && parentIdOf(before[index]) !== parentIdOf(stored));
    if (moved.length) await this.fitDeletionsTo(moved);
    // Taking back or redirecting one of two opposite merges lets the other take effect, on a record that was not edited.
    const unmerges = slots.some(({ stored }, index) => before[index]?.mergedInto && before[index].mergedInto !== stored.mergedInto);
    await passOnLateEdits(this.tx, this.stamp, unmerges ? undefined : slots);
  }

  /** Records that have moved shed the deletions of their old places, and vouch for their new ones, as a pull would have them do. */
  async fitDeletionsTo(moved) {
    for (const slot of moved) this.loaded.set(slot.id, slot);
    for (const {
      slot: { id },
      strays,
    } of await findStrayDeletions(this.tx, moved)) {
      const slot = await this.existing(id);
      this.setDocument(slot, dropDeletions(slot.document, strays));
    }
    for (const slot of moved) if (!isTombstone(slot.document)) await this.vouch(slot);
    await this.flush();
  }

  async slot(id) {
    if (!this.loaded.has(id)) this.loaded.set(id, (await loadSlots(this.tx, [id]))[0]);
    return this.loaded.get(id);
  }

  /** Reads these records in one statement, for the edits that follow until the next flush. */
  async load(ids) {
    const missing = ids.filter((id) => !this.loaded.has(id));
    for (const slot of await loadSlots(this.tx, missing)) this.loaded.set(slot.id, slot);
  }

  async existing(id) {
    const slot = await this.slot(id);
    if (!slot) throw new Refusal(t`This is no longer in the planner.`);
    return slot;
  }

  /** The slot, once this one of its entity's write rules has had its say, with nothing left unsaved. */
  async cleared(id, rule) {
    await this.flush();
    const slot = await this.existing(id);
    if (slot.entity !== 'case') await this.refuseIfArchived(slot);
    await writeRulesOf(slot.entity)[rule](this, slot.stored);
    if (this.unsaved.size) await this.flush();
    return this.existing(id);
  }

  /** A slot and its descendants. Call it with nothing unsaved. */
  async family(root) {
    const members = await selectFamily(this.tx, [root]);
    for (const member of members) this.loaded.set(member.id, member);
    return members;
  }

  /**
   * An edit vouches for its record, so that a deletion made meanwhile is contested, and for any above it that are deleted here
   * already. A record that `isArriving` also vouches for the one that it follows. For the rest, see sync/pull/vouching.js.
   */
  async vouch(edited, { isArriving = false } = {}) {
    const vouched = new Set([edited]);
    for (const slot of vouched) {
      const alreadyVouched = slot.document.edits.some((edit) => edit.values.deleted === false && includesEdit([this.stamp], edit));
      if (!alreadyVouched) this.put(slot, { deleted: false }, exceptDeletions);
      const stored = slot.stored ?? toRecord(slot);
      for (const id of idsAbove({ stored })) {
        const above = await this.slot(id);
        const isFollowed = isArriving && slot === edited && id !== parentIdOf(stored);
        if (above && (isFollowed || isTombstone(above.document))) vouched.add(above);
      }
    }
    if (this.unsaved.size >= MOST_UNSAVED) await this.flush();
  }

  async refuseIfArchived(slot) {
    if (this.overrideArchive || describeEntity(slot.entity).openWhenArchived) return;
    const parent = parentIdOf(slot.stored ?? toRecord(slot));
    const owner = parent ? await this.slot(parent) : slot;
    if (slot.entity === 'attachment' && parent && owner) return this.refuseIfArchived(owner);
    if (owner?.entity === 'case' && toRecord(owner).status === 'archived') {
      throw new Refusal(t`This case is archived, so only its notes and ledger can change. Unarchive it first.`);
    }
  }
}
