// What the sheet says of one item.
import { addMinutes } from '../calendar/dates';
import { kindOf } from '../items';
import { momentsOf } from '../items/days';
import { flagsOf } from '../items/flags';
import { isolate } from './direction';

const describeTimes = ({ item, time, continues }, date, untimed, formats) => {
  if (continues) {
    const ends = momentsOf(item).map((start) => start.time && addMinutes(start, item.durationMin));
    return { from: 'Continues', to: `until ${formats.time(ends.find((end) => end?.date === date).time)}` };
  }
  if (!time) return { from: untimed };
  const end = item.durationMin && addMinutes({ date, time }, item.durationMin);
  return { from: formats.time(time), to: end && `to ${formats.time(end.time)}${end.date === date ? '' : ' next day'}` };
};

// While devices disagree on "Keep off the sheet", the note stays off.
const mayBePrinted = (note) => !note.offSheet && !note.conflicts?.offSheet;

export const describeItem = (entry, day, { withNotes }, formats) => {
  const { untimed = 'No time', ...line } = kindOf(entry.item).sheetLine(entry, day, formats);
  return {
    ...line,
    ...describeTimes(entry, day.date, untimed, formats),
    caseNumber: isolate(entry.legalCase?.number),
    flags: flagsOf(entry, formats).map(({ label }) => label),
    notes: withNotes ? (day.notes[entry.item.id] ?? []).filter(mayBePrinted).map((note) => note.text) : [],
  };
};
