import { t } from '@lingui/core/macro';
import { lazy, Suspense, useEffect, useState } from 'react';
import Screen from './components/layout/Screen';
import TabsAndStacks from './components/layout/TabsAndStacks';
import { wallClockAt } from './rules/calendar/dates';
import Agenda from './scenes/Agenda/Agenda';
import { agendaSpreadsAtom } from './state/agenda';
import { whenAnswered } from './state/core/cache';
import { ReadAhead } from './state/core/navigation';

let loaded;

const loadScreens = async () => (loaded = await import('./AppScreens'));

const Later = ({ name, ...props }) => {
  // A lazy component shows its fallback first even when its code is here.
  const [Shown] = useState(() => loaded?.[name] ?? lazy(async () => ({ default: (await loadScreens())[name] })));
  return (
    <Suspense fallback={<Screen />}>
      <Shown {...props} />
    </Suspense>
  );
};

const later = (name) => (props) => <Later name={name} {...props} />;

/** A screen's `readAhead(params, today)` starts the reads of what it shows first. */
const readAhead = (name, params) => loaded?.[name]?.readAhead?.(params, wallClockAt().date);

const TABS = [
  { name: 'Agenda', title: () => t`Agenda`, Root: Agenda, icon: 'calendar-blank-outline', spreadsAtom: agendaSpreadsAtom },
  { name: 'Cases', title: () => t`Cases`, Root: later('Cases'), icon: 'briefcase-outline' },
  { name: 'Contacts', title: () => t`Contacts`, Root: later('Contacts'), icon: 'account-outline' },
  { name: 'Accounts', title: () => t`Accounts`, Root: later('Accounts'), icon: 'cash-multiple' },
  { name: 'Settings', title: () => t`Settings`, Root: later('Settings'), icon: 'cog-outline' },
];

/** Every other route, each an export of AppScreens. A line is a folder of scenes/. */
export const ROUTES = [
  ...['DeadlineDetail', 'HearingDetail', 'MeetingDetail', 'PersonalEntryDetail'],
  ...['Ledger', 'LedgerEntryForm', 'MarkPaid', 'OwedToYou'],
  ...['AddItem', 'AgendaDay'],
  ...['ArchiveCase'],
  ...['AttachmentDetail', 'RenameAttachment'],
  ...['NeedsAttention', 'ChooseFromList', 'Snooze'],
  ...['BackupList', 'OpenBackupFile', 'RestorePreview', 'SaveBackupFile'],
  ...['CaseDetail', 'CaseForm', 'Search'],
  ...['ChangePassword', 'CreateAccount', 'DeviceName', 'Devices', 'NewRecoveryCode', 'RecoverAccount', 'RecoveryCode', 'SignIn'],
  ...['ContactDetail', 'ContactForm'],
  ...['ApplySet', 'ClosedDayForm', 'ClosedDays', 'CountingRules', 'DeadlineSetForm', 'DeadlineSets'],
  ...['HandOver'],
  ...['DailySheet', 'SheetRecipients', 'WeekSheet'],
  ...['AllDeadlines', 'DeadlineForm', 'TiedDeadlines', 'TodoForm'],
  ...['DeviceContacts'],
  ...['ExportEverything'],
  ...['HeaderForm'],
  ...['HearingForm', 'HearingResult', 'PostponeHearing', 'SetNewDate', 'CancelHearing', 'ListNumbers'],
  ...['ImportCalendar', 'ImportCases', 'UndoImport'],
  ...['ChangeRepeat', 'MeetingForm', 'MeetingHeld', 'MoveMeeting'],
  ...['DetailsForm', 'NoteForm'],
  ...['CaseHistory', 'Changes', 'DeadlineList', 'CoverSheet', 'Statement', 'TellClient', 'ClientWording'],
  ...['AdvanceDateSettings', 'ReviewOn'],
  ...['MakeCase', 'PersonalEntryForm'],
  ...['NeedsReview'],
  ...['ChangeKind', 'Merge'],
  ...['RecentlyDeleted'],
];

const SCREENS = Object.fromEntries(ROUTES.map((name) => [name, later(name)]));

// A failure is shown by the screen that needs the code.
const loadAfterAgenda = () => whenAnswered(() => loadScreens().catch(() => {}));

const AppRoutes = () => {
  useEffect(loadAfterAgenda, []);
  return (
    <ReadAhead value={readAhead}>
      <TabsAndStacks tabs={TABS} screens={SCREENS} />
    </ReadAhead>
  );
};

export default AppRoutes;
