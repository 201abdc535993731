import escapeRegExp from 'lodash/escapeRegExp';
import uniqBy from 'lodash/uniqBy';
import { fold } from '../words/text';

const TO_START_WITH = {
  held: ['Directions given', 'Evidence heard', 'Judgment reserved'],
  postponed: ['Judge unavailable', 'At a party’s request', 'Not reached'],
  cancelled: ['Not called', 'Taken on the papers', 'Settled'],
};

/** The few phrases to offer for a hearing that ends in `state`: those `used` before, the most used first, then common ones. */
export const usualPhrases = (state, used) => uniqBy([...used, ...TO_START_WITH[state]], fold).slice(0, TO_START_WITH[state].length);

/** The user's own words: `said` without those of `phrases` that stand in it as a sentence or a clause. */
export const withoutPhrases = (said, phrases) => {
  const anyPhrase = new RegExp(`(^|[.,;\\n]\\s*)(?:${phrases.map(escapeRegExp).join('|')})(?=[.,;:\\n]|$)`, 'g');
  return said
    .trim()
    .replace(anyPhrase, '')
    .replace(/^[.,;:\s]+/, '');
};

/** What is said once `phrase` is chosen. It takes the place of any other of `phrases`, and is added to words of the user's own. */
export const withPhrase = (said, phrase, phrases) => {
  const own = withoutPhrases(said, phrases);
  if (own.includes(phrase)) return own;
  return own ? `${own.replace(/\.$/, '')}. ${phrase}` : phrase;
};
