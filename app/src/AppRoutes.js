import { t } from '@lingui/core/macro';
import TabsAndStacks from './components/layout/TabsAndStacks';
import Accounts from './scenes/Accounts/Accounts';
import Ledger from './scenes/Accounts/Ledger';
import LedgerEntryForm from './scenes/Accounts/LedgerEntryForm';
import MarkPaid from './scenes/Accounts/MarkPaid';
import OwedToYou from './scenes/Accounts/OwedToYou';
import AddItem from './scenes/Agenda/AddItem';
import Agenda from './scenes/Agenda/Agenda';
import AgendaDay from './scenes/Agenda/AgendaDay';
import ItemDetail from './scenes/Agenda/ItemDetail';
import ArchiveCase from './scenes/Archive/ArchiveCase';
import AttachmentDetail from './scenes/Attachments/AttachmentDetail';
import RenameAttachment from './scenes/Attachments/RenameAttachment';
import ChooseFromList from './scenes/Attention/ChooseFromList';
import NeedsAttention from './scenes/Attention/NeedsAttention';
import Snooze from './scenes/Attention/Snooze';
import BackupList from './scenes/Backups/BackupList';
import OpenBackupFile from './scenes/Backups/OpenBackupFile';
import RestorePreview from './scenes/Backups/RestorePreview';
import SaveBackupFile from './scenes/Backups/SaveBackupFile';
import CaseDetail from './scenes/Cases/CaseDetail';
import CaseForm from './scenes/Cases/CaseForm';
import Cases from './scenes/Cases/Cases';
import Search from './scenes/Cases/Search';
import ChangePassword from './scenes/Cloud/ChangePassword';
import CreateAccount from './scenes/Cloud/CreateAccount';
import DeviceName from './scenes/Cloud/DeviceName';
import Devices from './scenes/Cloud/Devices';
import NewRecoveryCode from './scenes/Cloud/NewRecoveryCode';
import RecoverAccount from './scenes/Cloud/RecoverAccount';
import RecoveryCode from './scenes/Cloud/RecoveryCode';
import SignIn from './scenes/Cloud/SignIn';
import ContactDetail from './scenes/Contacts/ContactDetail';
import ContactForm from './scenes/Contacts/ContactForm';
import Contacts from './scenes/Contacts/Contacts';
import ApplySet from './scenes/Counting/ApplySet';
import ClosedDayForm from './scenes/Counting/ClosedDayForm';
import ClosedDays from './scenes/Counting/ClosedDays';
import CountingRules from './scenes/Counting/CountingRules';
import DeadlineSetForm from './scenes/Counting/DeadlineSetForm';
import DeadlineSets from './scenes/Counting/DeadlineSets';
import HandOver from './scenes/Cover/HandOver';
import DailySheet from './scenes/DailySheet/DailySheet';
import SheetRecipients from './scenes/DailySheet/SheetRecipients';
import WeekSheet from './scenes/DailySheet/WeekSheet';
import AllDeadlines from './scenes/Deadlines/AllDeadlines';
import DeadlineForm from './scenes/Deadlines/DeadlineForm';
import TiedDeadlines from './scenes/Deadlines/TiedDeadlines';
import TodoForm from './scenes/Deadlines/TodoForm';
import DeviceContacts from './scenes/Device/DeviceContacts';
import ExportEverything from './scenes/Export/ExportEverything';
import HeaderForm from './scenes/Header/HeaderForm';
import CancelHearing from './scenes/Hearings/CancelHearing';
import HearingForm from './scenes/Hearings/HearingForm';
import HearingResult from './scenes/Hearings/HearingResult';
import ListNumbers from './scenes/Hearings/ListNumbers';
import PostponeHearing from './scenes/Hearings/PostponeHearing';
import SetNewDate from './scenes/Hearings/SetNewDate';
import ImportCalendar from './scenes/Import/ImportCalendar';
import ImportCases from './scenes/Import/ImportCases';
import UndoImport from './scenes/Import/UndoImport';
import MeetingForm from './scenes/Meetings/MeetingForm';
import MeetingHeld from './scenes/Meetings/MeetingHeld';
import MoveMeeting from './scenes/Meetings/MoveMeeting';
import DetailsForm from './scenes/Notes/DetailsForm';
import NoteForm from './scenes/Notes/NoteForm';
import CaseHistory from './scenes/Papers/CaseHistory';
import Changes from './scenes/Papers/Changes';
import ClientWording from './scenes/Papers/ClientWording';
import CoverSheet from './scenes/Papers/CoverSheet';
import DeadlineList from './scenes/Papers/DeadlineList';
import Statement from './scenes/Papers/Statement';
import TellClient from './scenes/Papers/TellClient';
import MakeCase from './scenes/Personal/MakeCase';
import PersonalEntryForm from './scenes/Personal/PersonalEntryForm';
import ChangeRepeat from './scenes/Repeats/ChangeRepeat';
import NeedsReview from './scenes/Review/NeedsReview';
import Settings from './scenes/Settings/Settings';
import ChangeKind from './scenes/Slips/ChangeKind';
import Merge from './scenes/Slips/Merge';
import AdvanceDateSettings from './scenes/Ticklers/AdvanceDateSettings';
import ReviewOn from './scenes/Ticklers/ReviewOn';
import RecentlyDeleted from './scenes/Trash/RecentlyDeleted';
import { agendaSpreadsAtom } from './state/agenda';

const TABS = [
  { name: 'Agenda', title: () => t`Agenda`, Root: Agenda, icon: 'calendar-blank-outline', spreadsAtom: agendaSpreadsAtom },
  { name: 'Cases', title: () => t`Cases`, Root: Cases, icon: 'briefcase-outline' },
  { name: 'Contacts', title: () => t`Contacts`, Root: Contacts, icon: 'account-outline' },
  { name: 'Accounts', title: () => t`Accounts`, Root: Accounts, icon: 'cash-multiple' },
  { name: 'Settings', title: () => t`Settings`, Root: Settings, icon: 'cog-outline' },
];

/** Every other screen, by its route's name. A line is a folder of scenes/. */
const SCREENS = {
  ...{ DeadlineDetail: ItemDetail, HearingDetail: ItemDetail, MeetingDetail: ItemDetail, PersonalEntryDetail: ItemDetail },
  ...{ Ledger, LedgerEntryForm, MarkPaid, OwedToYou },
  ...{ AddItem, AgendaDay },
  ...{ ArchiveCase },
  ...{ AttachmentDetail, RenameAttachment },
  ...{ NeedsAttention, ChooseFromList, Snooze },
  ...{ BackupList, OpenBackupFile, RestorePreview, SaveBackupFile },
  ...{ CaseDetail, CaseForm, Search },
  ...{ ChangePassword, CreateAccount, DeviceName, Devices, NewRecoveryCode, RecoverAccount, RecoveryCode, SignIn },
  ...{ ContactDetail, ContactForm },
  ...{ ApplySet, ClosedDayForm, ClosedDays, CountingRules, DeadlineSetForm, DeadlineSets },
  ...{ HandOver },
  ...{ DailySheet, SheetRecipients, WeekSheet },
  ...{ AllDeadlines, DeadlineForm, TiedDeadlines, TodoForm },
  ...{ DeviceContacts },
  ...{ ExportEverything },
  ...{ HeaderForm },
  ...{ HearingForm, HearingResult, PostponeHearing, SetNewDate, CancelHearing, ListNumbers },
  ...{ ImportCalendar, ImportCases, UndoImport },
  ...{ ChangeRepeat, MeetingForm, MeetingHeld, MoveMeeting },
  ...{ DetailsForm, NoteForm },
  ...{ CaseHistory, Changes, DeadlineList, CoverSheet, Statement, TellClient, ClientWording },
  ...{ AdvanceDateSettings, ReviewOn },
  ...{ MakeCase, PersonalEntryForm },
  ...{ NeedsReview },
  ...{ ChangeKind, Merge },
  ...{ RecentlyDeleted },
};

const AppRoutes = () => <TabsAndStacks tabs={TABS} screens={SCREENS} />;

export default AppRoutes;
