// The tour's way through the planner. `visit(route, params)` opens a screen and looks at it; `look(name)` looks at what is on show.
const { expect } = require('@playwright/test');
const { RECOVERY_CODE, newCredentials } = require('../steps/account');
const { button, field, goToTab, press, text } = require('../steps/common');
const { attach, pdfOf } = require('../steps/documents');
const { TODAY: date } = require('./practice');

const agenda = async ({ page, say, visit, look }, ids) => {
  await visit('Agenda');
  for (const view of ['Week', 'Month']) {
    await goToTab(page, say(view));
    await look(`Agenda-${view}`);
  }
  await goToTab(page, say('Day'));
  await visit('AgendaDay', { date: '2027-10-01' });
  await visit('ListNumbers', { date: '2027-10-01' });
  await visit('AddItem', { date });
  await visit('NeedsAttention');
  await visit('ChooseFromList', { list: 'unreported' });
  await visit('Snooze', { ids: [ids.case[2]], subject: say('Estate of Henri Duval') });
  await visit('HandOver', { from: date, to: '2027-10-14' });
};

const cases = async ({ page, say, visit, look }, ids) => {
  const [id, otherId] = ids.case;
  for (const route of ['Cases', 'Search', 'CaseForm']) await visit(route);
  await visit('CaseDetail', { id });
  await press(page, say('More actions'));
  await look('CaseDetail-actions');
  for (const route of ['CaseForm', 'DetailsForm', 'ReviewOn']) await visit(route, { id });
  await visit('NoteForm', { id: ids.note[0] });
  await visit('ArchiveCase', { caseId: id });
  await visit('Merge', { id, otherId });
  for (const route of ['Contacts', 'ContactForm', 'DeviceContacts']) await visit(route);
  await visit('ContactDetail', { id: ids.contact[0] });
};

const documents = async ({ page, say, open, look }, ids) => {
  await open('CaseDetail', { id: ids.case[2] });
  await attach(page, '1.pdf', pdfOf('1'), { by: say('Attach') });
  await page.getByRole('button', { name: '1.pdf' }).first().click();
  await look('AttachmentDetail');
  await press(page, say('Rename'));
  await look('RenameAttachment');
};

const diary = async ({ page, say, look, visit }, ids) => {
  const caseId = ids.case[0];
  const [postponed, id] = ids.hearing;
  await visit('HearingDetail', { id: postponed });
  await press(page, say('History'));
  await look('HearingDetail-history');
  for (const route of ['HearingDetail', 'HearingResult', 'PostponeHearing', 'SetNewDate', 'CancelHearing']) await visit(route, { id });
  for (const route of ['HearingForm', 'MeetingForm']) await visit(route, { caseId });
  for (const route of ['MeetingDetail', 'MeetingHeld', 'MoveMeeting', 'ChangeKind']) await visit(route, { id: ids.meeting[0] });
  await visit('ChangeRepeat', { id: ids.meeting[1] });
  for (const route of ['PersonalEntryDetail', 'MakeCase']) await visit(route, { id: ids.personalEntry[0] });
  await visit('PersonalEntryForm', { id: ids.personalEntry[1] });
};

const deadlines = async ({ visit }, ids) => {
  const caseId = ids.case[1];
  for (const route of ['DeadlineDetail', 'DeadlineForm']) await visit(route, { id: ids.deadline[0] });
  for (const route of ['DeadlineForm', 'TodoForm', 'DeadlineSets', 'DeadlineSetForm']) await visit(route, { caseId });
  await visit('ApplySet', { id: ids.deadlineSet[0], caseId });
  for (const route of ['AllDeadlines', 'TiedDeadlines', 'CountingRules', 'ClosedDays', 'ClosedDayForm', 'AdvanceDateSettings'])
    await visit(route, {});
};

const namedPeriod = async ({ page, say, open, look, visit }, ids) => {
  await open('CountingRules');
  await page.getByRole('radio', { name: say('Germany') }).click();
  await look('CountingRules-chosen');
  await press(page, say('Save'));
  await expect(button(page, say('Save'))).toBeHidden();
  await open('DeadlineForm', { caseId: ids.case[0] });
  await field(page, say('Description')).fill('517');
  await press(page, /^Berufung/);
  await field(page, say('Full judgment served on')).fill('2027-09-03');
  await look('DeadlineForm-period');
  await press(page, say('Save'));
  await expect(button(page, say('Save'))).toBeHidden();
  await visit('TiedDeadlines', {});
};

const caseList = async ({ page, say, open, look }) => {
  await open('ImportCases');
  const rows = [['Title', 'Client', 'Next hearing'].map((heading) => say(heading)), ['1/27', '', '03/04/2028'], ['2/27', '', '31/31/2028']];
  await attach(page, '1.csv', Buffer.from(rows.join('\n')), { by: say('Choose file') });
  await expect(button(page, say('Import'))).toBeVisible();
  await look('ImportCases-preview');
};

const accounts = async ({ visit }, ids) => {
  for (const route of ['Accounts', 'OwedToYou']) await visit(route);
  for (const route of ['Ledger', 'LedgerEntryForm']) await visit(route, { caseId: ids.case[0] });
  await visit('MarkPaid', { id: ids.ledgerEntry.at(-1) });
};

const papers = async ({ page, language, say, open, look, visit }, ids) => {
  const read = async (route, params) => {
    await open(route, params);
    await expect(page.locator('iframe')).toBeVisible();
    await look(route);
  };
  for (const route of ['HeaderForm', 'SheetRecipients']) await visit(route);
  for (const route of ['WeekSheet', 'DailySheet']) await read(route, { date });
  await press(page, say('Options'));
  await look('DailySheet-options');
  for (const route of ['CaseHistory', 'Changes', 'Statement']) await read(route, { caseId: ids.case[0] });
  await read('DeadlineList', { status: 'open' });
  await read('CoverSheet', { contactId: ids.contact[1] });
  await visit('TellClient', { hearingId: ids.hearing[1] });
  await visit('ClientWording', { language });
};

const settings = async ({ visit }) => {
  for (const route of ['Settings', 'RecentlyDeleted', 'NeedsReview', 'ImportCases', 'ImportCalendar', 'UndoImport']) await visit(route);
  for (const route of ['ExportEverything', 'SaveBackupFile']) await visit(route);
  await visit('OpenBackupFile', { name: '1.lcpbackup' });
};

const cloud = async ({ page, say, visit, look }) => {
  for (const route of ['SignIn', 'RecoverAccount', 'CreateAccount']) await visit(route);
  await press(page, say('Create account'));
  await look('CreateAccount-errors');
  for (const [label, value] of Object.entries(newCredentials())) await field(page, say(label)).fill(value);
  await press(page, say('Create account'));
  await press(page.getByRole('dialog'), say('Remove sample'));
  await expect(text(page, RECOVERY_CODE)).toBeVisible();
  await look('RecoveryCode');
  await press(page, say('Continue'));
  await expect(button(page, say('Continue'))).toBeHidden();
  for (const route of ['Devices', 'DeviceName', 'ChangePassword', 'NewRecoveryCode', 'Settings', 'BackupList']) await visit(route);
  await text(page, /Linux/).first().click();
  await look('RestorePreview');
};

module.exports = { LEGS: [agenda, cases, diary, deadlines, accounts, papers, settings, documents, namedPeriod, caseList, cloud] };
