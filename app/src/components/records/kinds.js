import { t } from '@lingui/core/macro';
import { deadlineTags } from './deadlineTags';
import DoneBox from './DoneBox';
import WhatHappened from './WhatHappened';

/**
 * Each entity's icon, and the screen that opens one of its records by `{ id }`. An item's row may end in a `Control`, and
 * `liveTags(item)` gives the tags that have to read other records. `adds` lists what Add item offers; without `noCase` it asks for a case.
 */
export const KINDS = {
  case: { icon: 'briefcase-outline', screen: 'CaseDetail' },
  hearing: { icon: 'gavel', screen: 'HearingDetail', Control: WhatHappened, adds: [{ label: () => t`Hearing`, form: 'HearingForm' }] },
  meeting: { icon: 'account-group-outline', screen: 'MeetingDetail', adds: [{ label: () => t`Meeting`, form: 'MeetingForm' }] },
  deadline: {
    icon: 'flag-outline',
    screen: 'DeadlineDetail',
    Control: DoneBox,
    liveTags: deadlineTags,
    adds: [{ label: () => t`Deadline`, form: 'DeadlineForm' }],
  },
  personalEntry: {
    icon: 'account-clock-outline',
    screen: 'PersonalEntryDetail',
    adds: [
      { label: () => t`Personal entry`, form: 'PersonalEntryForm', noCase: true, icon: 'account-clock-outline' },
      { label: () => t`Away`, form: 'PersonalEntryForm', params: { away: true }, noCase: true, icon: 'bag-suitcase-outline' },
    ],
  },
  todo: { icon: 'checkbox-marked-circle-outline', screen: 'TodoForm', adds: [{ label: () => t`To-do`, form: 'TodoForm' }] },
  note: { icon: 'note-text-outline', screen: 'NoteForm' },
  attachment: { icon: 'paperclip', screen: 'AttachmentDetail' },
  closedDay: { icon: 'calendar-remove-outline', screen: 'ClosedDayForm' },
  deadlineSet: { icon: 'format-list-checks', screen: 'DeadlineSetForm' },
  contact: { icon: 'account-outline', screen: 'ContactDetail' },
  ledgerEntry: { icon: 'cash-multiple', screen: 'LedgerEntryForm' },
};
