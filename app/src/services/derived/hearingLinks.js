// Gives each hearing's record what hangs on its leader and its followers: see rules/entities/hearing.js.
import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import { momentKey } from '../../rules/calendar/dates';
import { winnerOf } from '../../rules/documents/document';
import { isLive } from '../../rules/documents/record';
import { FATE_FIELDS, isWithdrawn } from '../../rules/hearings';
import { chainedTo, inheritedFrom, leaderIdOf, replacementOf } from '../../rules/hearings/links';
import { disputeFor, isUnsettled, nextsOf, storiesFrom, successorsOf } from '../../rules/hearings/stories';
import { questionsOf } from '../../rules/review';
import { IN_LIST } from '../store/sql';

const FOLLOWERS = `FROM lookups CROSS JOIN records USING (key) WHERE kind = 'follows' AND value ${IN_LIST}`;
const NEIGHBOURS = `SELECT data FROM records WHERE id ${IN_LIST} UNION ALL SELECT data ${FOLLOWERS}`;

const isHearing = ({ entity }) => entity === 'hearing';

/** All that a leader reads of its follower. */
const placeOf = (hearing) =>
  isLive(hearing) &&
  [leaderIdOf(hearing), hearing.caseId, momentKey(hearing), isWithdrawn(hearing), hearing.relisted, hearing.conflicts?.startsAt?.length].join();

const leaderIdsOf = (hearings) => hearings.flatMap((hearing) => (hearing && leaderIdOf(hearing)) ?? []);

/** Each leader before its followers. The hearings of a damaged ring are left out. */
const leadersFirst = (nodes) => {
  const ordered = nodes.filter(({ hearing, leader }) => !leader?.document || !isLive(hearing));
  for (const { followers } of ordered) ordered.push(...followers.filter(({ document }) => document));
  return ordered;
};

/** A link to what is no longer a hearing counts as none. */
const cutLink = (hearing) => {
  hearing.formerLeader = leaderIdOf(hearing);
  delete hearing.previousId;
  delete hearing.afterId;
};

/**
 * The `nodes`, { hearing, document, leader, followers }, of the changed hearings, leaders first. A neighbour that is not among them has
 * no `document`, and such a follower is also listed as `leftOut`.
 */
const toNodes = async (tx, changes) => {
  const changed = new Map(changes.map(({ id, after }) => [id, after]));
  const hearings = changes.filter(isHearing);
  const nodes = hearings.filter(({ after }) => after).map(({ after, slot }) => ({ hearing: after, document: slot.document, followers: [] }));
  const ids = [leaderIdsOf(hearings.map(({ after }) => after)), hearings.map(({ id }) => id)];
  const stored = (
    await tx.records(
      NEIGHBOURS,
      ids.map((list) => JSON.stringify(list))
    )
  ).filter(({ id }) => !changed.has(id));

  const ofOtherKinds = new Set([...changed.values(), ...stored].filter((record) => record && !isHearing(record)).map(({ id }) => id));
  for (const { hearing } of nodes) if (ofOtherKinds.has(leaderIdOf(hearing))) cutLink(hearing);

  const neighbours = stored.filter(isHearing).map((hearing) => ({ hearing, followers: [] }));
  const byId = new Map([...nodes, ...neighbours].map((node) => [node.hearing.id, node]));
  const linked = [...byId.values()].filter(({ hearing }) => byId.has(leaderIdOf(hearing)));
  for (const node of sortBy(linked, [({ hearing }) => momentKey(hearing), 'hearing.id'])) {
    node.leader = byId.get(leaderIdOf(node.hearing));
    if (isLive(node.hearing)) node.leader.followers.push(node);
  }
  const ordered = leadersFirst(nodes);
  for (const { hearing, leader } of ordered) if (chainedTo(hearing) && leader) hearing.caseId = leader.hearing.caseId;
  return { nodes: ordered, leftOut: stored.filter((hearing) => isLive(hearing) && changed.has(leaderIdOf(hearing))) };
};

/** A dispute, or a change to what later dates inherit, is rare and may reach far down a chain, so its whole case is derived again. */
const gatherNodes = async (tx, changes, include, wholeCaseIds = []) => {
  const { nodes, leftOut } = await toNodes(tx, changes);
  const inDoubt = [...nodes.filter(isUnsettled).map(({ hearing }) => hearing), ...changes.flatMap(({ before }) => (before?.dispute ? before : []))];
  const reached = leftOut.filter(({ chainId }) => chainId || inDoubt.length);
  const caseIds = difference(
    [...inDoubt, ...reached].map(({ caseId }) => caseId),
    wholeCaseIds
  );
  if (!caseIds.length && !reached.length) return nodes;
  const siblings = await tx.all(`SELECT id FROM live WHERE parentId ${IN_LIST} AND entity = 'hearing'`, [JSON.stringify(caseIds)]);
  await include([...siblings, ...reached].map(({ id }) => id));
  return gatherNodes(tx, changes, include, [...wholeCaseIds, ...caseIds]);
};

const markDispute = (node, nodes) => {
  const stories = storiesFrom(node);
  node.hearing.conflicts = { fate: stories, ...node.hearing.conflicts };
  const ids = stories.flatMap(({ value }) => value.map((step) => step.id));
  for (const { hearing } of nodes.filter((each) => ids.includes(each.hearing.id))) {
    hearing.dispute = disputeFor(hearing.id, stories);
    const { fields, contested } = questionsOf(hearing);
    hearing.dispute.isAllAsked = !fields.length && !contested;
    // It is not withdrawn until the user says so.
    if (isWithdrawn(hearing)) hearing.state = hearing.dispute.sittings.find((sitting) => !isWithdrawn(sitting))?.state ?? 'scheduled';
  }
};

const markFollowers = (node) => {
  const { hearing } = node;
  const [[successor], [next]] = [successorsOf(node), nextsOf(node)];
  const whenOf = ({ hearing: { date, time } }) => ({ date, time });
  if (successor) Object.assign(hearing, { state: 'postponed', postponedToId: successor.hearing.id, postponedTo: whenOf(successor) });
  if (next) hearing.nextHearing = { id: next.hearing.id, ...whenOf(next) };
};

/** Nobody is asked when a hearing would have been that every device has withdrawn. */
const markWithdrawn = ({ hearing, leader }) => {
  const asked = omit(hearing.conflicts, FATE_FIELDS);
  hearing.conflicts = isEmpty(asked) ? undefined : asked;
  hearing.replacedById = replacementOf(hearing, leader?.hearing ?? {});
};

const includeFollowersOfNewKinds = async (tx, changes, include) => {
  const ids = changes.filter(({ before, after, slot }) => !(before && after) && winnerOf(slot.document, 'entity')).map(({ id }) => id);
  if (ids.length) await include((await tx.all(`SELECT id ${FOLLOWERS}`, [JSON.stringify(ids)])).map(({ id }) => id));
};

const hasMoved = ({ before, after, slot }) =>
  after && !chainedTo(after) && (before ? before.caseId !== after.caseId : winnerOf(slot.document, 'parent'));

// A deleted date reads its case from its leader too, but no lookup leads to it.
const DELETED_FOLLOWERS = `SELECT id FROM records INDEXED BY recordsDeleted WHERE deletedAt IS NOT NULL AND entity = 'hearing' AND data ->> 'chainId' IS NOT NULL`;

const link = async (tx, changes, include) => {
  await includeFollowersOfNewKinds(tx, changes, include);
  if (!changes.some(isHearing)) return;
  const moved = changes.filter((change) => isHearing(change) && placeOf(change.before) !== placeOf(change.after));
  await include(leaderIdsOf(moved.flatMap(({ before, after }) => [before, after])));
  if (changes.filter(isHearing).some(hasMoved)) await include((await tx.all(DELETED_FOLLOWERS)).map(({ id }) => id));
  const nodes = await gatherNodes(tx, changes, include);
  for (const { hearing, leader } of nodes.filter((node) => chainedTo(node.hearing)))
    Object.assign(hearing, isLive(leader?.hearing) ? inheritedFrom(leader.hearing, hearing) : { chainId: chainedTo(hearing) });
  // In this order a dispute is told once, from its start.
  for (const node of nodes) {
    if (isLive(node.hearing) && !node.hearing.dispute && isUnsettled(node)) markDispute(node, nodes);
    markFollowers(node);
    if (isWithdrawn(node.hearing)) markWithdrawn(node);
  }
};

export default { link };
