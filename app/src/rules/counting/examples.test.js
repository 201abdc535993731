import fs from 'fs';
import path from 'path';
import Papa from 'papaparse';
import { toDay } from './days.js';
import { countDeadline, periodsOf } from './index.js';

const FILES = ['counting', 'more-counting', 'period'].map((name) => path.join(__dirname, `../../../../../shared/data/${name}-examples.csv`));

const KINDS = {
  limitation: ['us-16', 'ca-07', 'ew-07', 'ew-09', 'de-06', 'fr-n13', 'it-n24'],
  notice: ['ew-02', 'ew-05', 'ew-06', 'fr-09', 'de-n08', 'de-n18'],
  criminal: ['it-n23', 'fr-p04', 'fr-p05'],
};

/** What a row's remark says, and its columns do not. */
const REMARKS = {
  'us-n18': { served: 'summons' },
  'ca-n20': { served: 'summons' },
  'ew-n17': { served: 'own' },
  'fr-n12': { unmovedStart: '2018-10-13' },
  'de-n17': { region: 'DE-BB' },
  'in-p05': { period: 'in-award-condonable', closedDays: [{ date: '2022-06-04', lastDate: '2022-07-03' }] },
  'es-p05': { method: 'spain-urgent' },
  'es-p09': { closedDays: [{ date: '2026-05-15', kind: 'holiday' }] },
};

const periodIn = ({ jurisdiction: method, period }) => {
  const [, amount, unit] = period.match(/^(\d+) ([a-z-]+)/) ?? [];
  if (amount) return { method, period: undefined, amount, unit, direction: 'forward' };
  return { method, period: periodsOf(method).find(({ name }) => name === period.replace("'", '’')).id };
};

const daysEarly = (row) => {
  const kind = Object.keys(KINDS).find((each) => KINDS[each].includes(row.id)) ?? 'civil';
  const closedDays = row.remark.match(/^FLAG extra input.*? on ([0-9-]{10})/)?.slice(1);
  return toDay(row.expected) - toDay(countDeadline({ ...row, ...(row.period && periodIn(row)), kind, closedDays, ...REMARKS[row.id] }).date);
};

const testWithExamples = FILES.every(fs.existsSync) ? test : test.skip;

testWithExamples('no published example comes out late (needs the three files of examples beside the checkout)', () => {
  const rows = FILES.flatMap((file) => Papa.parse(fs.readFileSync(file, 'utf8'), { header: true, skipEmptyLines: true }).data);
  const counted = rows.filter(({ unit, remark }) => unit !== 'hours' && !remark.startsWith('FLAG special'));
  expect(Object.fromEntries(counted.map((row) => [row.id, daysEarly(row)]).filter(([, days]) => days !== 0))).toEqual({
    'ca-11': 1,
    'ca-n11': 4,
    'ca-n16': 3,
    'de-n08': 1,
    'de-n12': 1,
    'de-n18': 1,
    'fr-n03': 4,
    'fr-n10': 2,
    'it-02': 1,
    'it-n22': 30,
  });
});
