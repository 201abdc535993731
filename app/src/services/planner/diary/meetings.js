import difference from 'lodash/difference';
import omit from 'lodash/omit';
import { lastToldOf, valuesOfTold } from '../../../rules/calendar/invitation';
import { describeEntity } from '../../../rules/entities';
import { IN_LIST } from '../../store/sql';
import { linkContact } from '../contacts';
import { addNote, saveWithNotes } from '../notes';
import { listOpenFirst } from '../openFirst';
import { saveInSeries, setStates } from './series';

export const listCaseMeetings = (db, { today, ...page }) => listOpenFirst(db, page, { status: 'scheduled', from: today });

export const listAttendees = (db, ids) => db.records(`SELECT data FROM live WHERE id ${IN_LIST} ORDER BY sortKey`, [JSON.stringify(ids)]);

/** An invitation that was kept without its people went to the attendees as they are before this edit. */
const whoWasInvited = async (db, shown) =>
  shown?.invitedTo && !shown.invited && { invited: valuesOfTold(lastToldOf(shown, await listAttendees(db, shown.attendeeIds))).invited };

/** Returns what `saveInSeries` does. A new attendee who is not yet a contact of the case becomes one. */
export const saveMeeting = async (draft, { shown, caseId = shown.caseId }, { repeat, ...values }) => {
  const own = omit(values, 'state', describeEntity('meeting').quiet);
  const invited = await whoWasInvited(draft, shown);
  const saved = await saveInSeries(draft, shown, { ...own, repeat }, (one) =>
    saveWithNotes(draft, { entity: 'meeting', shown, caseId }, { ...one, ...invited })
  );
  for (const contact of await listAttendees(draft, difference(values.attendeeIds, shown?.attendeeIds))) {
    if (!contact.caseIds.includes(caseId)) await linkContact(draft, contact, caseId);
  }
  return saved;
};

export const setMeetingState = (draft, shown, state) => setStates(draft, [shown], state);

export const markHeld = async (draft, shown, { minutes, offSheet }) => {
  await setMeetingState(draft, shown, 'held');
  await addNote(draft, shown, minutes, { offSheet, isMinutes: true });
};
