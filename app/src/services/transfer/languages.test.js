// With the compiled catalogues, so that a translation that breaks an import or an export fails here.
import { i18n } from '@lingui/core';
import { strFromU8, unzipSync } from 'fflate';
import map from 'lodash/map';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { listOf, openImporter } from '../../../test/importing';
import { edit, fillPlanner } from '../../../test/planner';
import { calendarOf, fileOf } from '../../../test/transfer';
import { ENTITIES } from '../../rules/entities';
import { columnsOf } from '../../rules/export/columns';
import { TABLE_NAMES } from '../../rules/export/words';
import { CASE_TEXTS } from '../../rules/import/columns';
import { LANGUAGES, loadLanguage } from '../../rules/words/languages';
import { previewImport } from './caseImport';
import { exportEverything } from './exportEverything';

const ALL = Object.keys(LANGUAGES);
const NOTHING_NEW = { records: [], changes: [], edits: [], problems: [] };
const COMPARED = [
  'entity',
  'title',
  'number',
  ...CASE_TEXTS,
  'status',
  'countingMethod',
  'countingRegion',
  'date',
  'time',
  'state',
  'purpose',
  'description',
];

beforeAll(() => Promise.all(ALL.map(loadLanguage)));
afterEach(() => i18n.activate('en'));

const exportIn = async (language, { store }) => {
  i18n.activate(language);
  const pieces = [];
  await exportEverything(store, (piece) => pieces.push(piece));
  return unzipSync(Buffer.concat(pieces));
};

const openFilled = async () => {
  const planner = await openImporter();
  const { caseId } = await fillPlanner(planner.store);
  await edit(planner.store, caseId, { reference: 'F-1', ourSide: 'Claimant', stage: 'Trial', countingMethod: 'germany', countingRegion: 'BY' });
  const closed = await planner.add('case', { title: 'Re Ash', judge: 'Oak' });
  await planner.add('hearing', { date: '2031-10-01' }, closed);
  await edit(planner.store, closed, { status: 'archived' });
  return planner;
};

const recordsOf = async ({ all }, entities) => (await Promise.all(entities.map(all))).flat();

const contentOf = async (planner) =>
  sortBy(await recordsOf(planner, ['case', 'hearing', 'meeting', 'deadline']), 'date', 'title').map((record) => pick(record, COMPARED));

describe.each(ALL)('in %s', (language) => {
  const other = ALL[(ALL.indexOf(language) + 1) % ALL.length];

  test('the export has the files of the English one, and the very same CSV files', async () => {
    const planner = await openFilled();
    const [english, own] = [await exportIn('en', planner), await exportIn(language, planner)];
    const tablesOf = (files) =>
      mapValues(
        pickBy(files, (_, path) => path.startsWith('csv/')),
        (bytes) => strFromU8(bytes)
      );
    expect(Object.keys(own)).toEqual(Object.keys(english));
    expect(tablesOf(own)).toEqual(tablesOf(english));
    expect(tablesOf(own)['csv/cases.csv']).toContain('Title,Case number,Court');
    expect(strFromU8(unzipSync(own['planner.xlsx'])['xl/workbook.xml'])).toContain(`name="${TABLE_NAMES.case()}"`);
  });

  test('each sheet has a name of its own that Excel allows, and each column a heading in words', () => {
    i18n.activate(language);
    const sheets = Object.values(TABLE_NAMES).map((name) => name().toLowerCase());
    expect(uniq(sheets).filter((name) => /^[^:\\/?*[\]]{1,31}$/.test(name))).toEqual(sheets);
    expect([...ENTITIES.keys()].flatMap((entity) => columnsOf(entity)).filter(({ name, heading }) => heading === name)).toEqual([]);
    const headings = map(columnsOf('case'), 'heading');
    expect(uniq(headings)).toEqual(headings);
  });

  test(`the workbook and the diary import in ${other}`, async () => {
    const [source, copy] = [await openFilled(), await openImporter()];
    const files = await exportIn(language, source);
    i18n.activate(other);
    for (const file of ['planner.xlsx', 'diary.ics'].map((name) => fileOf(name, files[name]))) {
      await copy.run(file);
      for (const { plan } of [source, copy]) expect(await plan(file)).toMatchObject(NOTHING_NEW);
    }
    expect(await contentOf(copy)).toEqual(await contentOf(source));
    expect(await copy.all('note')).toEqual([]);
  });

  // The planner adds words of its own to each row and event. A file is read once, so each reading gets a new one.
  const list = (more = '') =>
    listOf(
      'Title,Case number,Client,Phone,Opposing counsel,Hearing date,Status,,,Notes',
      'CIVIL MATTERS',
      ...Array.from(
        { length: 10 },
        (_, at) => `Ash v. ${'Roe '.repeat(60)},24-${at},Ann Ash,555 0100,Bo Birch,TBC,${at ? 'Settled' : ''},2031-01-05,Paid,${more}`
      )
    );
  const choices = { fields: ['title', 'number', 'client', 'clientPhone', 'counsel', 'date', 'status', 'deadline', undefined, 'note'] };
  const calendar = () =>
    calendarOf(
      ['UID:1', 'SUMMARY:Deadline: Elm v. Fir', 'DTSTART:20310401'],
      ['UID:2', 'SUMMARY:Crete', 'DESCRIPTION:Ferry', 'DTSTART:20310801T093000', 'DTEND:20310805T120000']
    );

  test(`what was imported is known again in ${other}`, async () => {
    const { add, run, plan, all, store } = await openImporter();
    await add('case', { title: 'Elm v. Fir' });
    i18n.activate(language);
    expect(await run(list(), choices)).toEqual({ case: 10, deadline: 10, note: 10, contact: 2 });
    expect(await run(calendar())).toEqual({ deadline: 1, personalEntry: 1 });
    await edit(store, (await all('note'))[0].id, { text: 'Rewritten' });

    i18n.activate(other);
    expect(await plan(list(), choices)).toMatchObject(NOTHING_NEW);
    expect(await plan(calendar())).toMatchObject(NOTHING_NEW);
    expect((await plan(list('Urgent'), choices)).changes.at(-1).addition.values.text).toBe('Urgent');
    const { records, edits } = await plan(listOf('Title,Client,Opposing counsel', 'Re Yew,Ann Ash,Bo Birch'));
    expect([map(records, 'entity'), map(edits, 'record.name')]).toEqual([['case'], ['Ann Ash', 'Bo Birch']]);
  });

  test(`the same import on a device in ${other} makes the same records`, async () => {
    const idsIn = async (spoken) => {
      const planner = await openImporter();
      i18n.activate(spoken);
      await planner.run(list(), choices);
      return map(await recordsOf(planner, ['case', 'deadline', 'note', 'contact']), 'id');
    };
    expect(await idsIn(language)).toEqual(await idsIn(other));
  });

  test.each([
    [
      'Az.;Rubrum;wegen;Mandant;Gegner;Gegneranwalt;Gericht;Gerichts-Az.;Termine;Terminsart;Frist;Vorfrist;WV',
      'reference title description client opposingParty counsel court number date purpose deadline deadline deadline',
    ],
    [
      'Unser Zeichen;Az.;Akte;Termin;Uhrzeit;Verjährung;Mandant;Anschrift;PLZ',
      'reference number title date time limitation client clientAddress clientAddress',
    ],
    [
      'Dossier;Réf.;Client;Adversaire;Juridiction;Chambre;N° RG;Prochaine audience;Échéance;Observations',
      'title reference client opposingParty court - number date deadline note',
    ],
    [
      'Pratica;N. pratica;Assistito;Cellulare;Controparte;Autorità;Foro;Giudice;N. RG;Oggetto;Prossima udienza;Incombente;Scadenza;Termine',
      'title reference client clientPhone opposingParty court - judge number description date purpose deadline deadline',
    ],
    [
      'Expediente;N/Ref.;Cliente;Contrario;Letrado contrario;Juzgado;Procedimiento;Autos;NIG;Señalamiento;Vencimiento',
      'title reference client opposingParty counsel court description number - date deadline',
    ],
    ['Asunto;Expediente;N.º de autos;Señalamiento anterior;Próximo señalamiento;Prescripción', 'title reference number previousDate date limitation'],
  ])('%s is understood', async (headings, expected) => {
    i18n.activate(language);
    const { fields } = await previewImport((await openImporter()).store, listOf(headings));
    expect(fields.map((field) => field ?? '-').join(' ')).toBe(expected);
  });
});

test.each(['14.05.2031, 9:30 Uhr', 'le 14 mai 2031 à 9 h 30', '14 maggio 2031, ore 9:30', '14 de mayo de 2031, a las 9:30 horas'])(
  '“%s” is a date and time',
  async (written) => {
    const { records } = await (await openImporter()).plan(listOf('Title;Hearing date', `Re Ash;${written}`));
    expect(records[0].children).toMatchObject([{ values: { date: '2031-05-14', time: '09:30' } }]);
  }
);
