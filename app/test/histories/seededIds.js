// Takes the place of `uuid` in the histories' bundle, so that a seed fixes every id, and with them every order that hangs on one.
import { createHash } from 'crypto';
import * as uuid from 'uuid';

export * from 'uuid';

const state = { seed: 0, drawn: 0 };

export const seedIds = (seed) => Object.assign(state, { seed, drawn: 0 });

export const seededBytes = (length) => createHash('md5').update(`${state.seed} ${++state.drawn}`).digest().subarray(0, length);

export const v4 = () => uuid.v4({ random: seededBytes(16) });

export const v7 = () => uuid.v7({ random: seededBytes(16), msecs: Date.UTC(2027, 0, 4) + state.drawn });
