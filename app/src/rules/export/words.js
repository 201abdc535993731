// What the export calls its tables, columns and codes. Programs read the English, which so may not change.
import { t } from '@lingui/core/macro';

/** They name a workbook's sheets, so each is at most 31 characters, none of them : \ / ? * [ or ]. */
export const TABLE_NAMES = {
  attachment: () => t`Documents`,
  case: () => t`Cases`,
  closedDay: () => t`Closed days`,
  conflicts: () => t`Needs review`,
  contact: () => t`Contacts`,
  deadline: () => t`Deadlines`,
  deadlineSet: () => t`Deadline sets`,
  device: () => t`Devices`,
  header: () => t({ message: 'Headers', comment: 'Letterheads' }),
  hearing: () => t`Hearings`,
  history: () => t`History`,
  ledgerEntry: () => t`Ledger entries`,
  meeting: () => t`Meetings`,
  note: () => t`Notes`,
  personalEntry: () => t`Personal entries`,
  preferences: () => t`Settings`,
  todo: () => t`To-dos`,
};

/** For the fields that have no name in Needs review, or one that would not head a column. */
export const HEADINGS = {
  acceptedAway: () => t({ message: 'Accepted away', comment: 'The user accepted a date that falls while they are away' }),
  added: () => t({ message: 'Lengthening', comment: 'Of a repeating series' }),
  advanceDoneFor: () => t({ message: 'Advance done for', comment: 'The due date for which the advance date was ticked' }),
  amountMinor: () => t`Amount`,
  archivedAt: () => t`Archived at`,
  attendeeIds: () => t`Attendees`,
  caseIds: () => t`Cases`,
  count: () => t({ message: 'Count', context: 'how a deadline is counted' }),
  countingMethod: () => t`Counting method`,
  countingRegion: () => t`Counting region`,
  coveredById: () => t`Covered by`,
  currency: () => t`Currency`,
  date: () => t`Date`,
  durationMin: () => t`Duration (minutes)`,
  invitationSequence: () => t({ message: 'Invitation sequence', comment: 'Its revision number' }),
  invited: () => t({ message: 'Invited', context: 'what the last invitation said' }),
  invitedTo: () => t`Invited to`,
  lastDate: () => t`Last day`,
  leftOut: () => t`Left out`,
  lines: () => t({ message: 'Lines', comment: 'Of a deadline set' }),
  listedUntil: () => t({ message: 'Listed until', comment: 'The last day for which a hearing was set down' }),
  mergedInto: () => t`Merged into`,
  mergeSaw: () => t({ message: 'Merge saw', comment: 'The state of a record when it was merged into another' }),
  movedAlone: () => t({ message: 'Moved alone', comment: 'Apart from the rest of its series' }),
  notInherited: () => t({ message: 'Not inherited', comment: 'What a new date does not take over from the hearing before it' }),
  ofSeries: () => t({ message: 'Of series', comment: 'The values that come from its series' }),
  parentType: () => t`Kind of record that it is on`,
  relisted: () => t({ message: 'Relisted', comment: 'A hearing that was given a new date' }),
  reminderOffsetMin: () => t`Reminder (minutes before)`,
  seriesChanges: () => t`Series changes`,
  seriesWeek: () => t`Series week`,
  shared: () => t({ message: 'Shared', context: 'not private' }),
  snoozedOver: () => t({ message: 'Put off over', comment: 'The matter about which a warning was snoozed' }),
  snoozedUntil: () => t({ message: 'Put off until', comment: 'Snoozed' }),
  state: () => t`Status`,
  tiedDays: () => t({ message: 'Tied days', comment: 'Days counted from a hearing' }),
  tiedHearingId: () => t`Tied hearing ID`,
  tookOver: () => t`Took over`,
  undone: () => t({ message: 'Undone', context: 'a step that was taken back' }),
  unpaid: () => t`Entered as unpaid`,
  warningSeen: () => t`Warning seen`,
  wasUndated: () => t`Was undated`,
  weekend: () => t`Weekend`,
  working: () => t({ message: 'Working', context: 'how a deadline was counted' }),
};

/** A field that holds ids has this column, and one of their titles too if it is in HEADINGS. */
export const ID_HEADINGS = {
  afterId: () => t({ message: 'After ID', comment: 'The ID of the hearing that it follows' }),
  attendeeIds: () => t`Attendee IDs`,
  caseIds: () => t`Case IDs`,
  clientContactId: () => t`Client contact ID`,
  coveredById: () => t`Covered by ID`,
  previousId: () => t({ message: 'Previous ID', comment: 'The ID of the hearing that was postponed to it' }),
  seriesId: () => t`Series ID`,
};

const CODES = {
  active: () => t({ message: 'active', context: 'cell of an export' }),
  archived: () => t({ message: 'archived', context: 'cell of an export' }),
  scheduled: () => t({ message: 'scheduled', context: 'cell of an export' }),
  held: () => t({ message: 'held', context: 'cell of an export' }),
  postponed: () => t({ message: 'postponed', context: 'cell of an export' }),
  cancelled: () => t({ message: 'cancelled', context: 'cell of an export' }),
  withdrawn: () => t({ message: 'withdrawn', context: 'cell of an export' }),
  income: () => t({ message: 'income', context: 'cell of an export' }),
  expense: () => t({ message: 'expense', context: 'cell of an export' }),
};

/** A status, or a ledger entry's type. */
export const writeCode = (code) => CODES[code]?.() ?? code;
