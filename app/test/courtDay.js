// Made-up days for the tests of the daily sheet. Each function fills a draft.
import { HEADER_ID } from '../src/rules/entities/header';

export const DAY = '2031-03-18';

export const HEADER = {
  name: 'Imogen Hale',
  title: 'Barrister',
  practiceName: 'Lantern Court Chambers',
  practiceAddress: '4 Lantern Court\nLondon WC2A 3XX',
  phone: '020 7946 0114',
  email: 'clerks@lantern.example',
};

/** Opens a case, and gives `add(entity, values, ...notes)` for its items, which are on DAY unless dated. */
export const openCase = async (draft, values) => {
  const caseId = await draft.create('case', values);
  const add = async (entity, item, ...notes) => {
    const id = await draft.create(entity, { date: DAY, ...item }, { parentId: caseId });
    for (const note of notes) await draft.create('note', { parentType: entity, ...(note.text ? note : { text: note }) }, { parentId: id });
    return id;
  };
  return Object.assign(add, { caseId });
};

/** The header, and a hearing, a meeting and a deadline with their notes. Tomorrow has one more hearing. */
export const threeItems = async (draft) => {
  await draft.create('header', HEADER, { id: HEADER_ID });
  const add = await openCase(draft, {
    title: 'Smith v. Roe',
    number: 'CV-31-0114',
    court: 'Central County Court',
    judge: 'HHJ Okafor',
    client: 'Zoë Smith',
    opposingParty: 'Daniel Roe',
  });
  const previousId = await add('hearing', { date: '2031-02-04', time: '10:00', state: 'postponed', postponeReason: 'Judge ill' });
  const expert = await draft.create('contact', { name: 'Dr Ada Whitlock', phone: '07700 900461', caseIds: [add.caseId] });
  await add('hearing', { date: '2031-03-19', time: '09:00', purpose: 'Tomorrow’s mention' });
  return {
    caseId: add.caseId,
    meeting: await add('meeting', {
      subject: 'Conference with the expert',
      time: '16:30',
      durationMin: 60,
      place: 'Chambers',
      attendeeIds: [expert],
    }),
    hearing: await add(
      'hearing',
      { time: '09:30', durationMin: 90, room: '4', purpose: 'Directions', previousId },
      'Ask for 28 days for expert evidence. Bring the original lease.',
      { text: 'Client will settle at 40,000', offSheet: true }
    ),
    deadline: await add('deadline', { description: 'File the witness statements' }),
  };
};

/** Those three, and one of each thing that a sheet marks. */
export const fullDay = async (draft) => {
  const ids = await threeItems(draft);
  const harbour = await openCase(draft, {
    title: 'Harbour Freight Ltd v. Müller & Söhne GmbH',
    number: 'CL-2030-000482',
    court: 'Commercial Court',
    judge: 'Mrs Justice Adair',
    client: 'Harbour Freight Ltd',
    opposingParty: 'Müller & Söhne GmbH',
  });
  await harbour('hearing', { date: '2031-01-21', state: 'held', outcome: 'Disclosure ordered by 28 February' });
  await harbour('hearing', { time: '10:30', room: '19', purpose: 'Security for costs' });
  await harbour('deadline', { time: '16:00', description: 'Serve the costs schedule', done: true });
  const estate = await openCase(draft, { title: 'In re the Estate of Élodie Marchand', number: 'PT-2030-0077', court: 'Central County Court' });
  const previousId = await estate('hearing', { time: '14:00', purpose: 'Trial', postponeReason: 'Witness abroad' });
  await estate('hearing', { date: '2031-04-10', time: '10:00', purpose: 'Trial', previousId });
  return ids;
};

/** `count` hearings numbered N-1000 onwards. */
export const longList = async (draft, count, notesOf = () => []) => {
  for (let index = 0; index < count; index++) {
    const [client, opposingParty] = [`Claimant ${index} Holdings Ltd`, `Respondent ${index}`];
    const add = await openCase(draft, {
      title: `${client} v. ${opposingParty}`,
      number: `N-${1000 + index}`,
      court: `Court ${index % 7}`,
      client,
      opposingParty,
    });
    const time = `${10 + Math.floor(index / 60)}:${String(index % 60).padStart(2, '0')}`;
    await add('hearing', { date: '2031-01-10', state: 'held', outcome: 'Adjourned' });
    await add('hearing', { time, purpose: 'Mention' }, ...notesOf(index));
  }
};

/** The full day, with a past, a week and a ledger for Smith v. Roe, and its client as a contact. */
export const fullCase = async (draft) => {
  const ids = await fullDay(draft);
  const add = (entity, values) => draft.create(entity, values, { parentId: ids.caseId });
  await draft.create('contact', { name: 'Zoë Smith', role: 'Client', email: 'zoe@example.com', phone: '07700 900123', caseIds: [ids.caseId] });
  await add('hearing', {
    date: '2030-11-12',
    time: '10:00',
    purpose: 'First hearing',
    room: '2',
    state: 'held',
    outcome: 'Defence to be filed in 28 days',
  });
  await add('hearing', { date: '2030-12-17', purpose: 'Application to strike out', state: 'cancelled', cancelReason: 'Withdrawn by consent' });
  await add('hearing', { date: '2031-03-20', lastDate: '2031-03-25', time: '10:00', purpose: 'Trial', room: '4', listNumber: '3' });
  await add('meeting', { date: '2030-10-02', time: '15:00', durationMin: 60, subject: 'First interview', place: 'Chambers', state: 'held' });
  await add('deadline', { date: '2031-03-12', description: 'Pay the hearing fee' });
  await add('deadline', { date: '2031-03-28', description: 'Serve the expert’s report', critical: true });
  await add('note', { parentType: 'case', text: 'The lease was assigned in 2027.' });
  await add('note', { parentType: 'case', text: 'Client is slow to pay', offSheet: true });
  await draft.create('closedDay', { date: '2031-03-17', name: 'St Patrick’s Day', kind: 'holiday' });
  await draft.create('personalEntry', { date: '2031-03-19', time: '13:00', durationMin: 45, title: 'Dentist' });
  await draft.create('personalEntry', { date: '2031-03-22', lastDate: '2031-03-23', title: 'Bar conference', away: true, shared: true });
  for (const [date, type, amountMinor, category, description] of [
    ['2030-10-02', 'income', 150000, 'Fee', 'Advice on merits'],
    ['2030-10-20', 'expense', 45500, 'Court fee', 'Issue of the claim'],
    ['2031-01-15', 'income', 240000, 'Fee', 'Drafting the reply, and the witness statements of Ms Smith and Mr Adeyemi'],
    ['2031-02-04', 'expense', 3840, 'Travel'],
  ]) {
    await add('ledgerEntry', { date, type, amountMinor, currency: 'GBP', category, description });
  }
  return ids;
};
