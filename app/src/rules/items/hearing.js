import { t } from '@lingui/core/macro';
import { addMinutes } from '../calendar/dates';
import entity from '../entities/hearing';
import { describePrevious, describeState, isUndated, isWithdrawn, reasonOf, roomOf } from '../hearings';
import { isCutShort } from '../hearings/trials';
import { isolate, labelled } from '../sheet/direction';
import { joinParts } from '../words/text';
import { daysOf, describeDayOf, lastDayOf, mergeDays } from './days';

/** What a hearing with no duration counts as. */
export const USUAL_MINUTES = 60;

// While devices disagree, it counts as going ahead if any of them says so.
const isOpen = (hearing) => [hearing, ...(hearing.dispute?.sittings ?? [])].some(({ state }) => state === 'scheduled');

const isCalledOff = (hearing) => isWithdrawn(hearing) || !(isOpen(hearing) || hearing.state === 'held' || isCutShort(hearing));

const sittingDaysOf = (hearing) => {
  if (isWithdrawn(hearing)) return [];
  if (!hearing.dispute) return daysOf(hearing);
  const sittings = [hearing, ...hearing.dispute.sittings].map((sitting) => ({
    ...hearing,
    time: undefined,
    lastDate: undefined,
    ...sitting,
    conflicts: undefined,
  }));
  return mergeDays(sittings.flatMap(daysOf));
};

/** In a day it leads with its case; elsewhere with its purpose. */
const row = ({ item, legalCase, time, continues }, { formats, inDay }) => {
  const purpose = entity.title(item);
  const start = { date: item.date, time: inDay && !continues ? time : item.time };
  const until = start.time && item.durationMin && t`until ${{ time: formats.time(addMinutes(start, item.durationMin).time) }}`;
  if (!inDay) {
    return {
      title: purpose,
      subtitle: joinParts(
        item.time ? formats.time(item.time) : item.state === 'scheduled' && t`No time yet`,
        until,
        lastDayOf(item) > item.date && t`to ${{ date: formats.date(lastDayOf(item)) }}`,
        item.room
      ),
      detail: joinParts(reasonOf(item), item.outcome),
    };
  }
  return {
    untimed: continues ? t`Continues` : t`No time`,
    title: legalCase?.title ?? purpose,
    subtitle: joinParts(legalCase && purpose, !item.purpose && legalCase?.number, isCalledOff(item) ? reasonOf(item) : until),
    detail: !isCalledOff(item) && joinParts(item.listNumber && t`No. ${{ listNumber: item.listNumber }}`, item.room, legalCase?.court, item.outcome),
  };
};

const tags = (item, { formats }) => {
  if (isOpen(item)) return [];
  const look = item.state === 'held' ? { icon: 'check' } : { tone: isUndated(item) ? 'warning' : 'muted' };
  return [{ ...look, label: describeState(item, formats) }];
};

const sheetLine = ({ item, legalCase, ...day }, { previous }, formats) => ({
  kind: t`Hearing`,
  title: isolate(legalCase?.title ?? entity.title(item)),
  subtitle: joinParts(legalCase && isolate(item.purpose), describeDayOf(day)) || undefined,
  position: item.listNumber && t`No. ${{ listNumber: isolate(item.listNumber) }}`,
  place: isolate(legalCase?.court),
  where: labelled([
    [t`Room`, isolate(roomOf(item))],
    [t`Judge`, isolate(legalCase?.judge), { isMinor: true }],
  ]),
  facts: labelled([
    [t({ message: 'For', context: 'before the client’s name' }), isolate(legalCase?.client)],
    [t`Our side`, isolate(legalCase?.ourSide), { isMinor: true }],
    [t({ message: 'Against', comment: 'Before the opposing party’s name' }), isolate(legalCase?.opposingParty), { isMinor: true }],
    [t`Stage`, isolate(legalCase?.stage), { isMinor: true }],
    [t`Our reference`, isolate(legalCase?.reference), { isMinor: true }],
    [t({ message: 'Previous', context: 'the hearing before this one' }), previous[item.id] && describePrevious(previous[item.id], formats, isolate)],
  ]),
  state: !isOpen(item) && describeState(item, formats),
  said: isolate(joinParts(reasonOf(item), item.outcome)),
});

export default {
  inCourt: true,
  isOpen,
  isCalledOff,
  daysOf: sittingDaysOf,
  minutesTaken: ({ durationMin }) => durationMin ?? USUAL_MINUTES,
  row,
  tags,
  sheetLine,
  event: ({ item, legalCase }) => !isCalledOff(item) && { location: joinParts(legalCase?.court, item.room) },
};
