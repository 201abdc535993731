import { t } from '@lingui/core/macro';
import map from 'lodash/map';
import { wallClockAt } from '../../rules/calendar/dates';
import { invitationOf, isOff, lastToldOf, newsOf, removedFrom, valuesOfTold, zoneOf } from '../../rules/calendar/invitation';
import { HEADER_ID } from '../../rules/entities/header';
import { Refusal } from '../../rules/refusal';
import { loadLanguage } from '../../rules/words/languages';
import { languageOfMail, writeIn } from '../../rules/words/readers';
import { listAttendees } from '../planner/diary/meetings';
import { getRecord, getRecords } from '../planner/records';
import { IN_LIST } from '../store/sql';

/**
 * `{ message, sent }`: the mail for the composer, and what `recordInvitation` stores once it has gone. The time is read in
 * `timeZone` if given, or else in that of the last invitation, or else in the device's. It is in its readers' language,
 * unless a `language` is given.
 */
export const prepareInvitation = async (store, meeting, { locale, language: chosen, deviceZone, timeZone, toRemoved }) => {
  // Another device may have edited it while it was still a personal entry of a whole day.
  if (!meeting.time || !meeting.durationMin) throw new Refusal(t`Give this meeting a time and a duration first.`);
  if (meeting.conflicts?.startsAt && !toRemoved && !isOff(meeting)) {
    throw new Refusal(t`Your devices disagree on when this meeting is. Settle that in Needs review first.`);
  }
  const [{ writeInvitation }, attendees, sender] = await Promise.all([
    import('../../rules/calendar/ics'),
    listAttendees(store, meeting.attendeeIds),
    getRecord(store, HEADER_ID),
  ]);
  const zone = timeZone ?? zoneOf(meeting, deviceZone);
  const readers = toRemoved ? Object.values(await getRecords(store, map(removedFrom(meeting, attendees), 'id'))) : attendees;
  const language = chosen ?? languageOfMail(readers);
  await loadLanguage(language);
  const { mail, method, event, sent } = writeIn(language, locale, (formats) =>
    invitationOf({ meeting, attendees, sender, toRemoved, formats, timeZone: zone, now: store.now() })
  );
  const text = writeInvitation({ method, event });
  return { message: { ...mail, attachments: [{ name: 'invitation.ics', type: 'text/calendar', method, text }] }, sent };
};

/** The meeting may be deleted, or its case archived, and stays so. */
export const recordInvitation = (draft, id, sent) => draft.annotate(id, sent);

/** Stops offering a cancellation to these people. */
export const leaveUntold = (draft, meeting, people) => {
  const told = lastToldOf(meeting, []);
  return draft.annotate(meeting.id, valuesOfTold({ ...told, people: told.people.filter(({ id }) => !people.some((one) => one.id === id)) }));
};

/**
 * [{ meeting, legalCase }], by date: the meetings among `ids` or in those cases, deleted ones too, whose attendees expect them on a
 * day still to come and have not heard the latest. With `onlyOff`, just the ones that will not take place.
 */
export const listUntold = async (store, ids, { onlyOff = true } = {}) => {
  const rows = await store.all(
    `SELECT meeting.data AS meeting, owner.data AS owner FROM records meeting LEFT JOIN records owner ON owner.id = meeting.parentId
     WHERE (meeting.id ${IN_LIST} OR meeting.parentId ${IN_LIST}) AND +meeting.entity = 'meeting' AND meeting.data ->> 'invitedTo' IS NOT NULL
     ORDER BY meeting.sortKey`,
    [JSON.stringify(ids), JSON.stringify(ids)]
  );
  const today = wallClockAt(store.now()).date;
  const untold = [];
  for (const row of rows) {
    const meeting = JSON.parse(row.meeting);
    if (meeting.state === 'held' || lastToldOf(meeting, []).date < today || (onlyOff && !isOff(meeting))) continue;
    if (newsOf(meeting, await listAttendees(store, meeting.attendeeIds)).length) untold.push({ meeting, legalCase: JSON.parse(row.owner) });
  }
  return untold;
};
