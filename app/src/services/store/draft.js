import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
// Ids that rise with time keep the writes to every index on them close together, here and on the server.
import { v7 as uuid } from 'uuid';
import { deletionsOf, editDocument, hasSeen, includesEdit, isTombstone, newDocument } from '../../rules/documents/document';
import { agree, fieldsOf, toRecord } from '../../rules/documents/record';
import { describeEntity } from '../../rules/entities';
import { checkValues } from '../../rules/entities/checkValues';
import { requireStillAwaited } from '../../rules/hearings';
import { Refusal } from '../../rules/refusal';
import { loadEntries, queueEntries, saveEntries, selectEntries } from './entries';
import { IN_LIST, readerOn } from './sql';
import { nextStamp } from './stamps';

const MOST_UNSAVED = 1000;

const everything = () => true;

/** The one write path: the edits of one user action, under one ChangeLog `seq`. It reads like a store, its own edits included. */
export class Draft {
  /** `overrideArchive` is for restoring and for settling conflicts, which write to archived cases too. */
  static async open(tx, now, { overrideArchive = false } = {}) {
    return new Draft(tx, await nextStamp(tx, now), overrideArchive);
  }

  constructor(tx, stamp, overrideArchive) {
    Object.assign(this, { tx, stamp, overrideArchive, loaded: new Map(), unsaved: new Set(), announce: tx.announce });
    const all = async (sql, params) => {
      await this.flush();
      return tx.all(sql, params);
    };
    Object.assign(this, readerOn({ all }));
  }

  /** Adds a record and returns its id. Given the id of one that exists, deleted or not, it rewrites every field. */
  async create(entity, values, { id, parentId } = {}) {
    const fields = fieldsOf(entity, checkValues(entity, values));
    const existing = id && (await this.entry(id));
    const entry = existing || { id: id ?? uuid(), entity, document: newDocument(parentId, this.stamp.at) };
    this.loaded.set(entry.id, entry);
    if (entity !== 'case') await this.refuseIfArchived(entry);
    this.put(entry, { ...(existing ? fields : pickBy(fields, (value) => value !== null)), deleted: false }, everything);
    await this.keepAlive(entry);
    return entry.id;
  }

  /**
   * Stores the `changes` that differ from `shown`, the record as the user saw it. They replace only what was on screen: a value
   * that arrived since, or the other side of a conflict, stays for review. Fields in `rewrite` are written even if unchanged.
   */
  async update(shown, changes, { rewrite = [] } = {}) {
    const before = fieldsOf(shown.entity, shown);
    const after = fieldsOf(shown.entity, { ...shown, ...checkValues(shown.entity, changes, { partial: true }) });
    for (const setMember in before) if (!(setMember in after)) after[setMember] = false;
    const values = pickBy(after, (value, field) => rewrite.includes(field) || !isEqual(value, before[field]));
    if (isEmpty(values)) return;

    const entry = await this.existing(shown.id);
    if (!(entry.entity === 'case' && values.status)) await this.refuseIfArchived(entry);
    const isRival = (field, value) => shown.conflicts?.[field]?.slice(1).some((rival) => agree(shown.entity, field, rival.value, value));
    this.put(entry, values, (edit, field, value) => hasSeen(shown.seen, edit) && !isRival(field, value));
    await this.keepAlive(entry);
  }

  /** Ends a conflict: `value` replaces every value of the document field that `shown` listed. */
  async settle(shown, field, value) {
    const entry = await this.existing(shown.id);
    this.put(entry, { [field]: value }, (edit) => hasSeen(shown.seen, edit));
    await this.keepAlive(entry);
  }

  /** Deletes a record and all that is under it. */
  async remove(id) {
    await this.flush();
    const entry = await this.existing(id);
    if (entry.entity !== 'case') await this.refuseIfArchived(entry);
    if (entry.stored.postponedToId) throw new Refusal('This hearing was postponed to a later one. Undo the postponement first.');
    for (const member of await this.family(entry)) if (!isTombstone(member.document)) this.put(member, { deleted: true }, everything);
  }

  /** Brings back a deleted or contested record, with whatever went in the same deletion and nothing else. */
  async undelete(id) {
    await this.flush();
    const entry = await this.existing(id);
    if (entry.entity !== 'case') await this.refuseIfArchived(entry);
    const earlier = entry.stored.deletedAt && entry.stored.previousId && (await this.entry(entry.stored.previousId));
    if (earlier) requireStillAwaited(entry.stored, earlier.stored);
    const deletions = deletionsOf(entry.document);
    for (const member of await this.family(entry)) {
      const wentWithIt = deletionsOf(member.document).some((edit) => includesEdit(deletions, edit));
      if (wentWithIt) this.put(member, { deleted: false }, (edit, _, deleted) => !deleted || includesEdit(deletions, edit));
    }
    await this.keepAlive(entry);
  }

  /** Writes document fields as they are, with no checks. `replaces` is that of `editDocument`. */
  put(entry, values, replaces) {
    entry.document = editDocument(entry.document, this.stamp, values, replaces);
    this.unsaved.add(entry);
  }

  async flush() {
    const entries = [...this.unsaved];
    this.unsaved.clear();
    this.loaded.clear();
    await saveEntries(this.tx, entries);
    await queueEntries(this.tx, entries, this.stamp);
  }

  async entry(id) {
    if (!this.loaded.has(id)) this.loaded.set(id, (await loadEntries(this.tx, [id]))[0]);
    return this.loaded.get(id);
  }

  async existing(id) {
    const entry = await this.entry(id);
    if (!entry) throw new Refusal('This is no longer in the planner.');
    return entry;
  }

  /** An entry and its descendants. Call it with nothing unsaved. */
  async family(root) {
    const members = [root];
    for (let parents = [root]; parents.length; members.push(...parents)) {
      parents = await selectEntries(this.tx, `WHERE parentId ${IN_LIST}`, [JSON.stringify(parents.map(({ id }) => id))]);
    }
    for (const member of members) this.loaded.set(member.id, member);
    return members;
  }

  /** An edit vouches for its record, the record's ancestors and its earlier hearings, so a deletion made meanwhile is contested. */
  async keepAlive(edited) {
    const vouched = new Set([edited]);
    for (const entry of vouched) {
      const alreadyVouched = entry.document.edits.some((edit) => edit.values.deleted === false && includesEdit([this.stamp], edit));
      if (!alreadyVouched) this.put(entry, { deleted: false }, (edit, _, deleted) => !deleted);
      for (const id of [entry.document.parent, entry.entity === 'hearing' && toRecord(entry).previousId]) {
        const above = id && (await this.entry(id));
        if (above) vouched.add(above);
      }
    }
    if (this.unsaved.size >= MOST_UNSAVED) await this.flush();
  }

  async refuseIfArchived(entry) {
    if (this.overrideArchive || describeEntity(entry.entity).openWhenArchived) return;
    const { parent } = entry.document;
    const owner = parent ? await this.entry(parent) : entry;
    if (owner?.entity === 'case' && toRecord(owner).status === 'archived') {
      throw new Refusal('This case is archived, so only its notes and ledger can change. Unarchive it first.');
    }
  }
}
