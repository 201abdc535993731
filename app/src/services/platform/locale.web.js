import { getCurrencies } from 'react-native-localize';

const USUAL_FONT_SIZE = 16;

export const readLocale = () => {
  const tag = navigator.language;
  const { hour12, timeZone } = new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions();
  return {
    tag,
    tags: navigator.languages,
    region: new Intl.Locale(tag).maximize().region,
    hour12,
    timeZone,
    decimalSeparator: new Intl.NumberFormat(tag).formatToParts(0.5).find(({ type }) => type === 'decimal').value,
    currency: getCurrencies()[0],
    textScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE,
  };
};

/** Screen readers choose their voice by it. */
export const declareLanguage = (language) => {
  document.documentElement.lang = language;
};
