import filter from 'lodash/filter';
import pick from 'lodash/pick';
import { addDays } from '../../../src/rules/calendar/dates';
import { followersOf } from '../../../src/rules/calendar/repeats';
import { describeEntity } from '../../../src/rules/entities';
import { HEADER_ID } from '../../../src/rules/entities/header';
import { saveCase } from '../../../src/services/planner/cases';
import { saveClosedDay } from '../../../src/services/planner/deadlines/closedDays';
import { linkContact, saveContact } from '../../../src/services/planner/contacts';
import { saveDeadline } from '../../../src/services/planner/deadlines/deadlines';
import { saveEntry } from '../../../src/services/planner/fees';
import { saveHeader } from '../../../src/services/planner/header';
import { editHearing, scheduleHearing } from '../../../src/services/planner/hearings/hearings';
import { saveMeeting } from '../../../src/services/planner/diary/meetings';
import { savePersonalEntry } from '../../../src/services/planner/diary/personalEntries';
import { saveRecord } from '../../../src/services/planner/records';
import { saveTodo } from '../../../src/services/planner/deadlines/todos';
import { textsIn } from '../screen';
import { editField, emptyField } from './anyField';
import { dateOf, doing, is, on, oneOf } from './picking';

const PER_DEVICE = { calendarEventId: 'per-device', reminderId: 'per-device', deviceContactId: 'per-device', syncState: 'per-device' };

const plain = (entity) => (draft, shown, values, parentId) => saveRecord(draft, { entity, shown, parentId }, values);
const inCase = (save) => (draft, shown, values, caseId) => save(draft, { shown, caseId: caseId ?? shown.caseId }, values);

/** Each entity's form: the `text` that is typed in it, what else a `fresh` one holds, and `save(draft, shown, values, parentId)`. */
export const FORMS = {
  case: { text: 'title', save: saveCase },
  hearing: {
    text: 'room',
    fresh: (user, date) => ({ date, time: '09:30', lastDate: oneOf(user, [null, null, null, addDays(date, 1)]) }),
    save: (draft, shown, values, caseId) => (shown ? editHearing(draft, shown, values) : scheduleHearing(draft, caseId, values)),
  },
  meeting: {
    text: 'place',
    fresh: (user, date) => ({
      date,
      time: '14:00',
      durationMin: 30,
      attendeeIds: [user.pick(is('contact'))?.id].filter(Boolean),
      ...repeating(user, date),
    }),
    save: inCase(saveMeeting),
  },
  deadline: { text: 'description', fresh: (user, date) => ({ date }), save: inCase(saveDeadline) },
  todo: { text: 'description', save: inCase(saveTodo) },
  personalEntry: { text: 'title', fresh: (user, date) => ({ date, away: user.choice % 2 === 0, ...repeating(user, date) }), save: savePersonalEntry },
  note: { text: 'text', fresh: (user) => ({ offSheet: user.choice % 4 === 0 }), save: plain('note') },
  contact: { text: 'name', save: saveContact },
  ledgerEntry: {
    text: 'description',
    fresh: (user, date) => ({ date, type: 'income', amountMinor: 1 + user.choice, currency: 'EUR', unpaid: user.choice % 8 > 0 }),
    save: inCase(saveEntry),
  },
  closedDay: { text: 'name', fresh: (user, date) => ({ date: addDays(date, -user.choice % 20), kind: 'holiday' }), save: saveClosedDay },
  deadlineSet: {
    text: 'name',
    fresh: () => ({ lines: [{ key: 1, description: 'Bundle', amount: 7, unit: 'days', direction: 'backward' }] }),
    save: plain('deadlineSet'),
  },
  header: { text: 'name', save: saveHeader },
};

function repeating(user, date) {
  return oneOf(user, [{}, {}, { repeat: 'weekly', repeatUntil: addDays(date, 14) }]);
}

const add = (entity, user, { parentId, ...more } = {}) => {
  const { text, fresh, save } = FORMS[entity];
  const values = { [text]: user.text(), ...fresh?.(user, user.date()), ...more, ...PER_DEVICE };
  return doing(user, (draft) => save(draft, undefined, values, parentId));
};

const addToCase = (entity) => on(is('case'), ({ id }, user) => add(entity, user, { parentId: id }));

/** A form sends all its fields, changed or not. */
const edit = (shown, user, changes, meaning) => {
  const values = { ...pick(shown, Object.keys(describeEntity(shown.entity).fields)), count: undefined, ...changes, ...PER_DEVICE };
  return doing(user, (draft) => FORMS[shown.entity].save(draft, shown, values), meaning);
};

const hasForm = ({ entity }) => entity in FORMS;
const isItem = ({ entity }) => Boolean(describeEntity(entity).dateField);

const editText = (shown, user) => {
  const { text } = FORMS[shown.entity];
  return edit(shown, user, { [text]: user.text() }, { replaces: textsIn(shown[text]) });
};

// A new date for a hearing that waits for one is its successor's.
const editDate = (shown, user) =>
  edit(shown, user, { date: user.date() }, shown.state === 'postponed' && !shown.postponedToId ? {} : { replaces: [dateOf(shown)] });

const togglePrivate = async (shown, user) => ({
  ...(await editField(shown, user, shown.entity === 'note' ? 'offSheet' : 'shared')),
  undo: (later) => togglePrivate(later.screen.live.get(shown.id), later),
});

export default {
  addCase: (user) => add('case', user),
  addHearing: addToCase('hearing'),
  addMeeting: addToCase('meeting'),
  addDeadline: addToCase('deadline'),
  addTodo: addToCase('todo'),
  addLedgerEntry: addToCase('ledgerEntry'),
  addContact: on(is('case'), ({ id }, user) => add('contact', user, { caseIds: [id] })),
  addPersonalEntry: (user) => add('personalEntry', user),
  addClosedDay: (user) => add('closedDay', user),
  addDeadlineSet: (user) => add('deadlineSet', user),
  // There is only one, so a new one takes the place of any that was deleted.
  addHeader: (user) =>
    !user.pick(is('header')) && add('header', user).then(() => ({ revives: true, replaces: textsIn(user.screen.deleted.get(HEADER_ID)) })),
  addNote: on(is('case', 'hearing', 'meeting', 'deadline'), ({ id, entity }, user) => add('note', user, { parentId: id, parentType: entity })),
  addOversizedNote: on(is('case'), async ({ id }, { world, write }) => {
    world.oversized.add(await write((draft) => FORMS.note.save(draft, undefined, { parentType: 'case', text: 'long '.repeat(4000) }, id)));
    return {};
  }),

  editText: on(hasForm, editText),
  editField: on(hasForm, editField),
  emptyField: on(hasForm, emptyField),
  togglePrivate: on(is('note', 'personalEntry'), togglePrivate),
  editDate: on(isItem, editDate),
  editAmount: on(is('ledgerEntry'), (shown, user) => edit(shown, user, { amountMinor: 1 + user.choice })),
  moveSeries: on(
    ({ seriesId }) => seriesId,
    (shown, user) => edit(shown, user, { date: user.date(), following: true }, { moves: true, goesOnIn: shown.seriesId })
  ),
  editSeries: on(
    ({ seriesId }) => seriesId,
    (shown, user) => {
      const { seriesId } = shown;
      const later = followersOf(shown, filter([...user.screen.live.values()], { seriesId, state: 'scheduled' }));
      const changes = { place: user.text(), ...(shown.entity === 'personalEntry' && { shared: !shown.shared }), following: true };
      return edit(shown, user, changes, { replaces: [shown, ...later].map(({ place }) => place), goesOnIn: seriesId });
    }
  ),
  linkContact: on(is('contact'), (shown, user) => {
    const { id } = user.pick(is('case')) ?? {};
    if (!id) return undefined;
    return shown.caseIds.includes(id)
      ? edit(shown, user, { caseIds: shown.caseIds.filter((other) => other !== id) })
      : doing(user, (draft) => linkContact(draft, shown, id));
  }),

  // A form stays open while other things happen, and is saved over a record that may have changed.
  openForm: on(hasForm, (shown, { device }) => {
    device.form = shown;
    return {};
  }),
  saveForm: async (user) => {
    const { form } = user.device;
    user.device.form = undefined;
    const meaning = form && (await [editText, editField, isItem(form) ? editDate : editText][user.choice % 3](form, user));
    return meaning && { ...meaning, asOtherKind: user.screen.own.get(form.id)?.entity !== form.entity && form.id };
  },
};
