// For tests of what the planner puts on the device.
import { values as settings } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { calendarApp } from 'react-native-calendar-events';
import { contactsApp } from 'react-native-contacts';
import { notificationCentre } from '@notifee/react-native';
import { remindersApp } from '../__mocks__/PlannerReminders';
import { mergeDocuments } from '../src/rules/documents/document';
import { followChange } from '../src/services/device/refresh';
import { getRecord } from '../src/services/planner/records';
import { loadSlots, saveSlots, selectSlots } from '../src/services/store/slots';
import { openTestStore } from './sqlite';
import { travelTo } from './travel';

export { calendarApp, contactsApp, notificationCentre, remindersApp, travelTo };

export const PLATFORMS = ['ios', 'android'];
export const EVENTS = 'Planner – Hearings & Meetings';
export const DEADLINES = 'Planner – Deadlines';

afterEach(() => jest.restoreAllMocks());

export const setClock = (instant) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));

export const resetDeviceApps = () => [calendarApp, contactsApp, notificationCentre, remindersApp].forEach((app) => app.reset());

/** A store with no screens, whose every write is followed onto the device before it resolves. */
export const openPlanner = async () => {
  const store = await openTestStore({ now: () => Date.now() });
  let following;
  store.subscribe((change) => {
    following = Promise.all([following, followChange(store, change)]);
  });
  const followed = async (work) => {
    const result = await work;
    await following;
    return result;
  };
  const write = (work) => followed(store.write(work));
  return {
    store,
    write,
    add: (entity, values, parentId) => write((draft) => draft.create(entity, values, { parentId })),
    edit: (id, changes) => write(async (draft) => draft.update(await getRecord(draft, id), changes)),
    remove: (id) => write((draft) => draft.remove(id)),
    /** Takes in another store's records, as a sync does. */
    receiveFrom: async (other) => {
      const remote = await selectSlots(other, '');
      const merging = store.transaction(async (tx) => {
        for (const { id, entity, document } of remote) {
          const [local] = await loadSlots(tx, [id]);
          await saveSlots(tx, [local ? { ...local, document: mergeDocuments(document, local.document) } : { id, entity, document }]);
        }
      });
      await followed(merging);
    },
    /** Makes `changes` on another device, and syncs them in after `meanwhile` has run here. */
    async editElsewhere(id, changes, meanwhile = () => {}) {
      const other = await openTestStore({ now: () => Date.now() });
      const copies = (await selectSlots(store, '')).map((slot) => ({ id: slot.id, entity: slot.entity, document: slot.document }));
      await other.transaction((tx) => saveSlots(tx, copies));
      await other.write(async (draft) => draft.update(await getRecord(draft, id), changes));
      await meanwhile();
      await this.receiveFrom(other);
    },
  };
};

/** A new phone in London on the morning of 1 February 2027, with one case. */
export const newPhone = async (platform) => {
  Platform.OS = platform;
  travelTo('Europe/London');
  setClock('2027-02-01T08:00:00Z');
  resetDeviceApps();
  settings.clear();
  const planner = await openPlanner();
  return { ...planner, caseId: await planner.add('case', { title: 'Smith v. Roe', court: 'High Court' }) };
};
