// Makes one of the stories that devices tell of a hearing come true: see rules/hearings/stories.js.
import { t } from '@lingui/core/macro';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { fieldsOf } from '../../../rules/documents/record';
import { FATE_FIELDS, isLater, isWithdrawn } from '../../../rules/hearings';
import { Refusal } from '../../../rules/refusal';
import { getRecord, getRecords } from '../records';
import { releaseNext } from './followers';

const storiesOf = (hearing) => hearing?.conflicts?.fate?.map(({ value }) => value);

const isIn = (steps, id) => steps.some((step) => step.id === id);

const fateOf = (step) => pick(fieldsOf('hearing', step), FATE_FIELDS);

const write = async (draft, id, values, replaces = () => true) => {
  const slot = await draft.existing(id);
  draft.put(slot, values, replaces);
  await draft.vouch(slot);
};

/** Gives each of `steps` its fate, and withdraws the dates that only other stories hold. */
export const keepStory = async (draft, shown, steps) => {
  const stories = storiesOf(await getRecord(draft, shown.id));
  if (!isEqual(stories, storiesOf(shown))) throw new Refusal(t`This hearing has changed again meanwhile. Look at it once more.`);
  const depthOf = (id) => Math.max(...stories.map((story) => story.findIndex((step) => step.id === id)));
  const ids = sortBy(uniq(stories.flat().map(({ id }) => id)), depthOf);
  const hearings = await getRecords(draft, ids);

  for (const id of ids) if (hearings[id].contested && hearings[id].dispute.isAtStake) await draft.undelete(id);
  for (const id of ids.filter((each) => !isIn(steps, each)).reverse()) {
    await releaseNext(draft, id, 'withdrawn');
    await write(draft, id, fateOf({ ...hearings[id], state: 'withdrawn' }));
  }
  for (const [index, step] of steps.entries()) {
    await releaseNext(draft, step.id, step.state);
    const runsBackwards = index > 0 && hearings[step.id].previousId && isLater(steps[index - 1], step);
    await write(draft, step.id, { ...fateOf(step), ...(runsBackwards && { relisted: true }) });
    // Only while it is withdrawn does a next hearing read its case from its leader, which may have moved.
    const { caseId } = hearings[step.id];
    if ((await getRecord(draft, step.id)).caseId !== caseId) await write(draft, step.id, { parent: caseId });
  }
  // A next hearing that is now withdrawn is read through its leader, which may be deleted.
  await draft.vouch(await draft.existing(shown.id));
};

/** Takes back an answer, for one story that lost: puts it beside the one that was `kept`, and in place of what that withdrew. */
export const retellStory = async (draft, steps, kept) => {
  for (const step of steps) await write(draft, step.id, fateOf(step), ({ values }) => !isIn(kept, step.id) && isWithdrawn(values));
};
