import { columnsOf } from './columns';

const OWN = 'Added, Last changed, Needs review, Sample, Planner ID';

// Users' programs read these by position. When this test fails, mend the code.
const RELEASED = {
  case: `Title, Case number, Court, Judge, Client, Opposing party, Status, Counting method, Counting region, Client contact ID,
    Archived at, Put off until, ${OWN}`,
  hearing: `Case, Case number, Date, Time, Last day, Duration (minutes), List number, Court room, Purpose, Outcome, Status,
    Reason for postponing, Reason for cancelling, Was undated, Previous ID, After ID, Relisted, Took over, Undone, Put off until,
    ${OWN}, Case ID`,
  meeting: `Case, Case number, Subject, Date, Time, Duration (minutes), Place, Attendees, Reminder (minutes before), Status, Attendee IDs,
    Invitation sequence, Invited to, Invited, Series ID, Series week, Repeat, Moved alone, ${OWN}, Case ID`,
  deadline: `Case, Case number, Date, Time, Description, Reminder (minutes before), Done, Critical, Count, Tied days, Warning seen,
    Working, Tied hearing ID, Put off until, Put off over, ${OWN}, Case ID`,
  personalEntry: `Title, Date, Time, Duration (minutes), Last day, Place, Details, Away, Shared, Reminder (minutes before), Status, Series ID,
    Series week, Repeat, Moved alone, ${OWN}`,
  todo: `Case, Case number, Description, Done, ${OWN}, Case ID`,
  note: `Case, Case number, On, Kind of record that it is on, Text, Kept off the daily sheet, Minutes of the meeting, ${OWN},
    On ID`,
  contact: `Name, Role, Phone, E-mail, Address, Cases, Case IDs, ${OWN}`,
  ledgerEntry: `Case, Case number, Date, Type, Amount, Currency, Category, Description, ${OWN}, Case ID`,
  header: `Name, Title, Practice name, Practice address, Phone, E-mail, Logo, ${OWN}`,
  preferences: `Currency, Counting method, Counting region, Weekend, ${OWN}`,
  closedDay: `Date, Last day, Name, Kind, Counting method, Counting region, ${OWN}`,
  deadlineSet: `Name, Lines, ${OWN}`,
  device: `Name, ${OWN}`,
};

test.each(Object.keys(RELEASED))('the table of each %s starts with the columns of release 1.1.0', (entity) => {
  const released = RELEASED[entity].split(/,\s+/);
  const headings = columnsOf(entity).map(({ heading }) => heading);
  expect(headings.slice(0, released.length)).toEqual(released);
});
