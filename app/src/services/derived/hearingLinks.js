// Gives each hearing's record what hangs on its followers: see rules/entities/hearing.js.
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { momentKey } from '../../rules/calendar/dates';
import { isLive } from '../../rules/documents/record';
import { heldInstantsOf, leaderKeyOf, ownKeysOf } from '../../rules/hearings/links';
import { disputeFor, isUnsettled, storiesFrom } from '../../rules/hearings/stories';
import { questionsOf } from '../../rules/review';
import { forRows, IN_LIST } from '../store/sql';

const isHearing = ({ entity }) => entity === 'hearing';

/** The live hearings that follow any of these `ownKeysOf`. */
export const findFollowers = (db, keys) =>
  db.records(`SELECT data FROM lookups CROSS JOIN records USING (key) WHERE kind = 'follows' AND value ${IN_LIST}`, [JSON.stringify(keys)]);

/** All that a leader reads of its follower. */
const placeOf = (hearing) =>
  isLive(hearing) && [leaderKeyOf(hearing), momentKey(hearing), hearing.relisted, hearing.conflicts?.startsAt?.length].join();

const findLeaderIds = async (tx, changes) => {
  const moved = changes.filter(({ before, after }) => placeOf(before) !== placeOf(after));
  const hearings = moved.flatMap(({ before, after }) => [before, after]).filter((hearing) => hearing && leaderKeyOf(hearing));
  const [linked, unlinked] = partition(hearings, ({ previousId, afterId }) => previousId ?? afterId);
  const inferred = unlinked.length
    ? await tx.all(`SELECT id FROM heldInstants WHERE instant ${IN_LIST}`, [JSON.stringify(unlinked.map(leaderKeyOf))])
    : [];
  return [...linked.map(leaderKeyOf), ...inferred.map(({ id }) => id)];
};

/** A node of rules/hearings/stories.js for each hearing among `changes`. */
const toNodes = async (tx, changes) => {
  const changedIds = new Set(changes.map(({ id }) => id));
  const nodes = changes.filter((change) => isHearing(change) && change.after).map(({ after, slot }) => ({ hearing: after, document: slot.document }));
  const keysOf = ({ hearing, document }) => ownKeysOf(hearing, document);
  const others = (await findFollowers(tx, nodes.flatMap(keysOf))).filter(({ id }) => !changedIds.has(id)).map((hearing) => ({ hearing }));
  const candidates = [...nodes, ...others].filter(({ hearing }) => isLive(hearing) && leaderKeyOf(hearing));
  const byLeader = groupBy(sortBy(candidates, [({ hearing }) => momentKey(hearing), 'hearing.id']), ({ hearing }) => leaderKeyOf(hearing));
  for (const node of nodes) {
    const followers = keysOf(node)
      .flatMap((key) => byLeader[key] ?? [])
      .filter(({ hearing }) => hearing.caseId === node.hearing.caseId);
    [node.successors, node.nexts] = partition(followers, 'hearing.previousId');
  }
  return nodes;
};

/** Walks down from the hearings that follow none, so that a dispute is told once, from its start, and a damaged ring not at all. */
const markDisputes = (nodes) => {
  const live = nodes.filter(({ hearing }) => isLive(hearing));
  const byId = new Map(live.map(({ hearing }) => [hearing.id, hearing]));
  const followersOf = ({ successors, nexts }) => [...successors, ...nexts].filter(({ hearing }) => byId.has(hearing.id));
  const following = new Set(live.flatMap(followersOf));
  const inOrder = new Set(live.filter((node) => !following.has(node)));
  for (const node of inOrder) {
    for (const follower of followersOf(node)) inOrder.add(follower);
    if (node.hearing.dispute || !isUnsettled(node)) continue;
    const stories = storiesFrom(node);
    node.hearing.conflicts = { fate: stories, ...node.hearing.conflicts };
    for (const id of new Set(stories.flatMap(({ value }) => value.map((step) => step.id)))) {
      const hearing = Object.assign(byId.get(id), { dispute: disputeFor(id, stories) });
      const { fields, contested } = questionsOf(hearing);
      hearing.dispute.isAllAsked = !fields.length && !contested;
    }
  }
};

const markFollowers = ({ hearing, successors: [successor], nexts: [next] }) => {
  const whenOf = ({ hearing: { date, time } }) => ({ date, time });
  if (successor) Object.assign(hearing, { state: 'postponed', postponedToId: successor.hearing.id, postponedTo: whenOf(successor) });
  if (next) hearing.nextHearing = { id: next.hearing.id, ...whenOf(next) };
};

const link = async (tx, changes, include) => {
  if (!changes.some(isHearing)) return;
  await include(await findLeaderIds(tx, changes.filter(isHearing)));
  let nodes = await toNodes(tx, changes);

  // A dispute is rare, and may reach far down a chain, so its whole case is derived again.
  const inDoubt = [...nodes.filter(isUnsettled).map(({ hearing }) => hearing), ...changes.flatMap(({ before }) => (before?.dispute ? before : []))];
  if (inDoubt.length) {
    const caseIds = inDoubt.map(({ caseId }) => caseId);
    const siblings = await tx.all(`SELECT id FROM live WHERE parentId ${IN_LIST} AND entity = 'hearing'`, [JSON.stringify(caseIds)]);
    await include(siblings.map(({ id }) => id));
    nodes = await toNodes(tx, changes);
    markDisputes(nodes.filter(({ hearing }) => caseIds.includes(hearing.caseId)));
  }
  nodes.forEach(markFollowers);
};

const update = async (tx, changes) => {
  const hearings = changes.filter(isHearing);
  const wereHeld = hearings.filter(({ before }) => before && (before.state !== 'scheduled' || before.conflicts)).map(({ id }) => id);
  if (wereHeld.length) await tx.all(`DELETE FROM heldInstants WHERE id ${IN_LIST}`, [JSON.stringify(wereHeld)]);
  const rows = hearings.flatMap(({ id, after, slot }) => (after ? heldInstantsOf(after, slot.document).map((instant) => [instant, id]) : []));
  await forRows(tx, rows, (values) => `INSERT OR IGNORE INTO heldInstants ${values}`);
};

export default {
  schema: [
    // By `heldInstantsOf`: where a next hearing that 1.0.0 made finds its leader.
    `CREATE TABLE heldInstants (instant TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (instant, id)) WITHOUT ROWID`,
    `CREATE INDEX heldInstantsById ON heldInstants (id)`,
  ],
  link,
  update,
};
