import { CHOICES } from './methods/index.js';

/** The named periods of every method, by id. */
export const PERIODS = new Map(CHOICES.flatMap(({ periods }) => periods.map((period) => [period.id, period])));

/** A period's description in one of its variants, or else the usual case, and in the text that held on the day `start`. */
export const resolvePeriod = ({ period: id, variant, start }) => {
  const usual = PERIODS.get(id);
  const { label, changes } = usual.variants.find((each) => each.id === variant) ?? {};
  const period = { ...usual, ...changes, variantLabel: label };
  const [isBefore, isAfter] = [Boolean(start) && start < period.holds.from, start > period.holds.until];
  if (isBefore && period.formerly) return { ...period, ...period.formerly, isFormer: true };
  return { ...period, isOutside: isBefore || isAfter };
};

/** The ids of the manners of service that have an effect on a period. */
export const servicesOf = ({ service }, method) => (service === true ? Object.keys(method.services) : service || []);
