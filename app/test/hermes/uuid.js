// An id that held the time would differ between the run on Node and the run on Hermes.
import { v7 as timeOrdered } from 'uuid';

export * from 'uuid';

let msecs = 0;

export const v7 = () => timeOrdered({ msecs: ++msecs });
