// A paper as the page that is previewed and printed. It is a table of one column, because only a table's head repeats on each page.
import { t } from '@lingui/core/macro';
import sumBy from 'lodash/sumBy';
import { markup, trusted } from '../words/html';
import { ROW_WRITERS, writeFact } from './pageRows';
import { pageStyle } from './pageStyle';

const CHARACTERS_A_LINE = 95;
const NOTE_LINES_A_PAGE = 48;

// Asking to keep together what no page can hold would only leave a blank page before it.
const fitsOnAPage = ({ notes = [], text = '' }) =>
  sumBy(
    [text, ...notes.map((note) => note.text)].flatMap((prose) => prose.split('\n')),
    (line) => Math.ceil(line.length / CHARACTERS_A_LINE) || 1
  ) <= NOTE_LINES_A_PAGE;

const writeLetterhead = ({ heading, under, reach, logo }) =>
  Boolean(heading || under || reach.length || logo) &&
  markup`<header>
    ${logo && markup`<img src="${logo}" alt="${t`Logo`}">`}
    <div class="who"><b>${heading}</b><p>${under}</p></div>
    <div class="reach">${reach.map((line) => markup`<p>${line}</p>`)}</div>
  </header>`;

// A heading shares its first row's place in the table, so that no page ends on it. The ending shares the last, so that it has no page to itself.
const writeRows = (paper) => {
  const rows = paper.sections.flatMap((section) =>
    section.rows.map((row, index) => ({ row, heading: !index && section.heading, isLast: index === section.rows.length - 1 }))
  );
  return rows.map(
    ({ row, heading, isLast }, index) => markup`<tr class="${fitsOnAPage(row) && 'whole'} ${isLast && 'last'}"><td><div class="row">
      ${heading ? markup`<h2>${heading}</h2>` : row.day && markup`<p class="again">${row.day}</p>`}${ROW_WRITERS[row.form](row, paper)}
    </div>${index === rows.length - 1 && markup`<footer>${paper.closing}</footer>`}</td></tr>`
  );
};

const writeHeads = (heads) =>
  markup`<div class="columns heads label">${Object.entries(heads).map(([column, head]) => markup`<p class="${column}">${head}</p>`)}</div>`;

const writeTop = ({ title, heading, summary, facts, warnings, heads }) => markup`
  <div class="top"><p class="label">${title}</p><h1>${heading}</h1><p class="summary">${summary}</p></div>
  ${facts.length && markup`<div class="parties">${facts.map(writeFact)}</div>`}
  ${warnings.map((warning) => markup`<p class="warning">${warning}</p>`)}
  ${heads && writeHeads(heads)}`;

/** What `printHtml` and `sharePdf` take, for a paper as model.js describes it. */
export const writePage = (paper) => ({
  name: paper.name,
  paper: paper.size,
  html: markup`<!doctype html>
<html lang="${paper.language}" class="${paper.layout}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
  <title>${paper.name}</title>
  <style>${trusted(pageStyle(paper.size))}</style>
</head>
<body>
  ${writeLetterhead(paper.letterhead)}
  <table role="presentation">
    <thead><tr><td>${writeTop(paper)}</td></tr></thead>
    <tbody>${writeRows(paper)}</tbody>
  </table>
</body>
</html>`.source,
});
