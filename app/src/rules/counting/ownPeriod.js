// A period of the user's own: what its kind takes of a method, and what may be asked of it.
export const KINDS = ['civil', 'limitation', 'notice', 'criminal'];

/**
 * A method's description as it holds for a kind of period. Only a step in civil proceedings takes all of its extra time. On a count
 * back the same rules make the date earlier, so there they stay.
 */
export const rulesFor = (method, { kind, direction }) => {
  if (!kind || kind === 'civil') return method;
  const { isSuspended, ...known } = method.kinds[kind] ?? {};
  return {
    ...method,
    ...(direction === 'forward' && { shortPeriod: undefined, services: {}, served: [] }),
    forward: {},
    backward: { ...method.backward, closedOfficeRule: undefined, daysRule: undefined, rule: undefined, unsettled: true },
    suspension: isSuspended ? method.suspension : undefined,
    recess: undefined,
    ...known,
  };
};

/** Forward, clear days give the first day on which something may happen. That ends a notice, and is a day late for anything else. */
export const unitsFor = (method, { kind, direction }) =>
  rulesFor(method, { kind, direction }).units.filter(
    (unit) => unit !== 'clear-days' || direction === 'backward' || kind === 'notice' || method.id === 'plain'
  );

/** What may be served, for a count forward. */
export const servedFor = (method, { kind, direction, unit }) =>
  direction === 'forward' && kind === 'civil' ? method.served.filter(({ units }) => !units || units.includes(unit)) : [];

/** The ids of the manners of service that have an effect. */
export const servicesFor = (method, period) => {
  const ids = Object.keys(method.services);
  if (period.direction === 'backward') return ids.filter((id) => !method.services[id].forwardOnly);
  return servedFor(method, period).some(({ id, addsNothing }) => id === period.served && !addsNothing) ? ids : [];
};
