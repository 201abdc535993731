import { t } from '@lingui/core/macro';
import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import { getFormatFromId } from 'numfmt';
import { Refusal } from '../../refusal';
import { contentCounter, findHead, MOST_CELLS, tableOf, tooManyCells } from '../table';
import { numberWriter, unescapeText } from './cells';
import { openParts } from './parts';
import { gatherWords, readSheet } from './sheet';

// No spreadsheet writes more of these, so a workbook that has more counts as damaged.
const MOST = { links: 5000, styles: 2 ** 16, patternLength: 255 };

const requireAtMost = (most, count) => {
  if (count > most) throw new Error('More than a workbook holds');
};

/** [{ id, type, path }] of the parts that a part refers to. */
function* readLinks(readPart, path) {
  const folder = path.replace(/[^/]*$/, '');
  const links = [];
  const open = (tag, attributes) => {
    if (tag !== 'Relationship') return;
    const { Id: id, Type: type, Target: target } = attributes();
    requireAtMost(MOST.links, links.length);
    links.push({ id, type: type.split('/').pop(), path: target.startsWith('/') ? target.slice(1) : folder + target.replace(/^\.\//, '') });
  };
  yield* readPart(`${folder}_rels/${path.slice(folder.length)}.rels`, { open });
  return links;
}

function* readStrings(readPart, path, name) {
  const strings = [];
  const words = gatherWords(['t'], name);
  const close = (tag) => {
    if (tag !== 'si') words.close(tag);
    else if (strings.push(unescapeText(words.take() ?? '')) > MOST_CELLS) throw tooManyCells(name);
  };
  yield* readPart(path, { ...words, close });
  return strings;
}

/** For each style of cell, the function that writes its numbers. */
function* readWriters(readPart, path, dateSystem) {
  const patterns = new Map();
  const writers = [];
  const writerOf = memoize((id) => numberWriter(patterns.get(String(id)) ?? getFormatFromId(Number(id)), dateSystem));
  let list;
  const open = (tag, attributes) => {
    if (/(Fmts|[xX]fs)$/.test(tag)) list = tag;
    if (tag === 'numFmt' && list === 'numFmts') {
      const { numFmtId, formatCode } = attributes();
      requireAtMost(MOST.patternLength, formatCode.length);
      requireAtMost(MOST.styles, patterns.set(numFmtId, formatCode).size);
    }
    if (tag === 'xf' && list === 'cellXfs') requireAtMost(MOST.styles, writers.push(writerOf(attributes().numFmtId ?? 0)));
  };
  yield* readPart(path, { open });
  return writers;
}

function* openBook(file) {
  const readPart = openParts(file);
  const { path } = (yield* readLinks(readPart, '')).find(({ type }) => type === 'officeDocument');
  const links = yield* readLinks(readPart, path);
  const linksById = new Map(links.map((link) => [link.id, link]));
  const sheets = [];
  let dateSystem = 1900;
  const open = (tag, attributes) => {
    if (tag === 'workbookPr' && /1|true/.test(attributes().date1904)) dateSystem = 1904;
    if (tag !== 'sheet') return;
    const { name, id, state = 'visible' } = attributes();
    const link = linksById.get(id);
    requireAtMost(links.length, sheets.length);
    if (link.type === 'worksheet' && state === 'visible') sheets.push({ name, path: link.path });
  };
  yield* readPart(path, { open });
  const [strings, styles] = ['sharedStrings', 'styles'].map((wanted) => links.find(({ type }) => type === wanted)?.path);
  return {
    name: file.name,
    readPart,
    count: contentCounter(file.name),
    sheets,
    strings: strings ? yield* readStrings(readPart, strings, file.name) : [],
    writers: styles ? yield* readWriters(readPart, styles, dateSystem) : [],
  };
}

function* readTable(file, chosen) {
  const book = yield* openBook(file);
  let best;
  for (const { name, path } of book.sheets.filter((sheet) => chosen === undefined || sheet.name === chosen)) {
    const rows = yield* readSheet(book, path);
    const head = yield* findHead(rows);
    if (head && !(best?.head.named >= head.named)) best = { sheet: name, rows, head };
    if (best?.head.named > 2) break;
  }
  if (!best) throw new Refusal(chosen ? t`The sheet “${chosen}” is empty.` : t`“${{ name: file.name }}” has no sheet with anything on it.`);
  const table = tableOf(best.rows, best.head);
  // A column with no heading is a column all the same.
  const cells = Array.from(maxBy(table.rows, 'cells.length').cells, (_, column) => table.head.cells[column] ?? '');
  return { ...table, head: { ...table.head, cells }, sheet: best.sheet, sheets: book.sheets.map(({ name }) => name) };
}

/** One sheet as a table, with the names of that `sheet` and of all `sheets`. Unless one is chosen, it is the first that looks like a case list. */
export function* readWorkbook(file, { sheet }) {
  try {
    return yield* readTable(file, sheet);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(t`“${{ name: file.name }}” is damaged, or is not an Excel workbook. Open it in your spreadsheet, and save it again as .xlsx.`);
  }
}
