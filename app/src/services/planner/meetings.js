import omit from 'lodash/omit';
import { IN_LIST } from '../store/sql';
import { addNote, saveWithNotes } from './notes';
import { listOpenFirst } from './openFirst';

export const listCaseMeetings = (db, { today, ...page }) => listOpenFirst(db, page, { status: 'scheduled', from: today });

export const saveMeeting = (draft, { shown, caseId }, values) =>
  saveWithNotes(draft, { entity: 'meeting', shown, caseId }, omit(values, 'state', 'invitationSequence', 'invitedTo'));

/** Writes the date again, so that a move made on another device meanwhile comes up for review. */
export const setMeetingState = (draft, shown, state) => draft.update(shown, { state }, { rewrite: ['startsAt'] });

export const markHeld = async (draft, shown, { minutes, offSheet }) => {
  await setMeetingState(draft, shown, 'held');
  await addNote(draft, shown, minutes, { offSheet, isMinutes: true });
};

export const listAttendees = (db, ids) => db.records(`SELECT data FROM live WHERE id ${IN_LIST} ORDER BY sortKey`, [JSON.stringify(ids)]);
