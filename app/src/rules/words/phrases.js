import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

export const numeral = (number, options) => number.toLocaleString(i18n.locale, options);

export const quoted = (text) => t`“${text}”`;

/** "A, B and C". */
export const listOf = (names) => (names.length > 1 ? t`${{ others: names.slice(0, -1).join(', ') }} and ${{ last: names.at(-1) }}` : names.join());
