// Deleting, bringing back, and the answers of Needs review.
import assert from 'assert';
import pick from 'lodash/pick';
import reject from 'lodash/reject';
import { agree, fieldsOf } from '../../../src/rules/documents/record';
import { describeEntity } from '../../../src/rules/entities';
import { isWithdrawn } from '../../../src/rules/hearings';
import { questionsOf } from '../../../src/rules/review';
import { removeAll } from '../../../src/services/planner/diary/series';
import { getRecord } from '../../../src/services/planner/records';
import { listReview } from '../../../src/services/planner/review';
import { deleteContested, dismissArrival, keepContested, keepValue } from '../../../src/services/planner/reviewAnswers';
import { listDeleted } from '../../../src/services/planner/trash';
import { dated, readScreen, textsIn } from '../screen';
import { doing, on, oneOf } from './picking';

const NOT_SHOWN = 'Invariant 8: an answer is not what its device then shows';

const checkStory = async (store, steps) => {
  for (const [index, step] of steps.entries()) {
    const hearing = await getRecord(store, step.id);
    assert.deepEqual(pick(hearing, 'date', 'state'), pick(step, 'date', 'state'), NOT_SHOWN);
    const next = hearing.postponedToId ?? (hearing.state === 'held' ? hearing.nextHearing?.id : undefined);
    if (!step.goesOn) assert.equal(next, reject(steps.slice(index + 1, index + 2), isWithdrawn)[0]?.id, NOT_SHOWN);
  }
};

const answerField = async (shown, field, user) => {
  const rivals = shown.conflicts[field].map(({ value }) => value);
  const value = oneOf(user, rivals);
  user.typed.others.push(`${field}=${JSON.stringify(value)}`);
  const undo = await keepValue(user.store, shown, field, value);
  const takeBack = () => undo().then(() => ({ moves: true }));
  if (field === 'fate') {
    await checkStory(user.store, value);
    return { revives: true, moves: true, confirms: value, undo: takeBack };
  }

  const record = (await readScreen(user.device)).own.get(shown.id);
  const fields = { ...fieldsOf(record.entity, record), entity: record.entity, parent: record[describeEntity(record.entity).parentKey] };
  assert(agree(record.entity, field, fields[field] ?? null, value) && !record.conflicts?.[field], NOT_SHOWN);
  const losers = rivals.filter((rival) => rival !== value);
  const isDate = field === describeEntity(shown.entity).dateField;
  return {
    replaces: isDate ? losers.map(([date]) => dated(shown.id, date)) : textsIn(losers),
    confirms: isDate ? [record] : [],
    undo: takeBack,
  };
};

const answerContest = async (shown, { store, choice }) => {
  const isKept = choice % 3 > 0;
  await (isKept ? keepContested : deleteContested)(store, shown);
  const record = await getRecord(store, shown.id);
  assert(isKept ? record && !record.contested : !record, NOT_SHOWN);
  return isKept ? { revives: true } : { deletes: true, removes: [shown.id] };
};

export default {
  remove: on(
    ({ entity }) => !['header', 'preferences'].includes(entity),
    ({ id }, user) => doing(user, (draft) => removeAll(draft, [id]), { deletes: true, removes: [id] })
  ),
  bringBack: async (user) => {
    const [{ record } = {}] = user.among(await listDeleted(user.store, 100));
    return record && doing(user, (draft) => draft.undelete(record.id), { revives: true });
  },

  answer: async (user) => {
    const { matters } = await listReview(user.store, 100);
    const [{ kind, record } = {}] = user.among(matters.filter((matter) => ['disputed', 'arrival'].includes(matter.kind)));
    if (!record) return undefined;
    if (kind === 'arrival') return dismissArrival(user.store, record.id).then(() => ({}));
    const { fields, contested } = questionsOf(record);
    assert(fields.length || contested, 'Invariant 8: Needs review lists a record and asks nothing');
    return fields.length ? answerField(record, fields[0], user) : answerContest(record, user);
  },
};
