// Currencies and countries in the planner's language. Their English names come with the data, so in English these give nothing.
import { i18n } from '@lingui/core';
import invertBy from 'lodash/invertBy';
import world from './worldNames.json';

const COUNTRIES_BY_CURRENCY = invertBy(world.currencyByCountry);

export const translateCurrency = (code) => world.names[i18n.locale]?.currencies[code];

export const translateCountry = (code) => world.names[i18n.locale]?.countries[code];

export const translateCountriesOf = (currency) => (COUNTRIES_BY_CURRENCY[currency] ?? []).flatMap((code) => translateCountry(code) ?? []);
