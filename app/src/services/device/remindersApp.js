// iOS's Reminders, through the app's own native module, in the same terms as calendarApp.js.
import { NativeModules } from 'react-native';
import { markIn, notesFor } from '../../rules/calendar/deviceEvents';

const reminders = () => NativeModules.PlannerReminders;

/** Android has no such app, and an iOS build may lack the module. */
export const hasRemindersApp = () => Boolean(reminders());

export default {
  isAllowed: () => reminders().isAllowed(),
  requestAccess: () => reminders().requestAccess(),
  listSections: () => reminders().findLists(),
  createSection: ({ title }) => reminders().createList(title),

  // The whole list comes in one call, so nothing is left to find singly.
  listEvents: async (listId) => (await reminders().findReminders(listId)).map(({ id, notes }) => ({ id, mark: markIn(notes) })),
  findEvent: async () => null,
  wasMoved: () => false,

  saveEvent: (listId, { title, mark, date, time }) => {
    const due = [...date.split('-'), ...(time?.split(':') ?? [])].map(Number);
    return reminders().addReminder({ listId, title, due, notes: notesFor(mark) });
  },

  removeEvent: (id) => reminders().removeReminder(id),
};
