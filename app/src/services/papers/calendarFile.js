/* global crypto */
import ical from 'ical-generator';
import { v4 as uuid } from 'uuid';

// ical-generator calls this for every event, and Hermes lacks it. Given options, uuid does not call it back.
crypto.randomUUID ??= () => uuid({});

const methodOf = ({ status, organizer }) => {
  if (!organizer) return 'PUBLISH';
  return status === 'CANCELLED' ? 'CANCEL' : 'REQUEST';
};

/** One event as the text of an .ics file, with its times in UTC. */
export const writeCalendarFile = (event) =>
  `${ical({ prodId: '//Legal Case Planner//Meetings//EN', method: methodOf(event), events: [event] }).toString()}\r\n`;
