const { sampleId } = require('../../app/src/rules/sample');
const { samplePractice } = require('../../app/src/rules/samplePractice');
const { withCatalogue } = require('../steps/language');

const TODAY = '2027-09-29';

const inDuval = { parentId: sampleId('duval') };

// A hearing with no outcome, one on a day away, one handed over, a fee that is owed, and a set.
const BEYOND_THE_SAMPLE = [
  ['hearing', { date: '2027-09-27', time: '10:00' }, inDuval],
  ['hearing', { date: '2027-10-13', time: '10:00' }, inDuval],
  ['hearing', { date: '2027-10-14', time: '10:00', coveredById: sampleId('tomas') }, inDuval],
  ['ledgerEntry', { date: '2027-08-02', type: 'income', amountMinor: 1250000, currency: 'EUR', unpaid: true }, { parentId: sampleId('harlow') }],
  ['deadlineSet', { name: '§ 276', lines: [{ key: 1, description: '§ 276 I', amount: 2, unit: 'weeks', direction: 'forward' }] }],
];

/**
 * The sample practice in a language. `seed` gives its ids by entity, in the sample's order, and `texts` are what a user would
 * have typed.
 */
const practiceIn = (language, messages) => {
  const records = withCatalogue(language, messages, () => samplePractice(TODAY, 'EUR'));
  const seed = async (draft) => {
    const ids = {};
    const create = async (entity, values, options) => (ids[entity] ??= []).push(await draft.create(entity, values, options));
    for (const record of [...records, ...BEYOND_THE_SAMPLE]) await create(...record);
    return ids;
  };
  return { seed, texts: records.flatMap(([, values]) => Object.values(values)).filter((value) => /^\p{Lu}.{3}/u.test(value)) };
};

module.exports = { TODAY, practiceIn };
