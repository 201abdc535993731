// A case's ledger. A row of 'figures' is { date, title, subtitle, flags, income, expense, balance, isTotal }, all in words.
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { ALL_TIME, describePeriod } from '../calendar/periods';
import { describeEntity } from '../entities';
import { isDisputed } from '../entities/ledgerEntry';
import { describePayment, describeStanding, paymentsOf, reckonFees, restOf } from '../money/fees';
import { describeCurrency, formatMoney, signedAmount } from '../money/money';
import { joinParts, plural } from '../words/text';
import { isolate, labelled } from './direction';
import { aboutCase, finishPaper } from './model';

const flagsOfSum = (entries) => (entries.some((entry) => isDisputed(entry) || entry.conflicts?.date) ? ['Holds a disputed amount'] : []);

const describeEntry = (entry, words) => ({
  date: words.formats.date(entry.date),
  title: isolate(describeEntity(entry.entity).title(entry)),
  subtitle: joinParts(entry.description && isolate(entry.category), ...paymentsOf(entry).map((payment) => describePayment(payment, entry, words))),
  flags: [
    restOf(entry) && describeStanding(entry, words.money),
    (isDisputed(entry) && 'Disputed amount') || (entry.conflicts && 'Needs review'),
  ].filter(Boolean),
  [entry.type]: words.money(entry.amountMinor, entry.currency),
});

const describeLedger = ({ currency, before, during }, { from }, words) => {
  const money = (amountMinor) => words.money(amountMinor, currency);
  const totalOf = (wanted) => money(sumBy(during, ({ type, amountMinor }) => (type === wanted ? amountMinor : 0)));
  let balance = sumBy(before, signedAmount);
  const figures = (row) => ({ form: 'figures', ...row, balance: money(balance) });

  const brought = before.length ? [figures({ date: words.formats.date(from), title: 'Brought forward', flags: flagsOfSum(before) })] : [];
  const rows = during.map((entry) => {
    balance += signedAmount(entry);
    return figures(describeEntry(entry, words));
  });
  const total = { title: 'Total', income: totalOf('income'), expense: totalOf('expense'), isTotal: true, flags: flagsOfSum([...before, ...during]) };
  return [...brought, ...rows, figures(total)];
};

/** It also says what is due now, so that it never asks for what has been paid since its period, or for a bill that is dated ahead. */
const describeFees = (ledgers, { period, today }, { money, formats }) => {
  const billing = ledgers.filter(({ fees }) => Object.values(fees).some(Boolean));
  const amounts = (name) => joinParts(...billing.map(({ currency, fees }) => money(fees[name], currency)));
  const hasMovedOn = billing.some(({ fees }) => fees.due !== fees.dueNow);
  const dueAtEnd = period ? `Due on ${formats.date(period.to)}` : 'Due in all';
  return labelled([
    ['Due from before', billing.some(({ fees }) => fees.dueBefore) && amounts('dueBefore')],
    ['Billed', amounts('billed')],
    ['Paid', amounts('paid')],
    [hasMovedOn ? dueAtEnd : 'Due', amounts('due')],
    [`Of this, due as of ${formats.date(today)}`, hasMovedOn && amounts('dueNow')],
  ]);
};

/** `read` is what `readStatement` gives. Each currency has a ledger of its own. */
export const describeStatement = (read, options, formats) => {
  const { legalCase, clientContact, entries, period, today, localeTag } = read;
  const days = period ?? ALL_TIME;
  const words = { formats, money: (amountMinor, currency) => formatMoney(amountMinor, currency, localeTag) };
  const ledgers = sortBy(Object.entries(groupBy(entries, 'currency')), 0)
    .map(([currency, all]) => ({
      currency,
      before: all.filter(({ date }) => date < days.from),
      during: all.filter(({ date }) => date >= days.from && date <= days.to),
      fees: reckonFees(all, days, today),
    }))
    .filter(({ before, during }) => before.length || during.length);
  const sections = ledgers.map((ledger) => ({
    heading: ledgers.length > 1 && `${describeCurrency(ledger.currency).name} (${ledger.currency})`,
    rows: describeLedger(ledger, days, words),
  }));
  const about = aboutCase('Statement', legalCase, today);
  return finishPaper(
    {
      ...about,
      facts: [...about.facts, ...describeFees(ledgers, read, words)],
      to: clientContact?.email ? [clientContact.email] : [],
      summary: period ? `Period: ${describePeriod(period, formats)}` : `As of ${formats.date(today)}`,
      layout: 'ledger',
      heads: sections.length > 0 && { when: 'Date', what: 'Description', income: 'Income', expense: 'Expenditure', balance: 'Balance' },
      sections: sections.length ? sections : [{ rows: [{ form: 'remark', text: 'No entries', isAlone: true }] }],
      closing: ['End of statement', plural(sumBy(ledgers, 'during.length'), 'entry', 'entries')],
    },
    read,
    options,
    formats
  );
};
