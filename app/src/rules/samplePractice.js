import { t } from '@lingui/core/macro';
import { addDays, weekdayOf } from './calendar/dates';
import { openCourt } from './counting/court.js';
import { workOut } from './deadlines/courts';
import { successorIdOf } from './hearings/links';
import { sampleId as idOf, TENANTS } from './sample';

const cases = () => ({
  harlow: {
    title: t`Harlow v. Brightwater Homes`,
    number: 'CV-1042',
    court: t`County Court`,
    judge: t`Judge Okafor`,
    client: t`Miriam Harlow`,
    opposingParty: t`Brightwater Homes`,
    ourSide: t`Claimant`,
  },
  quill: {
    title: t`Quill & Sons v. Northgate Freight`,
    number: 'COM-317',
    court: t`Commercial Court`,
    judge: t`Judge Lindqvist`,
    client: t`Quill & Sons`,
    opposingParty: t`Northgate Freight`,
  },
  duval: { title: t`Estate of Henri Duval`, number: 'PR-88', court: t`Probate Court`, client: t`Élise Duval` },
});

const contacts = () => ({
  miriam: { name: t`Miriam Harlow`, role: t`Client`, phone: '+1 202 555 0142', email: 'miriam@example.com', of: 'harlow' },
  tomas: { name: t`Tomas Reyes`, role: t`Surveyor`, phone: '+1 202 555 0177', email: 'tomas@example.com', of: 'harlow' },
  elise: { name: t`Élise Duval`, role: t`Executor`, email: 'elise@example.com', of: 'duval' },
});

const purposes = () => [t({ message: 'Possession', comment: 'A landlord’s claim to get a home back' }), t`Rent arrears`, t`Stay of eviction`];

/** A landlord's claims, all called on `date`: enough of them to make a court list. */
const possessionList = (date) =>
  TENANTS.flatMap((tenant, index) => [
    [
      'case',
      {
        title: t`Wren Housing v. ${tenant}`,
        number: `PC-${2210 + 7 * index}`,
        court: t`County Court`,
        client: t`Wren Housing`,
        opposingParty: tenant,
        ourSide: t`Claimant`,
      },
      { id: idOf(tenant) },
    ],
    [
      'hearing',
      { date, time: index < 4 ? '10:00' : '11:30', room: t`Room 2`, purpose: purposes()[index % 3], listNumber: `${3 + 2 * index}` },
      { parentId: idOf(tenant) },
    ],
  ]);

/** A deadline's values for a `count` that runs from the date `start`. */
const counted = (count, start) => {
  const working = workOut(count, start, openCourt({ method: 'plain' }));
  return { date: working.date, count, working };
};

/** A made-up practice around `today`, as [entity, values, { id, parentId }], parents first. */
export const samplePractice = (today, currency) => {
  const on = (days) => addDays(today, days);
  const toMonday = 8 - (weekdayOf(today) || 7);
  const workday = (count) => [1, 2, 3, 4, 5].map(on).filter((date) => weekdayOf(date) % 6)[count - 1];
  const within = (parent, entity, values, name) => [entity, values, { parentId: idOf(parent), id: name && idOf(name) }];
  const [postponed, trial] = [idOf('postponed'), idOf('trial')];
  const directions = successorIdOf(postponed);
  return [
    ...Object.entries(cases()).map(([name, values]) => ['case', values, { id: idOf(name) }]),
    ...Object.entries(contacts()).map(([name, { of, ...values }]) => ['contact', { ...values, caseIds: [idOf(of)] }, { id: idOf(name) }]),
    within(
      'harlow',
      'hearing',
      {
        date: on(-21),
        time: '10:00',
        room: t`Room 4`,
        purpose: t({ message: 'Directions', context: 'purpose of a hearing' }),
        state: 'postponed',
        postponeReason: t`Judge ill`,
      },
      'postponed'
    ),
    [
      'hearing',
      { date: today, time: '09:30', room: t`Room 4`, purpose: t({ message: 'Directions', context: 'purpose of a hearing' }), previousId: postponed },
      { id: directions, parentId: idOf('harlow') },
    ],
    ['note', { parentType: 'hearing', text: t`Ask for a joint inspection of the roof.` }, { parentId: directions }],
    within('harlow', 'meeting', {
      subject: t`Site report`,
      date: today,
      time: '15:00',
      durationMin: 45,
      place: t({ message: 'Chambers', comment: 'The lawyer’s own office' }),
      attendeeIds: [idOf('miriam'), idOf('tomas')],
    }),
    within('harlow', 'ledgerEntry', { date: on(-30), type: 'income', amountMinor: 150000, currency, category: t`Fees`, description: t`Retainer` }),
    within('harlow', 'ledgerEntry', {
      date: on(-28),
      type: 'expense',
      amountMinor: 20000,
      currency,
      category: t`Court fees`,
      description: t`Filing fee`,
    }),
    within('quill', 'hearing', {
      date: on(-42),
      time: '11:00',
      room: t`Room 12`,
      purpose: t`Case management`,
      state: 'held',
      outcome: t`Trial date fixed`,
    }),
    within('quill', 'hearing', { date: today, time: '11:30', room: t`Room 12`, purpose: t`Disclosure application` }),
    within('quill', 'hearing', { date: on(toMonday + 21), time: '10:00', room: t`Room 12`, purpose: t`Trial`, lastDate: on(toMonday + 24) }, 'trial'),
    within('quill', 'deadline', {
      description: t`Serve witness statements`,
      ...counted({ from: 'hearing', fromId: trial, amount: 2, unit: 'weeks', direction: 'backward' }, on(toMonday + 21)),
    }),
    ...[0, 1, 2, 3, 4, 5].map((seriesWeek) => {
      const call = { subject: t`Trial team call`, date: addDays(workday(3), 7 * seriesWeek), time: '08:30', durationMin: 30 };
      return within('quill', 'meeting', { ...call, repeat: 'weekly', seriesId: idOf('call'), seriesWeek }, seriesWeek === 0 ? 'call' : undefined);
    }),
    within('duval', 'deadline', { date: on(-1), description: t`File the inventory` }),
    within('duval', 'meeting', {
      subject: t`Sign the accounts`,
      date: workday(2),
      time: '14:00',
      durationMin: 60,
      place: t({ message: 'Chambers', comment: 'The lawyer’s own office' }),
      attendeeIds: [idOf('elise')],
    }),
    within('harlow', 'deadline', { date: on(toMonday + 52), description: t`Limitation: claim against the architect`, critical: true }),
    within('harlow', 'todo', { description: t`Chase the insurer for the policy` }),
    ['personalEntry', { title: t`Dentist`, date: workday(1), time: '08:15', durationMin: 45 }, { id: idOf('dentist') }],
    [
      'personalEntry',
      { title: t({ message: 'Leave', context: 'time off work' }), date: on(toMonday + 8), lastDate: on(toMonday + 10), away: true },
      { id: idOf('leave') },
    ],
    ...possessionList(workday(2)),
    within('duval', 'note', { parentType: 'case', text: t`The valuation of the cottage is still to come.` }),
  ];
};
