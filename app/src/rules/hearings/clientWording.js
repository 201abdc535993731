// The user's own wording of Tell client. Its placeholders are stored with it, and so are the same in every language.
import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { text } from '../entities/fields';

// One that lacks a brace is found too, to be refused.
const PLACEHOLDER = /\{[^{}\n]*\}|\{\w*|\w*\}/g;
const LONGEST_WORDING = 1000;

export const PLANNERS_WORDING = ['{case}', '{news}', '{signature}'].join('\n\n');

/** By placeholder, what it stands for. */
export const describePlaceholders = () => ({
  '{recipient}': t`The name of the contact, or else of the client`,
  '{case}': t`The case’s title and number`,
  '{news}': t`The planner’s sentences: what has happened, and when and where the hearing is`,
  '{date}': t`The day of a hearing that is still to come`,
  '{time}': t`The time of that hearing`,
  '{court}': t`The court of that hearing`,
  '{room}': t`The room of that hearing`,
  '{signature}': t`Your name and practice, from the header`,
});

const placeholdersIn = (wording) => wording.match(PLACEHOLDER) ?? [];

const faultOf = (wording) => {
  const [used, known] = [placeholdersIn(wording), Object.keys(describePlaceholders())];
  const unknown = used.find((placeholder) => !known.includes(placeholder));
  if (unknown) return t`“${unknown}” is not a placeholder. These are: ${{ known: known.join(', ') }}.`;
  const [news, date] = ['{news}', '{date}'];
  return used.includes(news) || used.includes(date) ? undefined : t`Put in ${news} or ${date}, or the client is told nothing.`;
};

export const wordingSchema = z.object({
  wording: text(LONGEST_WORDING).superRefine((wording, context) => {
    const message = wording && faultOf(wording);
    if (message) context.addIssue({ code: 'custom', message });
  }),
});

/**
 * The wording with its `values`, less each line that lacks one. Undefined where what is left would not tell the news: a date alone
 * does that only if `isDateEnough`.
 */
export const fillWording = (wording, values, isDateEnough) => {
  const valueOf = (placeholder) => values[placeholder.slice(1, -1)];
  const kept = wording
    .split('\n')
    .filter((line) => placeholdersIn(line).every(valueOf))
    .join('\n');
  if (faultOf(wording) || !(kept.includes('{news}') || (isDateEnough && kept.includes('{date}')))) return undefined;
  return kept
    .replace(/\n{3,}/g, '\n\n')
    .replace(PLACEHOLDER, valueOf)
    .trim();
};
