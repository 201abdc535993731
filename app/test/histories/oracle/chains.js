// Invariant 4: a chain of hearings has one live date, unless someone ended it.
import assert from 'assert';
import groupBy from 'lodash/groupBy';

const isHearing = ({ entity }) => entity === 'hearing';
const isScheduled = ({ state }) => state === 'scheduled';

export class Chains {
  /** By hearing id: the hearing that was postponed to it. */
  earlier = new Map();
  ended = new Set();

  firstOf(id) {
    return this.earlier.has(id) ? this.firstOf(this.earlier.get(id)) : id;
  }

  acted({ before, after }, { restores }) {
    for (const { id, previousId } of after.live.values()) if (previousId) this.earlier.set(id, previousId);
    // What a user closes may have become a hearing on another device.
    for (const is of after.live.values())
      if (!isHearing(is) && is.state && !isScheduled(is) && is.state !== before.live.get(is.id)?.state) this.ended.add(this.firstOf(is.id));
    const isArriving = ({ id, entity }) => restores || (before.live.get(id)?.entity ?? entity) !== entity;
    for (const { id } of [...before.live.values(), ...[...after.live.values()].filter(isArriving)].filter(isHearing)) {
      const [was, is] = [before, after].map(({ live }) => live.get(id)).map((record) => (record && isHearing(record) ? record : undefined));
      const hasEnded = !is || (!isScheduled(is) && !is.postponedToId && (was?.state !== is.state || was.postponedToId || was.dispute));
      if (hasEnded || (restores && was?.state !== is.state)) this.ended.add(this.firstOf(id));
    }
  }

  /** Holds on every device at every moment. */
  checkNoneIsDead({ live }) {
    const chains = groupBy([...live.values()].filter(isHearing), ({ id }) => this.firstOf(id));
    for (const [first, hearings] of Object.entries(chains)) {
      const isAlive = hearings.some((hearing) => isScheduled(hearing) || hearing.dispute || hearing.contested);
      assert(isAlive || this.ended.has(first), `Invariant 4: nobody ended the chain of ${hearings[0].id}, which has no live hearing`);
    }
  }

  check({ live }) {
    this.checkNoneIsDead({ live });
    const firstOf = (hearing) => (live.has(hearing.previousId) ? firstOf(live.get(hearing.previousId)) : hearing.id);
    const undisputed = [...live.values()].filter((record) => isHearing(record) && isScheduled(record) && !record.dispute);
    for (const [first, hearings] of Object.entries(groupBy(undisputed, firstOf)))
      assert(hearings.length === 1, `Invariant 4: the chain of ${first} has two live hearings, and nobody is asked`);
  }
}
