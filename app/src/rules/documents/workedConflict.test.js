import { readFileSync } from 'fs';
import { editDocument, hasSeen, mergeDocuments, newDocument } from './document';
import { documentToText } from './documentText';
import { toRecord } from './record';

const MADE = 1931590800000;

const page = (name) => readFileSync(`${__dirname}/../../../../docs/${name}.md`, 'utf8');
const shown = (document) => toRecord({ id: 'bundle', entity: 'deadline', document });
const dueOn = (day) => ({ dueDate: [`2031-04-${day}`, null] });

const edit = (document, [by, seq, minutes], values) =>
  editDocument(document, { by, seq, at: MADE + minutes * 60000 }, { ...values, deleted: false }, (earlier) => hasSeen(document.seen, earlier));

test('the conflict that docs/sync.md works through ends as it says, and is stored as docs/formats.md shows', () => {
  const made = edit(newDocument('5d1e…', MADE), ['phone/a1', 1, 0], { description: 'File the bundle', ...dueOn('01') });
  const onPhone = edit(made, ['phone/a1', 2, 60], dueOn('03'));
  const onTablet = edit(made, ['tablet/c7', 1, 65], { description: 'File the trial bundle', ...dueOn('08') });

  const merged = mergeDocuments(onPhone, onTablet);
  expect(shown(merged)).toMatchObject({ description: 'File the trial bundle', date: '2031-04-08' });
  expect(Object.keys(shown(merged).conflicts)).toEqual(['dueDate']);
  expect(page('formats').replace(/\s/g, '')).toContain(documentToText(merged).replace(/\s/g, ''));

  const settled = shown(mergeDocuments(edit(merged, ['phone/a1', 3, 90], dueOn('03')), merged));
  expect([settled.date, settled.conflicts, settled.seen]).toEqual(['2031-04-03', undefined, { 'phone/a1': 3, 'tablet/c7': 1 }]);
});
