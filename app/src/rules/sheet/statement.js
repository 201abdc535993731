// A case's ledger. A row of 'figures' is { date, title, subtitle, flags, income, expense, balance, isTotal }, all in words.
import { describePeriod } from '../calendar/periods';
import { describeEntity } from '../entities';
import { isDisputed } from '../entities/ledgerEntry';
import { describeCurrency, formatMoney, signedAmount } from '../money/money';
import { plural } from '../words/text';
import { isolate } from './direction';
import { aboutCase, finishPaper } from './model';

const HOLDS_DISPUTE = 'Holds a disputed amount';

const describeCurrencyLedger = (currency, { entries, before, during, period, localeTag }, formats) => {
  const money = (amountMinor) => formatMoney(amountMinor, currency, localeTag);
  const [opening, totals = { income: 0, expense: 0 }] = [before, during].map((list) => list.find((each) => each.currency === currency));
  let balance = opening?.balance ?? 0;
  const figures = (row, flag) => ({ form: 'figures', ...row, flags: flag ? [flag] : [], balance: money(balance) });

  const brought = opening ? [figures({ date: formats.date(period.from), title: 'Brought forward' }, opening.disputed && HOLDS_DISPUTE)] : [];
  const rows = entries
    .filter((entry) => entry.currency === currency)
    .map((entry) => {
      balance += signedAmount(entry);
      const title = isolate(describeEntity(entry.entity).title(entry));
      const subtitle = entry.description && isolate(entry.category);
      const doubt = (isDisputed(entry) && 'Disputed amount') || (entry.conflicts && 'Needs review');
      return figures({ date: formats.date(entry.date), title, subtitle, [entry.type]: money(entry.amountMinor) }, doubt);
    });
  const total = { title: 'Total', income: money(totals.income), expense: money(totals.expense), isTotal: true };
  return [...brought, ...rows, figures(total, (opening?.disputed || totals.disputed) && HOLDS_DISPUTE)];
};

/** `read` is what `readStatement` gives. Each currency has a ledger of its own. */
export const describeStatement = (read, options, formats) => {
  const { legalCase, clientContact, entries, before, during, period, today } = read;
  const currencies = [...new Set([...before, ...during].map(({ currency }) => currency))].sort();
  const sections = currencies.map((currency) => ({
    heading: currencies.length > 1 && `${describeCurrency(currency).name} (${currency})`,
    rows: describeCurrencyLedger(currency, read, formats),
  }));
  return finishPaper(
    {
      ...aboutCase('Statement', legalCase, today),
      to: clientContact?.email ? [clientContact.email] : [],
      summary: period ? `Period: ${describePeriod(period, formats)}` : `All entries, as of ${formats.date(today)}`,
      layout: 'ledger',
      heads: sections.length > 0 && { when: 'Date', what: 'Description', income: 'Income', expense: 'Expenditure', balance: 'Balance' },
      sections: sections.length ? sections : [{ rows: [{ form: 'remark', text: 'No entries', isAlone: true }] }],
      closing: ['End of statement', plural(entries.length, 'entry', 'entries')],
    },
    read,
    options,
    formats
  );
};
