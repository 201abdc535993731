// Invariant 10: what a user deleted stays deleted, or is asked about, until a user brings it back.
import assert from 'assert';
import union from 'lodash/union';
import { parentIdOf } from '../../../src/rules/entities';
import { isText } from '../screen';

const isBack = (record) => Boolean(record) && !record.contested;

/** The ids of a record and of all above it. */
const lineOf = (record, { live }) => (record ? [record.id, ...lineOf(live.get(record.previousId) ?? live.get(parentIdOf(record)), { live })] : []);

const notesOn = ({ live }) => [...live.values()].filter((record) => record.entity === 'note' && isBack(record));

export class Deletions {
  /** By id, each record as its deleter saw it, with its `line`. */
  gone = new Map();
  /** A deletion does not take along what was moved away meanwhile, nor does it take what was merged. */
  moved = new Set();
  /** By id, all that a record was merged into, and itself if a merge was taken back. */
  merged = new Map();
  /** [id, device] for each record that a restore put on a device that never had it. */
  restored = [];

  constructor(fields) {
    this.mortal = fields.mortal;
  }

  acted({ device, before, after }, { removes = [], revives, restores }) {
    if (restores) for (const id of after.live.keys()) if (!before.own.has(id)) this.restored.push([id, device]);
    if (revives || restores) for (const id of this.gone.keys()) if (after.live.has(id) && !isBack(before.live.get(id))) this.gone.delete(id);
    for (const [id, record] of removes.length ? before.live : []) {
      const line = lineOf(record, before);
      if (!after.live.has(id) && line.some((above) => removes.includes(above)))
        this.gone.set(id, {
          ...record,
          line,
          formerLeaders: line.map((each) => before.live.get(each).formerLeader),
          ownParents: line.map((each) => parentIdOf(before.own.get(each))),
          wasChosen: removes.includes(id),
        });
    }
    for (const [id, is] of after.own) {
      if (is.mergedInto || before.own.get(id)?.mergedInto) this.merged.set(id, union(this.merged.get(id), [is.mergedInto ?? id]));
      if (before.own.has(id) && parentIdOf(before.own.get(id)) !== parentIdOf(is)) this.moved.add(id);
    }
  }

  /**
   * A server that is put back no longer knows of the deletions that it had purged. And a purged case in which a device has worked
   * comes back as that device held it, with one question for the whole. A restore that is sent only after the purge has brought its records back.
   */
  ninetyDaysPassed({ mayRollBack }) {
    for (const [id, { lastScreen }] of this.restored) if (lastScreen.unsent.has(id)) this.gone.delete(id);
    for (const [id, { line }] of this.gone) if (mayRollBack || line.slice(1).some((above) => this.mortal.has(above))) this.gone.delete(id);
  }

  keepOnlyWhatIsOn(screens) {
    for (const id of this.gone.keys()) if (!screens.every(({ own }) => own.get(id)?.deletedAt)) this.gone.delete(id);
  }

  /** Whether a merge that leads on from this record was taken back, or made otherwise on another device. */
  mayLieElsewhere(id) {
    const path = new Set([id]);
    for (const each of path) for (const into of this.merged.get(each) ?? []) path.add(into);
    return [...path].some((each) => this.merged.get(each)?.length > 1);
  }

  check(screen) {
    for (const [id, { entity, text, line, formerLeaders, ownParents, wasChosen }] of this.gone) {
      if (wasChosen ? this.merged.has(id) : [...line, ...formerLeaders].some((each) => this.moved.has(each))) continue;
      if (!wasChosen && ownParents.some((above) => this.mayLieElsewhere(above))) continue;
      assert(!isBack(screen.live.get(id)), `Invariant 10: ${id} was deleted, and is back unasked`);
      const copy = entity === 'note' && isText(text) && notesOn(screen).find((note) => note.text === text);
      assert(!copy, `Invariant 10: the note ${id} was deleted, and is back as ${copy?.id}`);
    }
  }
}
