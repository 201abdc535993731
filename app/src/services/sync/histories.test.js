import fc from 'fast-check';
import { histories, playHistory } from '../../../test/histories/play';

const { SYNC_HISTORIES = 20, SYNC_SEED = 1, SYNC_SHRINK } = process.env;
const MS_A_HISTORY = 30000;

test(
  `the invariants hold in ${SYNC_HISTORIES} random histories from seed ${SYNC_SEED}`,
  () =>
    fc.assert(fc.asyncProperty(histories, playHistory), {
      numRuns: Number(SYNC_HISTORIES),
      seed: Number(SYNC_SEED),
      endOnFailure: !SYNC_SHRINK,
      includeErrorInReport: true,
    }),
  SYNC_HISTORIES * MS_A_HISTORY
);
