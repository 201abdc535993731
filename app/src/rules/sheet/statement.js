// A case's ledger. A row of 'figures' is { date, title, subtitle, flags, income, expense, balance, isTotal }, all in words.
import { plural, t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { ALL_TIME, describePeriod } from '../calendar/periods';
import { describeEntity } from '../entities';
import { isDisputed } from '../entities/ledgerEntry';
import { describePayment, describeStanding, isInvoice, paymentsOf, reckonFees, restOf } from '../money/fees';
import { describeCurrency, formatMoney, signedAmount } from '../money/money';
import { currentLanguage } from '../words/languages';
import { joinParts } from '../words/text';
import { isolate, labelled } from './direction';
import { aboutCase, finishPaper } from './model';

const flagsOfSum = (entries) => (entries.some((entry) => isDisputed(entry) || entry.conflicts?.date) ? [t`Holds a disputed amount`] : []);

const describeEntry = (entry, words) => ({
  date: words.formats.date(entry.date),
  title: isolate(describeEntity(entry.entity).title(entry)),
  subtitle: joinParts(entry.description && isolate(entry.category), ...paymentsOf(entry).map((payment) => describePayment(payment, entry, words))),
  flags: [
    restOf(entry) && describeStanding(entry, words.money),
    (isDisputed(entry) && t`Disputed amount`) || (entry.conflicts && t`Needs review`),
  ].filter(Boolean),
  [entry.type]: words.money(entry.amountMinor, entry.currency),
});

/** A client takes the last figure for what they owe, which the balance is not. */
const describeDue = (invoices, due, words) => {
  const flags = invoices.filter((invoice) => restOf(invoice) < 0).map((invoice) => describeStanding(invoice, words.money));
  return invoices.length ? [{ form: 'figures', title: t`Left to pay`, balance: due, flags, isTotal: true }] : [];
};

const describeLedger = ({ currency, before, during, fees }, { from, to }, words) => {
  const money = (amountMinor) => words.money(amountMinor, currency);
  const totalOf = (wanted) => money(sumBy(during, ({ type, amountMinor }) => (type === wanted ? amountMinor : 0)));
  let balance = sumBy(before, signedAmount);
  const figures = (row) => ({ form: 'figures', ...row, balance: money(balance) });

  const paidOnEarlier = before.flatMap(paymentsOf).filter(({ date }) => from <= date && date <= to);
  const subtitle = joinParts(...sortBy(paidOnEarlier, 'date').map((payment) => describePayment(payment, { currency }, words)));
  const brought = before.length ? [figures({ date: words.formats.date(from), title: t`Brought forward`, subtitle, flags: flagsOfSum(before) })] : [];
  const rows = during.map((entry) => {
    balance += signedAmount(entry);
    return figures(describeEntry(entry, words));
  });
  const total = { title: t`Total`, income: totalOf('income'), expense: totalOf('expense'), isTotal: true, flags: flagsOfSum([...before, ...during]) };
  return [...brought, ...rows, figures(total), ...describeDue([...before, ...during].filter(isInvoice), money(fees.dueNow), words)];
};

/** It also says what is due now, so that it never asks for what has been paid since its period, or for a bill that is dated ahead. */
const describeFees = (ledgers, { period, today }, { money, formats }) => {
  const billing = ledgers.filter(({ fees }) => Object.values(fees).some(Boolean));
  const amounts = (name) => joinParts(...billing.map(({ currency, fees }) => money(fees[name], currency)));
  const hasMovedOn = billing.some(({ fees }) => fees.due !== fees.dueNow);
  const dueAtEnd = period ? t({ message: `Due on ${{ date: formats.date(period.to) }}`, context: 'money owed' }) : t`Due in all`;
  return labelled([
    [t`Due from before`, billing.some(({ fees }) => fees.dueBefore) && amounts('dueBefore')],
    [t`Billed`, amounts('billed')],
    [t`Paid`, amounts('paid')],
    [hasMovedOn ? dueAtEnd : t({ message: 'Due', context: 'money owed' }), amounts('due')],
    [t`Of this, due as of ${{ date: formats.date(today) }}`, hasMovedOn && amounts('dueNow')],
  ]);
};

// ISO 4217 names currencies in English only.
const nameCurrency = (code) => (currentLanguage() === 'en' ? `${describeCurrency(code).name} (${code})` : code);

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
    heading: ledgers.length > 1 && nameCurrency(ledger.currency),
    rows: describeLedger(ledger, days, words),
  }));
  const count = sumBy(ledgers, 'during.length');
  const about = aboutCase(t({ message: 'Statement', comment: 'A case’s statement of account' }), legalCase, today);
  return finishPaper(
    {
      ...about,
      facts: [...about.facts, ...describeFees(ledgers, read, words)],
      to: clientContact?.email ? [clientContact.email] : [],
      summary: period
        ? t({ message: `Period: ${{ days: describePeriod(period, formats) }}`, context: 'range of dates' })
        : t`As of ${{ date: formats.date(today) }}`,
      layout: 'ledger',
      heads: sections.length > 0 && {
        when: t`Date`,
        what: t`Description`,
        income: t({ message: 'Income', context: 'of many entries' }),
        expense: t`Expenditure`,
        balance: t`Balance`,
      },
      sections: sections.length ? sections : [{ rows: [{ form: 'remark', text: t`No entries`, isAlone: true }] }],
      closing: [t`End of statement`, plural(count, { one: '# entry', other: '# entries' })],
    },
    read,
    options,
    formats
  );
};
