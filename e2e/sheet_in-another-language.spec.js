const { DAY, fullCase } = require('../app/test/courtDay');
const { expect, test } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { field, fill, press } = require('./steps/common');
const { email, openSheet, preview, print } = require('./steps/sheet');

const now = `${DAY}T08:00:00Z`;

const chooseLanguage = async (page, name) => {
  await press(page, /^Language/);
  await page.getByRole('radio', { name }).click();
};

const openTellClient = async (page) => {
  await page
    .getByRole('button', { name: /Directions/ })
    .first()
    .click();
  await press(page, 'Tell client');
};

test('the daily sheet keeps a language of its own, for the Agenda’s E-mail too', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: fullCase });
  await openSheet(page);
  await press(page, 'Options');
  await chooseLanguage(page, 'Deutsch');
  await auditScreen(page, 'sheet-language');
  await press(page, 'Done');
  await expect(preview(page)).toContainText('Dienstag, 18. März 2031');
  expect(await print(page)).toContain('<html lang="de"');
  await press(page, 'Back');
  expect((await email(page)).subject).toContain('18. März 2031');
});

test('a client’s language replaces an edited message only when asked to, and is their statement’s too', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: fullCase });
  await openTellClient(page);
  await fill(page, { Message: 'My own words' });
  await chooseLanguage(page, 'Français');
  await press(page, 'Keep my text');
  await expect(field(page, 'Message')).toHaveValue('My own words');
  await chooseLanguage(page, 'Français');
  await press(page, 'Write it again');
  await expect(field(page, 'Message')).toHaveValue(/mardi 18 mars 2031/);
  await auditScreen(page, 'tell-client-language');

  await page.getByRole('radio', { name: 'Dr Ada Whitlock' }).click();
  await expect(field(page, 'Message')).toHaveValue(/18 March 2031/);
  await page.getByRole('radio', { name: 'Zoë Smith' }).click();
  await expect(field(page, 'Message')).toHaveValue(/mardi 18 mars 2031/);
  expect((await email(page, 'Open to send')).text).toContain('mardi 18 mars 2031');

  await openCase(page, 'Smith v. Roe');
  await press(page, 'Statement');
  await expect(preview(page)).toContainText('18 mars 2031');
});

test('my wording refuses an unknown placeholder, is used once saved, and gives way to the planner’s again', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: fullCase });
  await openTellClient(page);
  const planners = await field(page, 'Message').inputValue();
  await press(page, 'My wording');
  await fill(page, { 'Wording (English)': 'Dear {name},\n{news}' });
  await press(page, 'Save');
  await expect(page.getByText('“{name}” is not a placeholder.')).toBeVisible();
  await auditScreen(page, 'my-wording');
  await fill(page, { 'Wording (English)': 'Dear {recipient},\n{news}' });
  await press(page, 'Save');
  await expect(field(page, 'Message')).toHaveValue(/^Dear Zoë Smith,\nThe .*18 March 2031/);

  await press(page, 'My wording');
  await press(page, 'Use the planner’s wording');
  await press(page, 'Save');
  await expect(field(page, 'Message')).toHaveValue(planners);
});

test('an invitation goes in the language chosen beside it', async ({ page, openPlanner }) => {
  const seed = async (draft) => {
    const caseId = await draft.create('case', { title: 'Rossi v. Roe' });
    const attendeeIds = [await draft.create('contact', { name: 'Anna Rossi', email: 'anna@example.com', caseIds: [caseId] })];
    await draft.create('meeting', { subject: 'Conference', date: DAY, time: '14:00', durationMin: 60, attendeeIds }, { parentId: caseId });
  };
  await openPlanner(page, { now, seed });
  await page
    .getByRole('button', { name: /Conference/ })
    .first()
    .click();
  await chooseLanguage(page, 'Italiano');
  await auditScreen(page, 'invitation-language');
  expect((await email(page, 'Send invitation')).text).toContain('martedì 18 marzo 2031');
});
