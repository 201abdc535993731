import { z } from 'zod';
import { fold, squash } from '../words/text';
import { date, optional, requiredText, text } from './fields';
import { phrasesOf } from './phrases';

/** Search finds the starts of words, so every tail of the number is given to it as a word. */
const tailsOf = (number) => [...squash(number)].map((_, index, characters) => characters.slice(index).join(''));

export default {
  label: 'case',
  fields: {
    title: requiredText('Enter a title.'),
    number: text(100),
    court: text(),
    judge: text(),
    client: text(500),
    opposingParty: text(500),
    status: z.enum(['active', 'archived']).default('active'),
    archivedAt: optional(z.number()),
    snoozedUntil: optional(date),
  },
  groups: { status: ['status', 'archivedAt'] },
  quiet: ['archivedAt', 'snoozedUntil'],
  title: (record) => record.title,
  status: (record) => record.status,
  sortKey: (record) => fold(record.title),
  searchText: (record) =>
    [record.title, record.number, record.client, record.opposingParty, record.court, record.judge, ...tailsOf(record.number)].join(' '),
  lookups: (record) => ['number', 'client', 'opposingParty'].map((name) => [name, squash(record[name])]),
  tallies: (record) => phrasesOf(record, 'court', 'judge'),
};
