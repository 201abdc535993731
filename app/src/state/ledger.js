import { PREFERENCES_ID } from '../rules/entities/preferences';
import { formatMoney } from '../rules/money/money';
import * as accounts from '../services/planner/ledger';
import { useLocale } from './core/locale';
import { action, queryHook } from './core/queries';
import { pagedHook, useRecord } from './core/records';

// For a device whose language names no country.
const LAST_RESORT = 'USD';

const readPage = async (store, { filter, period, limit }) => {
  const [totals, cases] = await Promise.all([accounts.getTotals(store, filter, period), accounts.listCaseTotals(store, { filter, period, limit })]);
  return { totals, cases, more: cases.length === limit };
};

const usePages = pagedHook(readPage, 30, 90);

/** { totals, cases, showMore } for 'all', 'active' or 'archived' cases, in a period or with none for all time. */
export const useAccounts = (filter, period) => usePages(JSON.stringify([filter, period]), { filter, period });

export const useCaseTotals = queryHook(accounts.getCaseTotals, { reads: ['ledgerEntry'] });

export const useLedgerYears = queryHook(accounts.listYears, { reads: ['ledgerEntry'] });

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
