// The one description of a day's sheet. The page and the mail only set it out.
import countBy from 'lodash/countBy';
import { joinParts, plural, squash } from '../words/text';
import { isolate } from './direction';
import { describeItem } from './items';
import { letterheadOf } from './letterhead';

/** Courts in the order of their first hearing, then all that is not in a court. */
const groupByCourt = (entries) => {
  const courts = new Map();
  const unplaced = { heading: 'Court not given', entries: [] };
  const others = { heading: 'Meetings and deadlines', entries: [] };
  for (const entry of entries) {
    const court = entry.item.entity === 'hearing' && entry.legalCase?.court;
    if (court) {
      const key = squash(court);
      if (!courts.has(key)) courts.set(key, { heading: isolate(court), entries: [] });
      courts.get(key).entries.push(entry);
    } else {
      (entry.item.entity === 'hearing' ? unplaced : others).entries.push(entry);
    }
  }
  return [...courts.values(), unplaced, others];
};

const summarise = (items) => {
  const counts = countBy(items, ({ kind, fate }) => (fate ? 'off' : kind.toLowerCase()));
  const kinds = ['hearing', 'meeting', 'deadline'].map((kind) => counts[kind] && plural(counts[kind], kind));
  return joinParts(...kinds, counts.off && `${counts.off} postponed or cancelled`);
};

const isolateLetterhead = ({ heading, under, reach, logo }) => ({
  heading: isolate(heading),
  under: isolate(under),
  reach: reach.map(isolate),
  logo,
});

const describeSync = ({ signedIn, lastSyncedAt }, formats) =>
  signedIn && (lastSyncedAt ? `This device last synced ${formats.instant(lastSyncedAt)}` : 'This device has not synced yet');

/** `day` is what `readSheetDay` gives, and `options` what `sheetOptions` does. */
export const describeSheet = (day, { groupBy, withNotes, paper }, formats) => {
  const groups = (groupBy === 'court' ? groupByCourt(day.entries) : [{ entries: day.entries }])
    .filter(({ entries }) => entries.length)
    .map(({ heading, entries }) => ({ heading, items: entries.map((entry) => describeItem(entry, day, { withNotes }, formats)) }));
  return {
    name: `Daily sheet ${day.date}`,
    longDate: formats.longDate(day.date),
    shortDate: formats.date(day.date),
    paper,
    letterhead: isolateLetterhead(letterheadOf(day.header)),
    summary: summarise(groups.flatMap(({ items }) => items)),
    groups,
    closing: joinParts(
      plural(day.entries.length, 'item'),
      !withNotes && 'Notes left out',
      `Made ${formats.instant(day.readAt)}`,
      describeSync(day, formats)
    ),
  };
};
