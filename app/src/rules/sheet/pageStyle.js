// Black on white, with rules and weights rather than fills, which printers drop. No font is fetched.

import { t } from '@lingui/core/macro';
import { PAPER_MARGIN, PAPERS } from './paper';

const SANS = `-apple-system, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif`;
const SERIF = `'Iowan Old Style', Charter, Georgia, 'Noto Serif', serif`;

const ON_PAPER = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { font: 9pt/1.35 ${SANS}; color: #000; background: #fff; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; }
body { padding: 0 1pt; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
.label { color: #444; font-size: 0.76rem; font-weight: 600; letter-spacing: 0.07em; text-transform: uppercase; }

header { display: flex; align-items: center; gap: 0.6rem 1.4rem; padding-bottom: 1.1rem; margin-bottom: 1.2rem; border-bottom: 0.5pt solid #000; }
header img { max-width: 12rem; max-height: 5.2rem; }
.who { flex: 1 1 12rem; }
.who b { display: block; font: 700 1.75rem/1.2 ${SERIF}; }
.who p { font: italic 1.1rem/1.4 ${SERIF}; }
.reach { max-width: 38%; margin-left: auto; color: #333; font-size: 0.9rem; text-align: right; }

thead { break-inside: avoid; }
.top { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 0 1rem; padding-bottom: 0.6rem; }
h1 { font: 700 1.6rem/1.25 ${SERIF}; }
.top .label { flex: 1 0 100%; }
.summary { color: #333; font-size: 0.9rem; }
.parties { display: flex; flex-wrap: wrap; gap: 0.4rem 2.2rem; padding: 0.6rem 0 0.9rem; border-top: 0.5pt solid #888; }
.parties .fact { display: block; font-size: 1rem; }
.parties .label { display: block; }
.warning { margin-bottom: 0.6rem; padding: 0.25rem 0.6rem; border: 1pt solid #000; font-weight: 700; }
.columns { display: flex; gap: 1.1rem; }
.heads { padding: 0.35rem 0; border-top: 1.5pt solid #000; border-bottom: 0.5pt solid #000; }
.when { flex: 0 0 5.9rem; }
.what { flex: 1 1 0; min-width: 0; }
.where { flex: 0 0 10.4rem; min-width: 0; }
.result { flex: 0 0 12.4rem; min-width: 0; }

tr.whole, .whole article { break-inside: avoid; }
h2 { padding: 1.2rem 0 0.3rem; border-bottom: 1pt solid #000; font: 700 1.2rem/1.3 ${SERIF}; break-after: avoid; }
article { padding: 0.7rem 0; border-bottom: 0.5pt solid #888; }
article .columns { break-inside: avoid; }
.when b { display: block; font-size: 1.12rem; line-height: 1.25; font-variant-numeric: tabular-nums; }
.when .label { margin-top: 0.15rem; }
h3 { font: 700 1.12rem/1.25 ${SERIF}; white-space: pre-line; }
.subtitle { margin: 0.1rem 0 0.2rem; }
.subtitle b { display: inline-block; max-width: 100%; margin-right: 0.3rem; }
.subtitle i { font-family: ${SERIF}; }
.fact { display: flex; align-items: baseline; font-size: 0.92rem; white-space: pre-line; }
.fact .label { flex: 0 0 5.1rem; }
.where .fact .label { flex-basis: 3.6rem; }
.place { margin-bottom: 0.1rem; font-weight: 600; }
.flag { display: inline-block; margin: 0.3rem 0.3rem 0 0; padding: 0 0.4rem; border: 1pt solid #000; border-radius: 2pt; font-size: 0.88rem; font-weight: 700; }
.tick { display: inline-block; width: 1.1rem; height: 1.1rem; margin-right: 0.5rem; border: 1pt solid #000; font: 700 0.95rem/0.95rem ${SANS}; text-align: center; vertical-align: -0.1rem; overflow: hidden; }
.box { display: flex; flex-direction: column; height: 100%; min-height: 5.6rem; border: 0.5pt solid #000; font-size: 0.92rem; white-space: pre-line; }
.box > p { padding: 0.2rem 0.4rem; }
.box .written { flex: 1; }
.box .label { display: block; font-size: 0.66rem; }
.box .next { padding: 0.5rem 0.4rem; border-top: 0.5pt dotted #444; }
.state { white-space: pre-line; }
.state b { display: block; }
.position { font-weight: 700; }
.off .when b, .off h3, .off .subtitle > * { color: #444; text-decoration: line-through; }
.note { margin: 0.5rem 0 0 7rem; padding: 0 0.7rem; border-inline-start: 1.5pt solid #888; font: 0.98rem/1.4 ${SERIF}; white-space: pre-wrap; unicode-bidi: plaintext; orphans: 3; widows: 3; }
.note .label { font-family: ${SANS}; }
.ruled { margin-left: 7rem; break-inside: avoid; }
.ruled p { height: 2.2rem; }
.ruled p:not(:last-child) { border-bottom: 0.5pt dotted #444; }
.ruled p:last-child { height: 1.5rem; }
.remark { padding: 0.5rem 0; border-bottom: 0.5pt solid #888; font: italic 700 1.05rem/1.3 ${SERIF}; }
.faint { color: #555; font-weight: 400; }
.prose { font: 0.98rem/1.4 ${SERIF}; white-space: pre-wrap; unicode-bidi: plaintext; }
.alone { padding: 6rem 0; border-top: 1.5pt solid #000; font: italic 1.6rem ${SERIF}; text-align: center; }
footer { padding-top: 0.7rem; color: #333; font-size: 0.88rem; text-align: center; break-before: avoid; }
.dated { display: none; }
`;

// In capitals, other languages' labels outgrow their columns.
const TRANSLATED = `html:not(:lang(en)) .label { letter-spacing: 0; text-transform: none; }`;

const LINES = `
.line { padding: 0.3rem 0; }
.line .when b, .line h3 { font-size: 1rem; line-height: 1.25; }
.line h3, .line .what > p, .line .where > p, .line .state b { display: inline; margin: 0 0.35rem 0 0; }
.line .what > .fact, .line .where > .fact { display: inline-block; }
.line .subtitle b { font-weight: 600; }
.line .label { font-size: 0.7rem; letter-spacing: 0.04em; }
.line .where { font-size: 0.92rem; }
.line .flag { margin: 0; padding: 0 0.25rem; border-width: 0.5pt; font-size: 0.78rem; line-height: 1.2; }
.line .tick { width: 0.9rem; height: 0.9rem; font-size: 0.78rem; line-height: 0.75rem; }
.line .note { margin-top: 0.2rem; }
.line.due .when { flex-basis: 6.8rem; }
.line.due .where:empty { display: none; }
`;

const COMPACT = `
html.compact { font-size: 8pt; line-height: 1.22; }
.compact header { padding-bottom: 0.7rem; margin-bottom: 0.8rem; }
.compact .when { flex-basis: 5.2rem; }
.compact .where { flex-basis: 13rem; }
.compact .line { padding: 0.25rem 0; }
.compact:not(.diary) .line h3 { display: block; }
.compact h2 { padding: 0.7rem 0 0.15rem; font-size: 1.1rem; }
.compact .note, .compact .ruled { margin-left: 6.3rem; }
.compact .ruled p:nth-child(-n + 2) { display: none; }
`;

const DIARY = `
.diary .row { display: flex; gap: 1.1rem; }
.diary .row > :last-child { flex: 1 1 0; min-width: 0; }
.diary .day, .diary h2, .diary .again { flex: 0 0 7rem; }
.diary h2, .diary .again { padding: 0.3rem 0; border: 0; }
.diary .again { color: #555; font-size: 0.85rem; }
.diary .line, .diary .remark { padding: 0.35rem 0; border-bottom-color: #ccc; }
.diary .last .row { border-bottom: 0.75pt solid #000; }
.diary .last .row > * { border-bottom: 0; }
html.airy { font-size: 9pt; }
.airy .last .row { min-height: 4.4rem; }
`;

const HISTORY = `
.history .when { flex-basis: 7.8rem; }
.history .when b { font-size: 1rem; }
.history .when p:not(:empty) { display: inline-block; margin: 0 0.4rem 0 0; }
.history .result { flex-basis: 16rem; }
.history .note { margin-left: 8.9rem; }
`;

const LEDGER = `
.ledger .when { flex-basis: 6.6rem; }
.income, .expense, .balance { flex: 0 0 8rem; font-variant-numeric: tabular-nums; text-align: right; }
.figures { padding: 0.45rem 0; }
.figures .what { white-space: pre-line; }
.category { color: #444; font: italic 0.95rem ${SERIF}; }
.total { padding: 0.7rem 0; border-top: 1pt solid #000; border-bottom: 2.25pt double #000; font-weight: 700; }
`;

const CHANGES = `
.change { padding: 0.45rem 0; }
.changes .when { flex-basis: 7.5rem; }
.changes .result { flex-basis: 25rem; }
.change .when p { color: #444; font-size: 0.85rem; }
.change .when b, .change h3 { font-size: 1rem; }
.change del { margin-right: 0.2rem; color: #444; }
`;

// iOS repeats no table head and prints nothing in the margins, so there each item carries the date.
const ON_IOS_PAPER = `@media print { @supports (-webkit-touch-callout: none) { .dated { display: block; font-size: 0.8rem; } } }`;

// Only the rows in sight are laid out. On a phone the same page folds its columns, rather than shrinking past reading.
const ON_SCREEN = `
@media screen { body { padding: 2rem; } .row { content-visibility: auto; contain-intrinsic-size: auto 6rem; } }
@media screen and (max-width: 680px) { html, html.compact { font-size: 10.5px; } body { padding: 1.4rem 1.2rem; } }
@media screen and (max-width: 520px) {
  html, html.compact { font-size: 13px; }
  body { padding: 1.1rem 1rem; }
  header { gap: 0.7rem; padding-bottom: 0.5rem; margin-bottom: 0.6rem; }
  header img { max-width: 6rem; max-height: 2.4rem; }
  .who b { font-size: 1.1rem; }
  .who p { font-size: 0.9rem; }
  .reach { display: none; }
  h1 { font-size: 1.45rem; }
  .heads { padding: 0; border-bottom: 0; }
  .heads > * { display: none; }
  .columns { display: grid; grid-template: auto auto 1fr / 5.6rem minmax(0, 1fr); gap: 0 0.6rem; }
  article .when { grid-row: 1 / span 3; }
  .where, .result { grid-column: 2; margin-top: 0.4rem; }
  .where .fact .label { flex-basis: 5.1rem; }
  .where:empty, .result:empty { display: none; }
  .box { min-height: 4.6rem; }
  .note, .ruled { margin-left: 6.2rem; padding-right: 0; }
  .line .where { margin-top: 0.1rem; }
  .due .columns, .figures .columns { grid-template-columns: 6.8rem minmax(0, 1fr); }
  .history .note { margin-left: 7.4rem; }
  .parties { gap: 0.4rem 1.4rem; }
  .diary .row, .diary .last .row { display: block; min-height: 0; }
  .diary h2 { padding-top: 0.7rem; font-size: 1.2rem; }
  .diary .again { display: none; }
  .figures .income, .figures .expense, .figures .balance { grid-column: 2; display: flex; justify-content: space-between; }
  .figures p:empty:not(.when) { display: none; }
  .figures [data-head]::before { content: attr(data-head); color: #444; font-weight: 400; }
}`;

const cssString = (text) => `'${text.replace(/['\\<\n]/g, (mark) => `\\${mark.charCodeAt(0).toString(16)} `)}'`;

const pageNumber = () =>
  t`Page ${{ page: 'counter(page)' }} of ${{ pages: 'counter(pages)' }}`
    .split(/(counter\(pages?\))/)
    .map((part, index) => (index % 2 ? part : cssString(part)))
    .join(' ');

// The empty box at the top keeps the browser's own title and address out of the margin.
export const pageStyle = (paper) => `
@page {
  size: ${paper};
  margin: ${PAPER_MARGIN}pt ${PAPER_MARGIN}pt ${PAPER_MARGIN + 8}pt;
  @top-left { content: ''; }
  @bottom-right { content: ${pageNumber()}; font: 8pt ${SANS}; color: #333; }
}
${ON_PAPER}${LINES}${COMPACT}${DIARY}${HISTORY}${LEDGER}${CHANGES}${TRANSLATED}${ON_IOS_PAPER}${ON_SCREEN}
@media screen { body { max-width: ${PAPERS[paper].width}pt; margin: auto; } }`;
