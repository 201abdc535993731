import * as sample from '../services/planner/sample';
import { action, queryHook, withStore } from './core/queries';
import { useAsk } from './ui/feedback';

export const useIsPlannerEmpty = queryHook(sample.hasNoCasesOrContacts);

export const useSample = queryHook(sample.inspectSample);

export const addSample = action(sample.addSample);

const inspectSample = withStore(sample.inspectSample);
const removeSample = action(sample.removeSample);

const REMOVE = [{ label: 'Remove sample', value: true, kind: 'danger' }];
const OWN_CHANGES = 'What you added to its cases or changed in them goes too.';

/** One tap, unless the user has worked in the sample. */
export const useRemoveSample = () => {
  const ask = useAsk();
  return async () => {
    const { changed } = await inspectSample();
    if (!changed || (await ask({ title: 'Remove the sample practice?', message: OWN_CHANGES, choices: REMOVE }))) await removeSample();
  };
};

/** Before signing in: gives true once no trace of the sample is left, and false if the user would rather keep it. */
export const useRemoveSampleFirst = () => {
  const ask = useAsk();
  return async () => {
    const { present, changed } = await inspectSample();
    const message = `Made-up cases are kept out of your account. ${changed ? OWN_CHANGES : 'Your own cases stay.'}`;
    if (present && !(await ask({ title: 'Remove the sample practice first', message, choices: REMOVE }))) return false;
    await removeSample();
    return true;
  };
};
