// The sheet as the page that is previewed and printed. It is a table of one column, because only a table's head repeats on each page.
import sumBy from 'lodash/sumBy';
import { markup, trusted } from '../words/html';
import { joinParts } from '../words/text';
import { pageStyle } from './pageStyle';

const CHARACTERS_A_LINE = 95;
const NOTE_LINES_A_PAGE = 48;

// Asking to keep together what no page can hold would only leave a blank page before it.
const fitsOnAPage = ({ notes }) =>
  sumBy(
    notes.flatMap((note) => note.split('\n')),
    (line) => Math.ceil(line.length / CHARACTERS_A_LINE) || 1
  ) <= NOTE_LINES_A_PAGE;

const writeLetterhead = ({ heading, under, reach, logo }) =>
  Boolean(heading || under || reach.length || logo) &&
  markup`<header>
    ${logo && markup`<img src="${logo}" alt="Logo">`}
    <div class="who"><b>${heading}</b><p>${under}</p></div>
    <div class="reach">${reach.map((line) => markup`<p>${line}</p>`)}</div>
  </header>`;

const writeFact = ({ label, text }) => markup`<p class="fact"><span class="label">${label} </span><span>${text}</span></p>`;

// A court or a place needs no label under the column's head.
const writePlace = (place) => (['Court', 'Place'].includes(place.label) ? markup`<p class="first">${place.text}</p>` : writeFact(place));

const writeResult = ({ kind, fate, reason, outcome }) => {
  if (fate) return markup`<p class="fate"><b>${fate} </b>${joinParts(reason, outcome)}</p>`;
  return (
    kind === 'Hearing' &&
    markup`<div class="box"><p class="written"><span class="label">Outcome </span>${outcome}</p><p class="next label">Next date</p></div>`
  );
};

const writeItem = (item, shortDate) => markup`
  <article class="${item.fate && 'off'}">
    <div class="columns">
      <div class="when"><b>${item.from}</b><p>${item.to}</p><p class="dated">${shortDate}</p><p class="label">${item.kind}</p></div>
      <div class="what">
        <h3>${'ticked' in item && markup`<span class="tick">${item.ticked && '✓'}</span>`}${item.title}</h3>
        <p class="subtitle">${item.caseNumber && markup`<b>${item.caseNumber}</b> `}<i>${item.subtitle}</i></p>
        ${item.facts.map(writeFact)}
      </div>
      <div class="where">${item.where.map(writePlace)}${item.flags.map((flag) => markup`<span class="flag">${flag}</span> `)}</div>
      <div class="result">${writeResult(item)}</div>
    </div>
    ${item.notes.map((note) => markup`<p class="note" dir="auto">${note}</p>`)}
  </article>`;

// A heading shares its first item's row, so that no page ends on it. The ending shares the last, so that it has no page to itself.
const writeRows = (groups, shortDate, ending) => {
  const rows = groups.flatMap(({ heading, items }) => items.map((item, index) => ({ item, heading: !index && heading })));
  if (!rows.length) return markup`<tr><td><p class="empty">No items</p>${ending}</td></tr>`;
  return rows.map(
    ({ item, heading }, index) => markup`<tr class="${fitsOnAPage(item) && 'whole'}"><td>
      ${heading && markup`<h2>${heading}</h2>`}${writeItem(item, shortDate)}${index === rows.length - 1 && ending}
    </td></tr>`
  );
};

const COLUMN_HEADS = markup`<div class="columns heads label">
  <p class="when">Time</p><p class="what">Matter</p><p class="where">Court or place</p><p class="result">Outcome</p>
</div>`;

/** What `printHtml` and `sharePdf` take, for a sheet from `describeSheet`. */
export const writePage = ({ name, paper, letterhead, longDate, shortDate, summary, groups, closing }) => ({
  name,
  paper,
  html: markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
  <title>${name}</title>
  <style>${trusted(pageStyle(paper))}</style>
</head>
<body>
  ${writeLetterhead(letterhead)}
  <table role="presentation">
    <thead><tr><td>
      <div class="day"><p class="label">Daily sheet</p><h1>${longDate}</h1><p class="summary">${summary}</p></div>
      ${groups.length && COLUMN_HEADS}
    </td></tr></thead>
    <tbody>${writeRows(groups, shortDate, markup`<footer>End of sheet · ${closing}</footer>`)}</tbody>
  </table>
</body>
</html>`.source,
});
