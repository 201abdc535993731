import { plural, select } from '@lingui/core/macro';
import { withLabel } from '../../rules/words/phrases';

const DONE = {
  added: (entity) => select(entity, { meeting: 'Meeting added', other: 'Personal entry added' }),
  saved: (entity) => select(entity, { meeting: 'Meeting saved', other: 'Personal entry saved' }),
  cancelled: (entity) => select(entity, { meeting: 'Meeting cancelled', other: 'Personal entry cancelled' }),
  scheduled: (entity) => select(entity, { meeting: 'Meeting reopened', other: 'Personal entry reopened' }),
  deleted: (entity) => select(entity, { meeting: 'Meeting deleted', other: 'Personal entry deleted' }),
};

/** What was done to the meeting or personal entry `name`, and to how many `later` dates of its series. */
export const describeStep = (step, { entity, later, name }) => {
  const whatWasDone = DONE[step](entity);
  if (!later) return withLabel(whatWasDone, name);
  return plural(later, { one: `${whatWasDone}, with # later date: ${name}`, other: `${whatWasDone}, with # later dates: ${name}` });
};
