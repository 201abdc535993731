import { plural, t } from '@lingui/core/macro';
import { partyKeys } from '../words/parties';
import { fold } from '../words/text';
import { email, ids, requiredText, text } from './fields';
import { phrasesOf } from './parts/phrases';

export default {
  name: () => t`Contact`,
  counted: (count) => plural(count, { one: '# contact', other: '# contacts' }),
  fields: {
    name: requiredText(() => t`Enter a name.`),
    role: text(),
    phone: text(50),
    email,
    address: text(500),
    caseIds: ids,
    // The one that they are written to in. Any tag, as a later release may speak more.
    language: text(35),
  },
  sets: ['caseIds'],
  words: () => ({ caseIds: t`Linked case`, language: t`Language` }),
  title: (record) => record.name,
  status: () => 'listed',
  sortKey: (record) => fold(record.name),
  searchText: (record) => [record.name, record.role, record.phone, record.email].join(' '),
  lookups: (record) => [...record.caseIds.map((caseId) => ['contactOf', caseId]), ...partyKeys(record.name).map((key) => ['name', key])],
  tallies: (record) => phrasesOf(record, 'role'),
};
