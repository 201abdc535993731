import { PREFERENCES_ID } from '../rules/entities/preferences';
import { formatMoney } from '../rules/money/money';
import * as fees from '../services/planner/fees';
import * as accounts from '../services/planner/ledger';
import { countChildren } from '../services/planner/records';
import { useLocale } from './core/locale';
import { action, queryHook } from './core/queries';
import { pagedHook, useRecord } from './core/records';

// For a device whose language names no country.
const LAST_RESORT = 'USD';

const readPage = async (store, asked) => {
  const list = asked.by === 'case' ? accounts.listCaseTotals : accounts.splitTotals;
  const [totals, rows] = await Promise.all([accounts.getTotals(store, asked.filter, asked.period), list(store, asked)]);
  return { totals, rows, by: asked.by, more: rows.length === asked.limit };
};

const usePages = pagedHook(readPage, 30, 90);

/** { totals, rows, by, showMore } for a `filter` of 'all', 'active' or 'archived' cases, in a `period`, `by` 'case', 'month' or 'category'. */
export const useAccounts = (asked) => usePages(JSON.stringify(asked), asked);

export const readAccountsAhead = usePages.readAhead;

const readEntries = async (store, asked) => {
  const entries = await accounts.listEntries(store, asked);
  const count = await countChildren(store, { parentId: asked.caseId, entity: 'ledgerEntry' });
  return { entries, count, more: entries.length === asked.limit };
};

const useEntryPages = pagedHook(readEntries, 50, 100);

/** { entries, showMore } of the period, and the `count` of all time. */
export const useLedger = (caseId, period) => useEntryPages(JSON.stringify(period), { caseId, period });

const readOwed = async (store, { limit }) => {
  const [totals, cases] = await Promise.all([accounts.getTotals(store, 'all'), fees.listOwed(store, { limit })]);
  return { totals, cases, more: cases.length === limit };
};

/** { totals, cases, showMore } */
export const useOwed = pagedHook(readOwed, 30, 90);

export const saveEntry = action(fees.saveEntry);

export const markPaid = action(fees.markPaid);

export const addPayment = action(fees.addPayment);

export const removePayment = action(fees.removePayment);

export const useCaseTotals = queryHook(accounts.getCaseTotals, { reads: ['ledgerEntry'] });

export const readLedgerAhead = ({ caseId, period = null }) => {
  useRecord.readAhead(caseId);
  useCaseTotals.readAhead(caseId, period);
  useEntryPages.readAhead({ caseId, period });
};

export const useLedgerYears = queryHook(accounts.listYears, { reads: ['ledgerEntry'] });

export const readCurrencyAhead = () => useRecord.readAhead(PREFERENCES_ID);

/** The currency that the user chose, else the locale's; undefined while loading. */
export const useDefaultCurrency = () => {
  const preferences = useRecord(PREFERENCES_ID);
  const { currency } = useLocale();
  return preferences === undefined ? undefined : (preferences?.currency ?? currency ?? LAST_RESORT);
};

export const setDefaultCurrency = action(accounts.setDefaultCurrency);

/** `money(amountMinor, currency)`, in the device's locale. */
export const useMoney = () => {
  const { tag } = useLocale();
  return (amountMinor, currency) => formatMoney(amountMinor, currency, tag);
};
