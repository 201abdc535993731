import { addMinutes } from '../calendar/dates';
import entity from '../entities/hearing';
import { describeState, isUndated, reasonOf } from '../hearings';
import { isolate, labelled } from '../sheet/direction';
import { joinParts } from '../words/text';

/** What a hearing with no duration counts as. */
export const USUAL_MINUTES = 60;

const isCalledOff = ({ state }) => state === 'postponed' || state === 'cancelled';

/** In a day it leads with its case; elsewhere with its purpose. */
const row = ({ item, legalCase, time, continues }, { formats, inDay }) => {
  const purpose = entity.title(item);
  const start = { date: item.date, time: inDay && !continues ? time : item.time };
  const until = start.time && item.durationMin && `until ${formats.time(addMinutes(start, item.durationMin).time)}`;
  if (!inDay) {
    return {
      title: purpose,
      subtitle: joinParts(item.time ? formats.time(item.time) : 'No time yet', until, item.room),
      detail: joinParts(reasonOf(item), item.outcome),
    };
  }
  return {
    untimed: continues ? 'Continues' : 'No time',
    title: legalCase?.title ?? purpose,
    subtitle: joinParts(legalCase && purpose, !item.purpose && legalCase?.number, isCalledOff(item) ? reasonOf(item) : until),
    detail: !isCalledOff(item) && joinParts(item.room, legalCase?.court, item.outcome),
  };
};

const tags = (item, { formats }) => {
  if (item.state === 'scheduled') return [];
  const look = item.state === 'held' ? { icon: 'check' } : { tone: isUndated(item) ? 'warning' : 'muted' };
  return [{ ...look, label: describeState(item, formats) }];
};

const describePrevious = (hearing, formats) => {
  const when = hearing.state === 'scheduled' ? formats.date(hearing.date) : `${formats.date(hearing.date)}, ${hearing.state}`;
  const said = joinParts(reasonOf(hearing), hearing.outcome);
  return said ? `${when}: ${isolate(said)}` : when;
};

const sheetLine = ({ item, legalCase }, { previous }, formats) => ({
  kind: 'Hearing',
  title: isolate(legalCase?.title ?? entity.title(item)),
  subtitle: legalCase && isolate(item.purpose),
  where: labelled([
    ['Court', isolate(legalCase?.court)],
    ['Room', isolate(item.room)],
    ['Judge', isolate(legalCase?.judge)],
  ]),
  facts: labelled([
    ['For', isolate(legalCase?.client)],
    ['Against', isolate(legalCase?.opposingParty)],
    ['Previous', previous[item.id] && describePrevious(previous[item.id], formats)],
  ]),
  outcome: isolate(item.outcome),
  ...(isCalledOff(item) && { fate: describeState(item, formats), reason: isolate(reasonOf(item)) }),
});

export default {
  inCourt: true,
  isCalledOff,
  minutesTaken: ({ durationMin }) => durationMin ?? USUAL_MINUTES,
  row,
  tags,
  sheetLine,
  event: ({ item, legalCase }) => !isCalledOff(item) && { location: joinParts(legalCase?.court, item.room) },
};
