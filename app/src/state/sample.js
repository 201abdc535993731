import { t } from '@lingui/core/macro';
import { sampleIds } from '../rules/sample';
import * as sample from '../services/planner/sample';
import { action, queryHook, touches, withStore } from './core/queries';
import { useAsk } from './ui/feedback';

export const useIsPlannerEmpty = queryHook(sample.hasNoCasesOrContacts, { reads: ['case', 'contact'] });

export const useHasSample = queryHook(sample.hasSample, { reads: (change) => touches(change, sampleIds()) });

export const addSample = action(sample.addSample);

const hasSample = withStore(sample.hasSample);
const hasWorkedInSample = withStore(sample.hasWorkedInSample);
const removeSample = action(sample.removeSample);

const choices = () => [{ label: t`Remove sample`, value: true, kind: 'danger' }];
const ownChanges = () => t`What you added to its cases or changed in them goes too.`;

/** One tap, unless the user has worked in the sample. */
export const useRemoveSample = () => {
  const ask = useAsk();
  return async () => {
    const changed = await hasWorkedInSample();
    if (!changed || (await ask({ title: t`Remove the sample practice?`, message: ownChanges(), choices: choices() }))) await removeSample();
  };
};

/** Before signing in: gives true once no trace of the sample is left, and false if the user would rather keep it. */
export const useRemoveSampleFirst = () => {
  const ask = useAsk();
  return async () => {
    const [present, changed] = [await hasSample(), await hasWorkedInSample()];
    const message = [t`Made-up cases are kept out of your account.`, changed ? ownChanges() : t`Your own cases stay.`].join(' ');
    if (present && !(await ask({ title: t`Remove the sample practice first`, message, choices: choices() }))) return false;
    await removeSample();
    return true;
  };
};
