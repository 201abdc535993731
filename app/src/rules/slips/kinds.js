// What an item is once it has become another kind.
import { t } from '@lingui/core/macro';
import pick from 'lodash/pick';
import { z } from 'zod';
import { USUAL_REMINDER_MIN } from '../deadlines';
import { titleFieldOf, valuesAsKind, WORDS_OF_SOME_KINDS } from '../documents/kinds';
import { describeEntity } from '../entities';
import { requiredText } from '../entities/fields';
import { isPartHeard } from '../hearings/trials';
import { USUAL_MINUTES } from '../personalEntries';
import { LEFT_ITS_SERIES } from './index';

export const CHANGEABLE_KINDS = ['hearing', 'meeting', 'deadline', 'personalEntry'];

/** The kinds that a deadline can count from. */
export const ANCHOR_KINDS = ['hearing', 'deadline'];

const formOf = (entity, ...names) => {
  const { fields } = describeEntity(entity);
  const title = entity === 'personalEntry' ? requiredText(() => t`Enter a title.`) : fields[titleFieldOf(entity)];
  return z.object({ entity: z.literal(entity), caseId: z.uuid({ error: () => t`Choose a case.` }), title, ...pick(fields, names) });
};

export const kindFormSchema = z.discriminatedUnion(
  'entity',
  [formOf('hearing'), formOf('meeting', 'time', 'durationMin'), formOf('deadline'), formOf('personalEntry')],
  { error: () => t`Choose what it becomes.` }
);

export const startKindForm = (item) => ({
  entity: null,
  caseId: item.caseId ?? null,
  title: item[titleFieldOf(item.entity)] ?? '',
  time: item.time,
  durationMin: item.durationMin ?? USUAL_MINUTES,
});

const fateOf = (item) => (item.done || isPartHeard(item) ? 'held' : ({ postponed: 'cancelled' }[item.state] ?? item.state ?? 'scheduled'));

const AS_KIND = {
  hearing: (item) => ({ state: fateOf(item), previousId: null, afterId: null, lastDate: item.lastDate }),
  meeting: (item) => ({ state: fateOf(item), ...LEFT_ITS_SERIES }),
  deadline: (item) => ({
    done: fateOf(item) !== 'scheduled',
    count: null,
    working: null,
    reminderOffsetMin: item.reminderOffsetMin ?? USUAL_REMINDER_MIN,
  }),
  personalEntry: (item) => ({
    state: fateOf(item) === 'cancelled' ? 'cancelled' : 'scheduled',
    ...(item.time && !item.lastDate
      ? { durationMin: item.durationMin ?? USUAL_MINUTES }
      : { time: null, durationMin: null, lastDate: item.lastDate }),
    shared: false,
    away: false,
    ...LEFT_ITS_SERIES,
  }),
};

/** The values that an item takes as another kind, beside those that the two kinds share. */
export const changesAsKind = (item, entity) => AS_KIND[entity](item);

const WRITTEN = ['room', ...WORDS_OF_SOME_KINDS, 'lastDate'];

const hasPlaceFor = (entity, name) => Object.keys(valuesAsKind({ [name]: true }, entity)).some((as) => as in describeEntity(entity).fields);

/** [name, text] for what the user wrote on an item and the other kind has no place for. */
export const leftOverAsKind = (item, entity) =>
  [...Object.entries(pick(item, WRITTEN)), ...(item.leftOver ?? [])].filter(([name]) => !hasPlaceFor(entity, name));
