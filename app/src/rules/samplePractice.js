import { addDays, weekdayOf } from './calendar/dates';
import { openCourt } from './counting/court.js';
import { workOut } from './deadlines/courts';
import { successorIdOf } from './hearings/links';
import { sampleId as idOf, TENANTS } from './sample';

const CASES = {
  harlow: {
    title: 'Harlow v. Brightwater Homes',
    number: 'CV-1042',
    court: 'County Court',
    judge: 'Judge Okafor',
    client: 'Miriam Harlow',
    opposingParty: 'Brightwater Homes',
    ourSide: 'Claimant',
  },
  quill: {
    title: 'Quill & Sons v. Northgate Freight',
    number: 'COM-317',
    court: 'Commercial Court',
    judge: 'Judge Lindqvist',
    client: 'Quill & Sons',
    opposingParty: 'Northgate Freight',
  },
  duval: { title: 'Estate of Henri Duval', number: 'PR-88', court: 'Probate Court', client: 'Élise Duval' },
};

const CONTACTS = {
  miriam: { name: 'Miriam Harlow', role: 'Client', phone: '+1 202 555 0142', email: 'miriam@example.com', of: 'harlow' },
  tomas: { name: 'Tomas Reyes', role: 'Surveyor', phone: '+1 202 555 0177', email: 'tomas@example.com', of: 'harlow' },
  elise: { name: 'Élise Duval', role: 'Executor', email: 'elise@example.com', of: 'duval' },
};

const PURPOSES = ['Possession', 'Rent arrears', 'Stay of eviction'];

/** A landlord's claims, all called on `date`: enough of them to make a court list. */
const possessionList = (date) =>
  TENANTS.flatMap((tenant, index) => [
    [
      'case',
      {
        title: `Wren Housing v. ${tenant}`,
        number: `PC-${2210 + 7 * index}`,
        court: 'County Court',
        client: 'Wren Housing',
        opposingParty: tenant,
        ourSide: 'Claimant',
      },
      { id: idOf(tenant) },
    ],
    [
      'hearing',
      { date, time: index < 4 ? '10:00' : '11:30', room: 'Room 2', purpose: PURPOSES[index % 3], listNumber: `${3 + 2 * index}` },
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
    ...Object.entries(CASES).map(([name, values]) => ['case', values, { id: idOf(name) }]),
    ...Object.entries(CONTACTS).map(([name, { of, ...values }]) => ['contact', { ...values, caseIds: [idOf(of)] }, { id: idOf(name) }]),
    within(
      'harlow',
      'hearing',
      { date: on(-21), time: '10:00', room: 'Room 4', purpose: 'Directions', state: 'postponed', postponeReason: 'Judge ill' },
      'postponed'
    ),
    [
      'hearing',
      { date: today, time: '09:30', room: 'Room 4', purpose: 'Directions', previousId: postponed },
      { id: directions, parentId: idOf('harlow') },
    ],
    ['note', { parentType: 'hearing', text: 'Ask for a joint inspection of the roof.' }, { parentId: directions }],
    within('harlow', 'meeting', {
      subject: 'Site report',
      date: today,
      time: '15:00',
      durationMin: 45,
      place: 'Chambers',
      attendeeIds: [idOf('miriam'), idOf('tomas')],
    }),
    within('harlow', 'ledgerEntry', { date: on(-30), type: 'income', amountMinor: 150000, currency, category: 'Fees', description: 'Retainer' }),
    within('harlow', 'ledgerEntry', {
      date: on(-28),
      type: 'expense',
      amountMinor: 20000,
      currency,
      category: 'Court fees',
      description: 'Filing fee',
    }),
    within('quill', 'hearing', {
      date: on(-42),
      time: '11:00',
      room: 'Room 12',
      purpose: 'Case management',
      state: 'held',
      outcome: 'Trial date fixed',
    }),
    within('quill', 'hearing', { date: today, time: '11:30', room: 'Room 12', purpose: 'Disclosure application' }),
    within('quill', 'hearing', { date: on(toMonday + 21), time: '10:00', room: 'Room 12', purpose: 'Trial', lastDate: on(toMonday + 24) }, 'trial'),
    within('quill', 'deadline', {
      description: 'Serve witness statements',
      ...counted({ from: 'hearing', fromId: trial, amount: 2, unit: 'weeks', direction: 'backward' }, on(toMonday + 21)),
    }),
    ...[0, 1, 2, 3, 4, 5].map((seriesWeek) => {
      const call = { subject: 'Trial team call', date: addDays(workday(3), 7 * seriesWeek), time: '08:30', durationMin: 30 };
      return within('quill', 'meeting', { ...call, repeat: 'weekly', seriesId: idOf('call'), seriesWeek }, seriesWeek === 0 ? 'call' : undefined);
    }),
    within('duval', 'deadline', { date: on(-1), description: 'File the inventory' }),
    within('duval', 'meeting', {
      subject: 'Sign the accounts',
      date: workday(2),
      time: '14:00',
      durationMin: 60,
      place: 'Chambers',
      attendeeIds: [idOf('elise')],
    }),
    within('harlow', 'deadline', { date: on(toMonday + 52), description: 'Limitation: claim against the architect', critical: true }),
    within('harlow', 'todo', { description: 'Chase the insurer for the policy' }),
    ['personalEntry', { title: 'Dentist', date: workday(1), time: '08:15', durationMin: 45 }, { id: idOf('dentist') }],
    ['personalEntry', { title: 'Leave', date: on(toMonday + 8), lastDate: on(toMonday + 10), away: true }, { id: idOf('leave') }],
    ...possessionList(workday(2)),
    within('duval', 'note', { parentType: 'case', text: 'The valuation of the cottage is still to come.' }),
  ];
};
