export const locale = { languageTag: 'en-GB', country: 'GB', currency: 'GBP', uses24HourClock: true, decimalSeparator: '.', timeZone: undefined };

export const getLocales = () => [{ languageTag: locale.languageTag }];
export const getCountry = () => locale.country;
export const getCurrencies = () => [locale.currency];
export const getNumberFormatSettings = () => ({ decimalSeparator: locale.decimalSeparator });
export const getTimeZone = () => locale.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
export const uses24HourClock = () => locale.uses24HourClock;
