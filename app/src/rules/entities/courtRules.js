// Which rules count time, and whose holidays. The preferences hold the usual ones, and a case or a closed day may name others.
import { text } from './fields';

export const COURT_RULE_FIELDS = { countingMethod: text(), countingRegion: text() };

export const COURT_RULE_GROUP = { courtRules: Object.keys(COURT_RULE_FIELDS) };
