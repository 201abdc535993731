import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import { describeEntity } from './entities';
import { FATE_FIELDS } from './hearings';
import { describeStory, isAboutDateAlone } from './hearings/storyWords';
import { valueInWords, wordsFor } from './words/fieldWords';

const isAboutDate = ({ entity }, field) => ['fate', describeEntity(entity).dateField].includes(field);

/**
 * What Needs review asks about a record: the `fields` in conflict, its kind and then its dates first, and whether its deletion is `contested`. The stories
 * of a dispute answer for the fate of each hearing in them, and for whether it stays.
 */
export const questionsOf = (record) => {
  const { conflicts = {}, contested, dispute } = record;
  const fields = Object.keys(conflicts).filter((field) => !(dispute && FATE_FIELDS.includes(field)));
  return {
    fields: sortBy(fields, [(field) => field !== 'entity', (field) => !isAboutDate(record, field)]),
    contested: dispute?.isAtStake ? undefined : contested,
  };
};

/** { label, isDate, picture, answers }, with a `headline` and perhaps a `detail` for each rival. `context` is that of `valueInWords`. */
export const describeQuestion = (record, field, context) => {
  const isStory = field === 'fate';
  const { label, picture } = wordsFor(record.entity, isStory ? 'startsAt' : field);
  const wordsOf = (value) =>
    isStory ? describeStory(record, value, context.formats) : { headline: valueInWords(record.entity, field, value, context) };
  return {
    label: isStory && !isAboutDateAlone(record) ? t`What became of it` : label,
    isDate: isAboutDate(record, field),
    picture,
    answers: record.conflicts[field].map((rival) => ({ ...rival, ...wordsOf(rival.value) })),
  };
};

/** What each answer to a contested deletion does: { keep, remove }. */
export const describeContestedAnswers = ({ state, postponedTo, nextHearing }, formats) => {
  if (postponedTo) {
    const date = formats.moment(postponedTo);
    return {
      keep: t`Keep leaves it in your diary, postponed to ${date}.`,
      remove: t`Delete takes both dates out of your diary, the old one and ${date}.`,
    };
  }
  if (state === 'postponed')
    return { keep: t`Keep leaves it postponed, waiting for a new date.`, remove: t`Delete removes it, and no new date is awaited.` };
  return {
    keep: t`Keep leaves it as it is now, and brings back what was deleted with it.`,
    remove: nextHearing
      ? t`Delete removes it with its outcome, and leaves the next hearing on ${{ date: formats.moment(nextHearing) }}.`
      : t`Delete removes it, with the changes made meanwhile.`,
  };
};
