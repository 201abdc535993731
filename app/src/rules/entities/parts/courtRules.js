// Which rules count time, and whose holidays. The preferences hold the usual ones, and a case or a closed day may name others.
import { t } from '@lingui/core/macro';
import { nameOfMethod } from '../../deadlines/words/methods';
import { joinParts } from '../../words/text';
import { text } from '../fields';

export const COURT_RULE_FIELDS = { countingMethod: text(), countingRegion: text() };

export const COURT_RULE_GROUP = { courtRules: Object.keys(COURT_RULE_FIELDS) };

export const courtRuleWords = () => ({
  courtRules: { label: t`Counting rules`, write: ({ countingMethod, countingRegion }) => joinParts(nameOfMethod(countingMethod), countingRegion) },
});
