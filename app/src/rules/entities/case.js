import { plural, t } from '@lingui/core/macro';
import union from 'lodash/union';
import { z } from 'zod';
import { namesOn, partyKeys } from '../words/parties';
import { numberPartsOf, tailsOf } from '../words/searchTerms';
import { fold, squash, wordsOf } from '../words/text';
import { date, optional, requiredText, text } from './fields';
import { COURT_RULE_FIELDS, COURT_RULE_GROUP, courtRuleWords } from './parts/courtRules';
import { phrasesOf } from './parts/phrases';
import { reviewLookups } from './parts/reviewOn';

/** Sorts "CV-9" before "CV-10", and a case without a number last. */
const numberOrder = ({ number, title }) =>
  number
    ? wordsOf(number)
        .join(' ')
        .replace(/\d+/g, (digits) => digits.padStart(12, '0')) || number
    : `\uffff${fold(title)}`;

export default {
  name: () => t`Case`,
  counted: (count) => plural(count, { one: '# case', other: '# cases' }),
  fields: {
    title: requiredText(() => t`Enter a title.`),
    number: text(100),
    // The practice's own file number, where `number` is the court's.
    reference: text(100),
    court: text(),
    judge: text(),
    client: text(500),
    clientContactId: optional(z.uuid()),
    opposingParty: text(500),
    ourSide: text(),
    stage: text(),
    status: z.enum(['active', 'archived']).default('active'),
    archivedAt: optional(z.number()),
    snoozedUntil: optional(date),
    reviewOn: optional(date),
    ...COURT_RULE_FIELDS,
  },
  groups: { status: ['status', 'archivedAt'], ...COURT_RULE_GROUP },
  quiet: ['archivedAt', 'snoozedUntil'],
  words: () => ({
    number: t`Case number`,
    reference: t`Our reference`,
    clientContactId: {
      label: t`Client’s contact`,
      write: ({ clientContactId }, { related }) => related[clientContactId]?.name ?? t`One that is deleted`,
    },
    ...courtRuleWords(),
  }),
  title: (record) => record.title,
  status: (record) => record.status,
  sortKey: (record) => fold(record.title),
  // On lines of their own, or the tails would run together into one long phone number.
  searchText: ({ title, number, reference, client, opposingParty, court, judge, ourSide, stage }) =>
    [title, number, reference, client, opposingParty, court, judge, ourSide, stage, ...tailsOf(number), ...tailsOf(reference)].join('\n'),
  lookups: (record) => [
    ['number', squash(record.number)],
    ['reference', squash(record.reference)],
    ...union(numberPartsOf(record.number), numberPartsOf(record.reference)).map((part) => ['numberPart', part]),
    ['court', squash(record.court)],
    ...reviewLookups(record),
    [`${record.status}ByNumber`, numberOrder(record)],
    ...['client', 'opposingParty'].flatMap((side) => partyKeys(namesOn(record, side)).map((key) => [side, key])),
  ],
  tallies: (record) => phrasesOf(record, 'court', 'judge', 'ourSide', 'stage'),
};
