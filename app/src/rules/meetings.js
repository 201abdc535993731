import { t } from '@lingui/core/macro';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';
import { z } from 'zod';
import { addDays, addMinutes } from './calendar/dates';
import { describeEntity } from './entities';
import { LIMITS } from './entities/fields';
import meetingEntity from './entities/meeting';
import { momentsOf } from './items/days';
import { USUAL_MINUTES } from './personalEntries';
import { withLabel } from './words/phrases';
import { joinParts } from './words/text';

export const whenSchema = z.object(pick(meetingEntity.fields, 'date', 'time', 'durationMin'));

export const endOf = (meeting) => addMinutes(meeting, meeting.durationMin ?? USUAL_MINUTES);

/** The end that falls on the morning after. While devices disagree on the start, that may be the end of the rival one. */
export const overnightEndOf = (meeting) => endOf({ ...meeting, ...maxBy(momentsOf(meeting), ({ time }) => time) });

/** "14:00 – 15:00", with a word when the end is on the next day. */
export const describeHours = (start, end, formats) => {
  const hours = `${formats.time(start.time)} – ${formats.time(end.time)}`;
  return end.date === start.date ? hours : t({ message: `${hours} the next day`, comment: 'As in 23:00 – 01:00 the next day' });
};

/** It has none if another device took its time away while it was still another kind. */
export const describeMeetingHours = (meeting, formats) => meeting.time && describeHours(meeting, endOf(meeting), formats);

/** For a toast or a question: "Conference · Smith v. Roe · 9 Mar 2027, 14:00". */
export const nameItem = (item, legalCase, formats) => joinParts(describeEntity(item.entity).title(item), legalCase?.title, formats.moment(item));

const followUpSubject = (subject) => {
  const followUp = t({ message: 'Follow-up', comment: 'The subject of a meeting that follows another' });
  if (!subject) return followUp;
  return subject.startsWith(followUp) ? subject : withLabel(followUp, subject).slice(0, LIMITS.line);
};

/** Where the form for a meeting's follow-up starts: the same people, place and hour, a week on. */
export const followUpOf = (meeting, today) => ({
  ...pick(meeting, 'time', 'durationMin', 'place', 'attendeeIds'),
  reminderOffsetMin: meeting.reminderOffsetMin ?? null,
  date: addDays(max([meeting.date, today]), 7),
  subject: followUpSubject(meeting.subject),
});
