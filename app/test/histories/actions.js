// What a user can do on a device. Each action gets the history's `world`, the `device`, its `screen`, and `pick(test)`, which gives
// one of the records on that screen. It tells the oracle only once the planner has accepted it.
import { describeEntity } from '../../src/rules/entities';
import { backUpNow, listBackups, restoreBackup } from '../../src/services/backup/cloudBackups';
import { undoRestore } from '../../src/services/backup/restore';
import { setDone } from '../../src/services/planner/deadlines';
import { markHeld, postponeHearing, undoPostponement } from '../../src/services/planner/hearings';
import { keepContested, keepValue } from '../../src/services/planner/reviewAnswers';
import { datesShown, readScreen, TEXT_FIELDS, valuesShown } from './oracle';

const PER_DEVICE = { calendarEventId: 'per-device', reminderId: 'per-device', deviceContactId: 'per-device', syncState: 'per-device' };

const is =
  (...entities) =>
  ({ entity }) =>
    entities.includes(entity);

const on = (test, act) => (context) => {
  const shown = context.pick(test);
  return shown && act(shown, context);
};

const add = async ({ world, device }, entity, values, parentId) => {
  const text = world.nextText();
  const id = await device.add(entity, { [TEXT_FIELDS[entity]]: text, ...values, ...PER_DEVICE }, { parentId });
  world.ids.push(id);
  world.oracle.wrote(id, text, ...(values.date ? [values.date] : []));
};

const addItem = (entity) =>
  on(is('case'), (owner, context) => add(context, entity, { date: context.world.nextDate(), time: '09:30', durationMin: 30 }, owner.id));

const save = async ({ world, device }, shown, name, value) => {
  await device.store.write((draft) => draft.update(shown, { [name]: value, ...PER_DEVICE }));
  world.oracle.replaced(shown.id, shown[name]);
  world.oracle.wrote(shown.id, value);
};

const editText = (shown, context) => save(context, shown, TEXT_FIELDS[shown.entity], context.world.nextText());
const editDate = (shown, context) => save(context, shown, 'date', context.world.nextDate());

const noteDeletion = async ({ world, device, screen }) => world.oracle.deleted(screen, await readScreen(device.store));

const restoring = async ({ world, device, screen }, restore) => {
  await restore();
  world.oracle.restored(screen, await readScreen(device.store));
};

const anything = () => true;
const isScheduledHearing = ({ entity, state }) => entity === 'hearing' && state === 'scheduled';

export const ACTIONS = {
  addCase: (context) => add(context, 'case', {}),
  addContact: on(is('case'), (owner, context) => add(context, 'contact', { caseIds: [owner.id] })),
  addHearing: addItem('hearing'),
  addMeeting: addItem('meeting'),
  addDeadline: addItem('deadline'),
  addNote: on(is('case', 'hearing', 'meeting', 'deadline'), (parent, context) => add(context, 'note', { parentType: parent.entity }, parent.id)),
  addOversizedNote: on(is('case'), async (parent, { world, device }) => {
    world.oversized.add(await device.add('note', { parentType: 'case', text: 'long '.repeat(4000) }, { parentId: parent.id }));
  }),

  editText: on(anything, editText),
  editDate: on(({ date }) => date, editDate),

  // A form stays open while other things happen, and is saved over a record that may have changed.
  openForm: on(anything, (shown, { device }) => Object.assign(device, { form: shown })),
  saveForm: async (context) => {
    const { form } = context.device;
    context.device.form = undefined;
    if (form) await (form.date && context.choice % 2 ? editDate : editText)(form, context);
  },

  postpone: on(isScheduledHearing, async (shown, { world, device }) => {
    const date = world.nextDate();
    const successorId = await device.store.write((draft) => postponeHearing(draft, shown, { date, reason: 'Judge ill' }));
    if (!world.ids.includes(successorId)) world.ids.push(successorId);
    world.oracle.postponed(shown, successorId);
    world.oracle.wrote(successorId, date);
    world.oracle.wrote(shown.id, shown.date);
  }),
  undoPostponement: on(
    ({ postponedToId }) => postponedToId,
    async (shown, context) => {
      await context.device.store.write((draft) => undoPostponement(draft, shown.id));
      await noteDeletion(context);
    }
  ),
  markHeld: on(isScheduledHearing, async (shown, { world, device }) => {
    await device.store.write((draft) => markHeld(draft, shown, {}));
    world.oracle.wrote(shown.id, shown.date);
    world.oracle.ended(shown);
  }),
  tickDone: on(
    ({ entity, done }) => entity === 'deadline' && !done,
    async (shown, { world, device }) => {
      await device.store.write((draft) => setDone(draft, shown, true));
      world.oracle.wrote(shown.id, shown.date);
    }
  ),
  toggleArchive: on(is('case'), ({ id, status }, { device }) => device.edit(id, { status: status === 'active' ? 'archived' : 'active' })),

  remove: on(anything, async ({ id }, context) => {
    await context.device.remove(id);
    for (const record of await noteDeletion(context)) context.world.oracle.ended(record);
  }),
  undelete: async ({ world, device, choice }) => {
    const trash = (await device.store.records('SELECT data FROM records WHERE deletedAt IS NOT NULL')).filter(({ undone }) => !undone);
    const ids = world.ids.filter((id) => trash.some((record) => record.id === id));
    if (ids.length) await device.store.write((draft) => draft.undelete(ids[choice % ids.length]));
  },

  settleConflict: on(
    ({ conflicts }) => conflicts,
    async (shown, { world, device, choice }) => {
      const [field, rivals] = Object.entries(shown.conflicts)[0];
      const { value } = rivals[choice % rivals.length];
      await keepValue(device.store, shown, field, value);
      const isDate = field === describeEntity(shown.entity).dateField;
      if (field === 'state') world.oracle.ended(shown);
      if (!isDate && field !== TEXT_FIELDS[shown.entity]) return;
      world.oracle.replaced(shown.id, ...valuesShown(shown).filter((other) => datesShown(shown).includes(other) === isDate));
      if (value !== null) world.oracle.wrote(shown.id, isDate ? value[0] : value);
    }
  ),
  settleContested: on(
    ({ contested }) => contested,
    (shown, { device }) => keepContested(device.store, shown)
  ),

  backUp: ({ device }) => backUpNow(device.store, device.session),
  restore: async (context) => {
    const { store, session } = context.device;
    const backups = await listBackups(session);
    if (backups.length) await restoring(context, () => restoreBackup(store, session, backups[context.choice % backups.length].id));
  },
  undoRestore: (context) => restoring(context, () => undoRestore(context.device.store)),
};
