import { withLabel } from '../words/phrases';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u202a-\u202e\ufb1d-\ufdff\ufe70-\ufefc]/;
const BETWEEN_PARTS = /( vs?\.? | · |\n)/i;

/**
 * Keeps a right-to-left name from pulling its neighbours out of order: the parties of a caption, or the phone number after it.
 * Unicode's isolates do this in HTML and in plain text alike.
 */
export const isolate = (text) =>
  text && RIGHT_TO_LEFT.test(text)
    ? text
        .split(BETWEEN_PARTS)
        .map((part) => (RIGHT_TO_LEFT.test(part) ? `\u2068${part}\u2069` : part))
        .join('')
    : text;

/** [label, text, { isMinor }?] as [{ label, text, isMinor }], without those that have no text. A short paper leaves out a minor one. */
export const labelled = (pairs) => pairs.filter(([, text]) => text).map(([label, text, marks]) => ({ label, text, ...marks }));

export const asFact = ({ label, text }) => withLabel(label, text);
