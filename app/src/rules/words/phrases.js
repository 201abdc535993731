import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';

export const numeral = (number, options) => number.toLocaleString(i18n.locale, options);

/** "42%" for a share of the whole. Only the whole is 100%. */
export const percentOf = (part, whole = 1) => numeral(Math.floor((100 * part) / whole) / 100, { style: 'percent' });

export const quoted = (text) => t`“${text}”`;

/** French puts a space before the colon. */
export const withLabel = (label, text) => t`${label}: ${text}`;

/** "A, B and C". */
export const listOf = (names) => (names.length > 1 ? t`${{ others: names.slice(0, -1).join(', ') }} and ${{ last: names.at(-1) }}` : names.join());

/** Ends a list that is cut short. */
export const andMore = (count) => plural(count, { one: 'and # more', other: 'and # more' });

/** A short label for a narrow place, with its last word on a line of its own. French puts a space before a question mark. */
export const onTwoLines = (label) => label.replace(/ (?=[^\s?]+\s?\??$)/, '\n');
