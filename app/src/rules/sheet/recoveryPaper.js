import { markup } from '../words/html';

const TITLE = 'Legal Case Planner recovery code';

const linesOf = ({ code, email, server }) => [
  code,
  `Account: ${email}`,
  `Server: ${server}`,
  'If you forget your password: Settings, Sign in, “Forgotten? Use my recovery code”.',
  'Whoever has this code can open your planner. Keep it locked away.',
];

export const recoveryText = (facts) => ({ title: TITLE, text: [TITLE, ...linesOf(facts)].join('\n') });

export const recoveryPage = (facts) => {
  const [code, ...lines] = linesOf(facts);
  return {
    name: TITLE,
    html: markup`<!doctype html><html lang="en"><meta charset="utf-8"><title>${TITLE}</title><body style="margin: 48px; font: 12pt sans-serif">
      <h1>${TITLE}</h1><p style="font: bold 16pt monospace">${code}</p>${lines.map((line) => markup`<p>${line}</p>`)}</body></html>`.source,
  };
};
