import { NativeModules } from 'react-native';
import { getCountry, getCurrencies, getLocales, getNumberFormatSettings, getTimeZone, uses24HourClock } from 'react-native-localize';

export const readLocale = () => ({
  tag: getLocales()[0].languageTag,
  tags: getLocales().map(({ languageTag }) => languageTag),
  region: getCountry(),
  hour12: !uses24HourClock(),
  timeZone: getTimeZone(),
  decimalSeparator: getNumberFormatSettings().decimalSeparator,
  currency: getCurrencies()[0],
  // Phones scale text themselves.
  textScale: 1,
  ...NativeModules.PlannerRegion?.read(),
});

/** Only a web page states its language. */
export const declareLanguage = () => {};
