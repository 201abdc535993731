export {
  forgetSlots as forgetEntries,
  forSlots as forEntries,
  loadSlots as loadEntries,
  queueSlots as queueEntries,
  saveSlots as saveEntries,
  selectSlots as selectEntries,
} from './slots';
