// A paper as a mail. Android keeps only paragraphs, line breaks and emphasis, and webmail drops style blocks and embedded pictures.
import { t } from '@lingui/core/macro';
import { markup } from '../words/html';
import { joinParts } from '../words/text';
import { asFact } from './direction';

const [RULE, SMALL] = ['padding: 10px 0 0; border-top: 1px solid #bbb', 'font-size: 12px'];
const TICKS = { true: '☑ ', false: '☐ ' };

const itemLines = (item) => [
  { text: joinParts([item.from, item.to].filter(Boolean).join(item.isDated ? ', ' : ' '), item.kind, item.position), bold: true, struck: item.isOff },
  { text: `${TICKS[item.ticked] ?? ''}${item.title}`, bold: true, struck: item.isOff },
  { text: joinParts(item.caseNumber, item.subtitle), struck: item.isOff },
  ...[item.state, ...item.flags].map((text) => ({ text, bold: true })),
  { text: item.said },
  { text: joinParts(item.place, ...item.where.map(asFact)) },
  ...item.facts.map((fact) => ({ text: asFact(fact) })),
  ...item.notes.map(({ label = t`Note`, text }) => ({ text: asFact({ label, text }) })),
];

const figureLines = ({ date, title, subtitle, flags, income, expense, balance, isTotal }) => [
  { text: joinParts(date, title, subtitle), bold: true },
  { text: joinParts(income && t`Income: ${income}`, expense && t`Expenditure: ${expense}`, t`Balance: ${balance}`), bold: isTotal },
  ...flags.map((text) => ({ text, bold: true })),
];

// Plain text cannot be struck through.
const changeLines = ({ time, device, headline, kind, title, caseNumber, subtitle, flags, changes }) => [
  { text: joinParts(time, headline, device, ...flags), bold: true },
  { text: joinParts(title, kind, caseNumber, subtitle) },
  ...changes.map(({ label, struck, value = t`None` }) => ({
    text: asFact({ label, text: struck.length ? `${struck.join('; ')} → ${value}` : value }),
  })),
];

const ROW_LINES = { block: itemLines, line: itemLines, figures: figureLines, change: changeLines, remark: ({ text }) => [{ text }] };

const rowParagraph = (row) => ({ style: RULE, lines: ROW_LINES[row.form](row) });

const headingParagraph = (text, size, ...under) => ({
  lines: [{ text, bold: true, size }, ...under.map((line) => ({ text: line }))],
});

const listParagraphs = ({ letterhead, subject, summary, facts, warnings, sections, closing }) =>
  [
    headingParagraph(letterhead.heading, 18, letterhead.under, joinParts(...letterhead.reach)),
    headingParagraph(subject, 20, summary, ...facts.map(asFact)),
    { lines: warnings.map((text) => ({ text, bold: true })) },
    ...sections.flatMap(({ heading, rows }) => [headingParagraph(heading, 17), ...rows.map(rowParagraph)]),
    { style: `${RULE}; ${SMALL}`, lines: [{ text: closing }] },
  ]
    .map(({ style, lines }) => ({ style, lines: lines.filter(({ text }) => text) }))
    .filter(({ lines }) => lines.length);

const onLines = (lines) => lines.map((line, index) => markup`${index && markup`<br>`}${line}`);

const writeLine = ({ text, bold, size, struck }) => {
  const plain = onLines(text.split(/\r\n?|\n/));
  const weighted = bold ? markup`<b${size && markup` style="font-size: ${size}px"`}>${plain}</b>` : plain;
  return struck ? markup`<strike>${weighted}</strike>` : weighted;
};

const writeParagraph = ({ style, lines }) => markup`<p dir="ltr" style="margin: 0 0 12px; ${style}">${onLines(lines.map(writeLine))}</p>\n`;

/** `{ to, subject, html, text }` for a paper as model.js describes it. */
export const writeMessage = (paper) => {
  const paragraphs = listParagraphs(paper);
  return {
    to: paper.to,
    subject: joinParts(paper.subject, paper.letterhead.heading),
    html: markup`<div lang="${paper.language}" style="max-width: 640px; font: 14px/1.45 Arial, sans-serif">\n${paragraphs.map(writeParagraph)}</div>`
      .source,
    text: paragraphs.map(({ lines }) => lines.map(({ text }) => text).join('\n')).join('\n\n'),
  };
};
