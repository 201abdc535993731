// Makes one of the stories that devices tell of a hearing come true: see rules/hearings/stories.js.
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { fieldsOf } from '../../../rules/documents/record';
import { FATE_FIELDS, isLater } from '../../../rules/hearings';
import { Refusal } from '../../../rules/refusal';
import { retie } from '../deadlines/ties';
import { getRecord, getRecords } from '../records';
import { copyNotes, dropNoteCopies, relinkNext } from './followers';

const storiesOf = (hearing) => hearing?.conflicts?.fate?.map(({ value }) => value);

const fateOf = (step) => pick(fieldsOf('hearing', step), FATE_FIELDS);

const write = async (draft, id, values, replaces) => {
  const slot = await draft.existing(id);
  draft.put(slot, values, () => replaces);
  await draft.vouch(slot);
};

/**
 * Gives each of `steps` its fate. The hearings that only other stories hold go to Recently deleted, and their notes pass to the
 * last step, as do their deadlines unless that one is over. Returns what `bringBackDropped` needs.
 */
export const keepStory = async (draft, shown, steps) => {
  const stories = storiesOf(await getRecord(draft, shown.id));
  if (!isEqual(stories, storiesOf(shown))) throw new Refusal('This hearing has changed again meanwhile. Look at it once more.');
  const depthOf = (id) => Math.max(...stories.map((story) => story.findIndex((step) => step.id === id)));
  const ids = sortBy(uniq(stories.flat().map(({ id }) => id)), depthOf);
  const { id: heirId, state: heirState } = steps[steps.length - 1];

  // Stores the links that were only inferred, so that taking the answer back can restore them.
  for (const { id } of steps) await relinkNext(draft, id, 'held');
  const hearings = await getRecords(draft, ids);
  const dropped = ids.filter((id) => !steps.some((step) => step.id === id)).map((id) => hearings[id]);
  const retied = {};
  for (const { id } of [...dropped].reverse()) {
    await copyNotes(draft, id, heirId);
    retied[id] = heirState === 'held' ? [] : await retie(draft, { fromId: id, toId: heirId });
    await draft.remove(id);
  }

  for (const [index, step] of steps.entries()) {
    const { contested, dispute, previousId } = hearings[step.id];
    if (contested && dispute.isAtStake) {
      await draft.undelete(step.id);
      await dropNoteCopies(draft, step.id, ids);
    }
    await relinkNext(draft, step.id, step.state);
    const runsBackwards = index > 0 && previousId && isLater(steps[index - 1], step);
    await write(draft, step.id, { ...fateOf(step), ...(runsBackwards && { relisted: true }) }, true);
  }
  return { dropped, heirId, retied };
};

/** The first half of taking an answer back. Each story that lost is then told again. */
export const bringBackDropped = async (draft, { dropped, heirId, retied }) => {
  for (const { id, previousId, afterId } of dropped) {
    await draft.undelete(id);
    await draft.annotate(id, { previousId, afterId });
    await dropNoteCopies(draft, id, [heirId]);
    await retie(draft, { fromId: heirId, toId: id, only: retied[id] });
  }
};

/** Puts a story that lost beside the one that was `kept`, in the hearings that they share. */
export const retellStory = async (draft, steps, kept) => {
  for (const step of steps) if (kept.some(({ id }) => id === step.id)) await write(draft, step.id, fateOf(step), false);
};
