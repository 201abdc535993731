// ios/LegalCasePlanner/PlannerReminders.m over lists in memory.
import { NativeModules, Platform } from 'react-native';

export const remindersApp = {
  reset() {
    Object.assign(this, { built: true, allowed: null, answer: true, lists: [{ id: 'L0', title: 'Reminders' }], reminders: [], lastId: 0 });
  },
  remindersIn(title) {
    return this.reminders.filter(({ listId }) => this.lists.some((list) => list.id === listId && list.title === title));
  },
};
remindersApp.reset();

const requireList = (listId) => {
  if (!remindersApp.allowed || !remindersApp.lists.some(({ id }) => id === listId)) throw new Error('The reminder list is gone.');
};

const add = (list, values) => {
  list.push({ ...values, id: `R${++remindersApp.lastId}` });
  return list.at(-1).id;
};

const nativeModule = {
  isAllowed: async () => remindersApp.allowed === true,
  requestAccess: async () => (remindersApp.allowed ??= remindersApp.answer),
  findLists: async () => (remindersApp.allowed ? [...remindersApp.lists] : []),
  createList: async (title) => add(remindersApp.lists, { title }),
  findReminders: async (listId) => {
    requireList(listId);
    return remindersApp.reminders.filter((reminder) => reminder.listId === listId).map(({ id, notes }) => ({ id, notes }));
  },
  addReminder: async (details) => {
    requireList(details.listId);
    return add(remindersApp.reminders, details);
  },
  removeReminder: async (reminderId) => {
    remindersApp.reminders = remindersApp.reminders.filter(({ id }) => id !== reminderId);
  },
};

Object.defineProperty(NativeModules, 'PlannerReminders', { get: () => (Platform.OS === 'ios' && remindersApp.built ? nativeModule : null) });
