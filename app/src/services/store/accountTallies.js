export { IS_MONEY, readSums } from '../derived/ledger';
