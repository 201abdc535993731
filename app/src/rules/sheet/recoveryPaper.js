import { t } from '@lingui/core/macro';
import { markup } from '../words/html';
import { currentLanguage } from '../words/languages';

const title = () => t`Legal Case Planner recovery code`;

const linesOf = ({ code, email, server }) => [
  code,
  t`Account: ${email}`,
  t`Server: ${server}`,
  t`If you forget your password: Settings, Sign in, “Forgotten? Use my recovery code”.`,
  t`Whoever has this code can open your planner. Keep it locked away.`,
];

export const recoveryText = (facts) => ({ title: title(), text: [title(), ...linesOf(facts)].join('\n') });

export const recoveryPage = (facts) => {
  const [code, ...lines] = linesOf(facts);
  return {
    name: title(),
    html: markup`<!doctype html><html lang="${currentLanguage()}"><meta charset="utf-8"><title>${title()}</title><body style="margin: 48px; font: 12pt sans-serif">
      <h1>${title()}</h1><p style="font: bold 16pt monospace">${code}</p>${lines.map((line) => markup`<p>${line}</p>`)}</body></html>`.source,
  };
};
