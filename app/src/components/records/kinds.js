import { deadlineTags } from './deadlineTags';
import DoneBox from './DoneBox';
import WhatHappened from './WhatHappened';

/**
 * Each entity's icon, and the screen that opens one of its records by `{ id }`. An item's row may end in a `Control`, and
 * `liveTags(item)` gives the tags that have to read other records.
 */
export const KINDS = {
  case: { icon: 'briefcase-outline', screen: 'CaseDetail' },
  hearing: { icon: 'gavel', screen: 'HearingDetail', Control: WhatHappened },
  meeting: { icon: 'account-group-outline', screen: 'MeetingDetail' },
  deadline: { icon: 'flag-outline', screen: 'DeadlineDetail', Control: DoneBox, liveTags: deadlineTags },
  personalEntry: { icon: 'account-clock-outline', screen: 'PersonalEntryDetail' },
  todo: { icon: 'checkbox-marked-circle-outline', screen: 'TodoForm' },
  note: { icon: 'note-text-outline', screen: 'NoteForm' },
  contact: { icon: 'account-outline', screen: 'ContactDetail' },
  ledgerEntry: { icon: 'cash-multiple', screen: 'LedgerEntryForm' },
};
