/** Each entity's icon, and the screen that opens one of its records by `{ id }`. */
export const KINDS = {
  case: { icon: 'briefcase-outline', screen: 'CaseDetail' },
  hearing: { icon: 'gavel', screen: 'HearingDetail' },
  meeting: { icon: 'account-group-outline', screen: 'MeetingDetail' },
  deadline: { icon: 'flag-outline', screen: 'DeadlineDetail' },
  note: { icon: 'note-text-outline', screen: 'NoteForm' },
  contact: { icon: 'account-outline', screen: 'ContactDetail' },
  ledgerEntry: { icon: 'cash-multiple', screen: 'LedgerEntryForm' },
};
