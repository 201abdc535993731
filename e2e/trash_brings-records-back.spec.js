const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { button, goToTab, press, pressMore, text } = require('./steps/common');

const DAY = 24 * 60 * 60 * 1000;

const seed = async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe' });
  await draft.create('hearing', { date: '2031-03-09', purpose: 'Trial' }, { parentId });
  await draft.create('contact', { name: 'Jane Witness', caseIds: [parentId] });
  await draft.remove(await draft.create('deadline', { date: '2031-03-04', description: 'File reply' }, { parentId }));
};

const openTrash = async (page) => {
  await goToTab(page, 'Settings');
  await goToTab(page, 'Settings');
  await press(page, 'Recently deleted');
};

test('a case comes back with what went with it, and what was deleted before is offered again', async ({ page, openPlanner }) => {
  await openPlanner(page, { seed });
  await openCase(page, 'Smith v. Roe');
  await pressMore(page, 'Delete case');
  await press(page, 'Delete');
  await press(page, 'Dismiss');
  await goToTab(page, 'Contacts');
  await expect(text(page, 'Jane Witness')).toBeVisible();

  await openTrash(page);
  await expect(page.getByRole('button', { name: 'Bring back' })).toHaveCount(1);
  await auditScreen(page, 'recently-deleted');
  await press(page, 'Bring back Smith v. Roe');
  await expect(button(page, 'Bring back File reply')).toBeVisible();
  await openCase(page, 'Smith v. Roe');
  for (const section of ['Hearings (1)', 'Contacts (1)']) await expect(button(page, section)).toBeVisible();
  await expect(text(page, 'Add deadline')).toBeVisible();
});

test('a launch with the clock a year ahead erases nothing', async ({ page, openPlanner }) => {
  await openPlanner(page, { seed });
  await page.clock.setFixedTime(Date.now() + 365 * DAY);
  await page.reload();
  await openTrash(page);
  await press(page, 'Bring back File reply');
  await expect(text(page, 'Deadline brought back: File reply · Smith v. Roe')).toBeVisible();
  await expect(text(page, 'Nothing deleted')).toBeVisible();
  await auditScreen(page, 'recently-deleted-empty');
});

test('deleting from a changed form does not offer to save it', async ({ page, openPlanner }) => {
  const withNote = async (draft) =>
    draft.create('note', { parentType: 'case', text: 'Ring the clerk' }, { parentId: await draft.create('case', { title: 'Smith v. Roe' }) });
  await openPlanner(page, { seed: withNote });
  await openCase(page, 'Smith v. Roe');
  await page.getByRole('button', { name: 'Ring the clerk' }).click();
  await page.getByRole('textbox').fill('Ring the clerk again');
  await press(page, 'Delete note');
  await expect(text(page, 'Add note')).toBeVisible();
});
