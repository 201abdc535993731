// What became of a hearing is spread over its own document and those of its followers. Where these disagree they tell several
// stories, each a list of steps { id, date, time, lastDate, listedUntil, state, said, goesOn }, and the user chooses one whole.
// A node is { hearing, document, followers }, with its live followers as nodes and `hearing` as its own document gives it.
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import reject from 'lodash/reject';
import uniqWith from 'lodash/uniqWith';
import { editsNewestFirst } from '../documents/document';
import { isOnSameDevice } from '../documents/editors';
import { isLater, isWithdrawn, SAID_IN } from './index';

/** A withdrawal counts only while no other device has given that date a fate, or postponed it. */
const stands = (node) => !isWithdrawn(node.hearing) || Boolean(node.hearing.conflicts?.state) || successorsOf(node).length > 0;

export const successorsOf = ({ followers }) => followers.filter((node) => node.hearing.previousId && stands(node));

export const nextsOf = ({ hearing, followers }) =>
  followers.filter((node) => !node.hearing.previousId && node.hearing.caseId === hearing.caseId && stands(node));

/** { step, author } for each fate that a device has given this hearing, the newest first. */
const versionsOf = ({ hearing, document }) => {
  const version = ({ by, seq, at }, { startsAt: [date, time], lastDate = hearing.lastDate, listedUntil = hearing.listedUntil, state }) => ({
    step: { id: hearing.id, date, time: time ?? undefined, lastDate: lastDate ?? undefined, listedUntil: listedUntil ?? undefined, state },
    author: { by, seq, at },
  });
  const edits = editsNewestFirst(document).filter(({ values }) => values.startsAt || values.state);
  // An edit may hold a date without a state, or a state without a date: a restore, for one, writes only what differs.
  const loneStates = edits.filter(({ values }) => !values.startsAt).map(({ values }) => values.state);
  const hasLoneDate = edits.some(({ values }) => !values.state);
  return edits.flatMap((edit) => {
    if (!edit.values.startsAt) return hasLoneDate ? [] : version(edit, { ...edit.values, startsAt: [hearing.date, hearing.time] });
    if (edit.values.state) return version(edit, edit.values);
    return (loneStates.length ? loneStates : ['scheduled']).map((state) => version(edit, { ...edit.values, state }));
  });
};

const datesOf = (hearing) => hearing.conflicts?.startsAt?.map(({ value: [date, time] }) => ({ date, time })) ?? [hearing];

const asState = ({ step, author }, state, maker) => ({
  step: { ...step, state },
  author: maker ? { by: Object.keys(maker.hearing.seen)[0], at: maker.hearing.createdAt } : author,
});

/** The versions, and those that the followers bear witness to although the hearing's own document no longer holds them. */
const claimsOf = (node) => {
  const claims = versionsOf(node);
  if (!claims.length) return [];
  const [[successor], [next]] = [successorsOf(node), nextsOf(node)];
  // A successor can arrive ahead of the news that its leader was postponed.
  const isOutdated = ({ step, author: { at } }) => step.state === 'scheduled' && (at === node.hearing.createdAt || at < successor.hearing.createdAt);
  if (successor && claims.length === 1 && isOutdated(claims[0])) return [asState(claims[0], 'postponed')];

  const lacks = (...states) => !claims.some(({ step }) => states.includes(step.state));
  if (successor && lacks('postponed')) claims.push(asState(claims[0], 'postponed', successor));
  if (next && lacks('held', 'scheduled')) claims.push(asState(claims[0], 'held', next));
  const runsBackwards = ({ step }) =>
    step.state === 'postponed' && successorsOf(node).some(({ hearing }) => !hearing.relisted && datesOf(hearing).every((to) => isLater(step, to)));
  return [...claims, ...claims.filter(runsBackwards).map((claim) => asState(claim, 'scheduled'))];
};

const followersIn = (node, { step }) => ({ postponed: successorsOf, held: nextsOf })[step.state]?.(node) ?? [];

/** Whether this hearing has more than one fate, or more than one follower in it. */
export const isUnsettled = (node) => {
  const [first, ...others] = stands(node) ? claimsOf(node) : [];
  return Boolean(first) && (others.some(({ step }) => !isEqual(step, first.step)) || followersIn(node, first).length > 1);
};

const nearestTo = ({ author }, options) =>
  maxBy(options, (option) => isOnSameDevice(option.author, author) * (1 + (option.author.seq === author.seq)));

/** Each claim and each sequel at least once, joined with the one that the same edit or device made. */
const pairUp = (claims, sequels) => [
  ...claims.map((claim) => [claim, nearestTo(claim, sequels)]),
  ...sequels.map((sequel) => [nearestTo(sequel, claims), sequel]),
];

const distinct = (stories) => uniqWith(stories, (one, other) => isEqual(one.steps, other.steps));

/** [{ steps, author }]. While all stories pass through a hearing (`isCertain`), they stop before a follower that is in no doubt. */
const tell = (node, isCertain) => {
  const claims = claimsOf(node);
  const ends = claims.filter((claim) => !followersIn(node, claim).length);
  const followers = [...new Set(claims.flatMap((claim) => followersIn(node, claim)))];
  const leadsOneWay = isCertain && !ends.length && followers.length === 1;
  const stepOf = ({ step }) => ({ ...step, said: node.hearing[SAID_IN[step.state]] });
  if (leadsOneWay && !isUnsettled(followers[0]))
    return claims.map((claim) => ({ steps: [{ ...stepOf(claim), goesOn: true }], author: claim.author }));

  const continued = followers.flatMap((follower) => {
    const leading = claims.filter((claim) => followersIn(node, claim).includes(follower));
    return pairUp(leading, tell(follower, leadsOneWay));
  });
  const stories = [
    ...continued.map(([claim, sequel]) => ({
      steps: [stepOf(claim), ...sequel.steps],
      author: followers.length > 1 ? sequel.author : claim.author,
    })),
    ...ends.map((claim) => ({ steps: [stepOf(claim)], author: claim.author })),
  ];
  return distinct(stories);
};

/** To reach a date and withdraw it is no other story than one that never reaches it. */
const isDetour = ({ steps }, _, stories) =>
  steps.some((step) => isWithdrawn(step) && stories.some((story) => !story.steps.some(({ id }) => id === step.id)));

/** What leads up to a detour stays, if no other story tells it. */
const withoutDetours = (stories) => {
  const direct = reject(stories, isDetour);
  const isUntold = (step) => !direct.some(({ steps }) => steps.some((other) => isEqual(other, step)));
  const cutShort = stories.filter(isDetour).map(({ steps, author }) => ({ steps: reject(steps, isWithdrawn), author }));
  return [...direct, ...cutShort.filter(({ steps }) => steps.some(isUntold))];
};

/** The stories that start at an unsettled hearing, in the form of a conflict's rivals: [{ value: steps, by, at }]. */
export const storiesFrom = (node) =>
  distinct(withoutDetours(tell(node, true)))
    .map(({ steps, author: { by, at } }) => ({ value: steps, by, at }))
    .sort((one, other) => other.at - one.at);

const distinctSittings = (steps) =>
  uniqWith(
    steps.map((step) => omit(step, 'id', 'said')),
    isEqual
  );

/** What each hearing in these stories is told of them: see `dispute` in the entity's description. */
export const disputeFor = (id, stories) => {
  const told = stories.map(({ value }) => value);
  const lastSteps = told.map((steps) => steps[steps.length - 1]);
  return {
    endings: distinctSittings(lastSteps),
    sittings: distinctSittings(told.flat().filter((step) => step.id === id)),
    isAtStake: told.some((steps) => !steps.some((step) => step.id === id)),
  };
};
