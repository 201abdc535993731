import { countDeadline, periodsOf } from './index.js';
import { METHODS } from './methods/index.js';

const STARTS = ['1969-12-31', '2027-01-31', '2027-08-10', '2028-02-29'];
const UNITS = ['days', 'court-days', 'clear-days', 'months'];

export const everyMethod = () =>
  Object.keys(METHODS).flatMap((method) =>
    STARTS.flatMap((start) =>
      UNITS.flatMap((unit) =>
        ['forward', 'backward'].map((direction) => countDeadline({ method, start, amount: '5', unit, direction, service: 'mail' }))
      )
    )
  );

export const everyPeriod = () =>
  Object.keys(METHODS).flatMap((method) => periodsOf(method).map(({ id }) => countDeadline({ method, period: id, start: '2027-07-31' })));
