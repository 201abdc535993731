import memoize from 'lodash/memoize';
import { getFormatFromId } from 'numfmt';
import { Refusal } from '../../refusal';
import { findHead, tableOf } from '../table';
import { numberWriter, unescapeText } from './cells';
import { openParts } from './parts';
import { gatherWords, readSheet } from './sheet';

/** [{ id, type, path }] of the parts that a part refers to. */
function* readLinks(readPart, path) {
  const folder = path.replace(/[^/]*$/, '');
  const links = [];
  const open = (tag, attributes) => {
    if (tag !== 'Relationship') return;
    const { Id: id, Type: type, Target: target } = attributes();
    links.push({ id, type: type.split('/').pop(), path: target.startsWith('/') ? target.slice(1) : folder + target.replace(/^\.\//, '') });
  };
  yield* readPart(`${folder}_rels/${path.slice(folder.length)}.rels`, { open });
  return links;
}

function* readStrings(readPart, path) {
  const strings = [];
  const words = gatherWords('t');
  yield* readPart(path, { ...words, close: (tag) => (tag === 'si' ? strings.push(unescapeText(words.take() ?? '')) : words.close(tag)) });
  return strings;
}

/** For each style of cell, the function that writes its numbers. */
function* readWriters(readPart, path, dateSystem) {
  const patterns = {};
  const writers = [];
  const writerOf = memoize((id) => numberWriter(patterns[id] ?? getFormatFromId(Number(id)), dateSystem));
  let list;
  const open = (tag, attributes) => {
    if (/(Fmts|[xX]fs)$/.test(tag)) list = tag;
    if (tag === 'numFmt' && list === 'numFmts') patterns[attributes().numFmtId] = attributes().formatCode;
    if (tag === 'xf' && list === 'cellXfs') writers.push(writerOf(attributes().numFmtId ?? 0));
  };
  yield* readPart(path, { open });
  return writers;
}

function* openBook(file) {
  const readPart = openParts(file);
  const { path } = (yield* readLinks(readPart, '')).find(({ type }) => type === 'officeDocument');
  const links = yield* readLinks(readPart, path);
  const sheets = [];
  let dateSystem = 1900;
  const open = (tag, attributes) => {
    if (tag === 'workbookPr' && /1|true/.test(attributes().date1904)) dateSystem = 1904;
    if (tag !== 'sheet') return;
    const { name, id, state = 'visible' } = attributes();
    const link = links.find((each) => each.id === id);
    if (link.type === 'worksheet' && state === 'visible') sheets.push({ name, path: link.path });
  };
  yield* readPart(path, { open });
  const [strings, styles] = ['sharedStrings', 'styles'].map((wanted) => links.find(({ type }) => type === wanted)?.path);
  return {
    name: file.name,
    readPart,
    sheets,
    strings: strings ? yield* readStrings(readPart, strings) : [],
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
  if (!best) throw new Refusal(chosen ? `The sheet “${chosen}” is empty.` : `“${file.name}” has no sheet with anything on it.`);
  return { ...tableOf(best.rows, best.head), sheet: best.sheet, sheets: book.sheets.map(({ name }) => name) };
}

/** One sheet as a table, with the names of that `sheet` and of all `sheets`. Unless one is chosen, it is the first that looks like a case list. */
export function* readWorkbook(file, { sheet }) {
  try {
    return yield* readTable(file, sheet);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(`“${file.name}” is damaged, or is not an Excel workbook. Open it in your spreadsheet, and save it again as .xlsx.`);
  }
}
