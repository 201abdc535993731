import { t } from '@lingui/core/macro';
import escapeRegExp from 'lodash/escapeRegExp';
import uniqBy from 'lodash/uniqBy';
import { fold } from '../words/text';

const TO_START_WITH = {
  held: () => [t`Directions given`, t`Evidence heard`, t`Judgment reserved`],
  postponed: () => [
    t`Judge unavailable`,
    t`At a party’s request`,
    t({ message: 'Not reached', comment: 'The court ran out of time before this case' }),
  ],
  cancelled: () => [
    t({ message: 'Not called', comment: 'The court did not call the case' }),
    t`Taken on the papers`,
    t({ message: 'Settled', context: 'the parties agreed' }),
  ],
};

/** The few phrases to offer for a hearing that ends in `state`: those `used` before, the most used first, then common ones. */
export const usualPhrases = (state, used) => {
  const common = TO_START_WITH[state]();
  return uniqBy([...used, ...common], fold).slice(0, common.length);
};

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
