import * as statement from '../services/papers/statement';
import { listEntries } from '../services/planner/ledger';
import { action, queryHook, withStore } from './core/queries';

/** Every entry that a statement of this period could count, the latest first. */
export const useCandidates = queryHook((store, { caseId, period }) => listEntries(store, { caseId, period: statement.upToEndOf(period) }), {
  reads: ['ledgerEntry'],
});

export const setOnStatement = action((draft, shown, isOn) => draft.settle(shown, 'offStatement', !isOn));

export const isApproved = withStore(statement.isApproved);

export const approveEntries = withStore(statement.approveEntries);
