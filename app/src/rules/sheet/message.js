// The sheet as a mail. Android keeps only paragraphs, line breaks and emphasis, and webmail drops style blocks and embedded pictures.
import { markup } from '../words/html';
import { joinParts } from '../words/text';

const RULE = 'padding: 10px 0 0; border-top: 1px solid #bbb';
const TICKS = { true: '☑ ', false: '☐ ' };

const asFact = ({ label, text }) => `${label}: ${text}`;

const itemParagraph = (item) => ({
  style: RULE,
  lines: [
    { text: joinParts([item.from, item.to].filter(Boolean).join(' '), item.kind), bold: true, struck: item.fate },
    { text: `${TICKS[item.ticked] ?? ''}${item.title}`, bold: true, struck: item.fate },
    { text: joinParts(item.caseNumber, item.subtitle), struck: item.fate },
    ...[joinParts(item.fate, item.reason), ...item.flags].map((text) => ({ text, bold: true })),
    { text: joinParts(...item.where.map(asFact)) },
    ...item.facts.map((fact) => ({ text: asFact(fact) })),
    { text: item.outcome && `Outcome: ${item.outcome}` },
    ...item.notes.map((note) => ({ text: `Note: ${note}` })),
  ],
});

const headingParagraph = (text, size, ...under) => ({
  lines: [{ text, bold: true, size }, ...under.map((line) => ({ text: line }))],
});

const listParagraphs = ({ letterhead, longDate, summary, groups, closing }) =>
  [
    headingParagraph(letterhead.heading, 18, letterhead.under, joinParts(...letterhead.reach)),
    headingParagraph(`Daily sheet for ${longDate}`, 20, summary || 'No items'),
    ...groups.flatMap(({ heading, items }) => [headingParagraph(heading, 17), ...items.map(itemParagraph)]),
    { style: `${RULE}; font-size: 12px`, lines: [{ text: closing }] },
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

/** `{ subject, html, text }` for a sheet from `describeSheet`. */
export const writeMessage = (sheet) => {
  const paragraphs = listParagraphs(sheet);
  return {
    subject: joinParts(`Daily sheet for ${sheet.longDate}`, sheet.letterhead.heading),
    html: markup`<div style="max-width: 640px; font: 14px/1.45 Arial, sans-serif">\n${paragraphs.map(writeParagraph)}</div>`.source,
    text: paragraphs.map(({ lines }) => lines.map(({ text }) => text).join('\n')).join('\n\n'),
  };
};
