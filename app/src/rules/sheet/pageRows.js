// Each form of row, as a part of the page.
import { t } from '@lingui/core/macro';
import { markup } from '../words/html';

export const writeFact = ({ label, text }) => markup`<p class="fact"><span class="label">${label} </span><span>${text}</span></p> `;

const writeFlags = ({ flags }) => flags.map((flag) => markup`<span class="flag">${flag}</span> `);

const writeTitle = (item) => markup`<h3>${'ticked' in item && markup`<span class="tick">${item.ticked && '✓'}</span>`}${item.title}</h3>`;

const writeSubtitle = ({ caseNumber, subtitle }) =>
  (caseNumber || subtitle) && markup`<p class="subtitle">${caseNumber && markup`<b>${caseNumber}</b> `}<i>${subtitle}</i></p>`;

const writeWhere = ({ place, where }) => markup`${place && markup`<p class="place">${place}</p> `}${where.map(writeFact)}`;

const writeState = ({ state, said }) => (state || said) && markup`<p class="state">${state && markup`<b>${state} </b>`}${said}</p>`;

const writeBox = ({ said }) =>
  markup`<div class="box"><p class="written"><span class="label">${t`Outcome`} </span>${said}</p><p class="next label">${t`Next date`}</p></div>`;

const writeNote = ({ label, text }) => markup`<div class="note">${label && markup`<p class="label">${label}</p>`}<p dir="auto">${text}</p></div>`;

const RULED = markup`<div class="ruled"><p></p><p></p><p></p><p></p></div>`;

const writeItem = (item, columns) =>
  markup`<article class="${item.form} ${item.isOff && 'off'} ${item.isDated && 'due'}">
    <div class="columns">${columns}</div>${item.notes.map(writeNote)}${item.isRuled && RULED}
  </article>`;

const writeWhen = (item, { shortDate }) =>
  markup`<b>${item.from}</b><p>${item.to}</p><p class="position">${item.position}</p><p class="dated">${!item.isDated && shortDate}</p>`;

const block = (item, paper) =>
  writeItem(
    item,
    markup`<div class="when">${writeWhen(item, paper)}<p class="label">${item.kind}</p></div>
      <div class="what">${writeTitle(item)}${writeSubtitle(item)}${item.facts.map(writeFact)}</div>
      <div class="where">${writeWhere(item)}${writeFlags(item)}</div>
      <div class="result">${item.awaitsResult ? writeBox(item) : writeState(item)}</div>`
  );

// A line in court is what most lines are, and so only the others say what they are.
const line = (item, paper) =>
  writeItem(
    item,
    markup`<div class="when">${writeWhen(item, paper)}</div>
      <div class="what">${writeTitle(item)} ${!item.inCourt && item.kind && markup`<p class="kind label">${item.kind}</p>`} ${writeSubtitle(item)}
        ${item.facts.map(writeFact)}${writeState(item)} ${writeFlags(item)}</div>
      <div class="where">${writeWhere(item)}</div>`
  );

const figures = (row, { heads }) =>
  markup`<article class="figures ${row.isTotal && 'total'}"><div class="columns">
    <p class="when">${row.date}</p>
    <div class="what"><p>${row.title}</p><p class="category">${row.subtitle}</p>${writeFlags(row)}</div>
    ${['income', 'expense', 'balance'].map((column) => markup`<p class="${column}" data-head="${heads[column]}">${row[column]}</p>`)}
  </div></article>`;

const writeChange = ({ label, struck, value }) =>
  markup`<p><span class="label">${label} </span>${struck.map((old) => markup`<del dir="auto">${old}</del> `)}<span dir="auto">${value}</span></p>`;

const change = (row) =>
  markup`<article class="change"><div class="columns">
    <div class="when"><b>${row.time}</b><p>${row.device}</p></div>
    <div class="what">${writeTitle(row)}${writeSubtitle(row)}<p class="label">${row.kind}</p>${writeFlags(row)}</div>
    <div class="result"><p><b>${row.headline}</b></p>${row.changes.map(writeChange)}</div>
  </div></article>`;

const remark = ({ text, isAlone, isFaint, isProse }) =>
  markup`<p class="remark ${isAlone && 'alone'} ${isFaint && 'faint'} ${isProse && 'prose'}" dir="auto">${text}</p>`;

export const ROW_WRITERS = { block, line, figures, change, remark };
