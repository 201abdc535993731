const { test, expect } = require('./fixtures');
const { goToCases } = require('./steps/cases');
const { button, goToTab, press, text } = require('./steps/common');

const now = '2027-03-01T08:00:00Z';

const seed = async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe' });
  await draft.create('deadline', { date: '2027-03-01', description: 'File the reply' }, { parentId });
};

/** Rests a finger on a control, and slides it off. */
const touch = async (control) => {
  const { mouse } = control.page();
  await control.hover();
  await mouse.down();
  await mouse.move(0, 0);
  await mouse.up();
};

test('a screen that is tapped before its code has arrived opens once it has', async ({ page, openPlanner }) => {
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await page.context().route(/AppScreens/, (route) => held.then(() => route.continue()));
  await openPlanner(page, { now, seed });
  await press(page, /File the reply/);
  await expect(button(page, 'Back')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
  letThrough();
  await expect(button(page, 'Edit')).toBeVisible();
});

test('what was read under a finger is never shown once it has changed', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await goToTab(page, 'Contacts');
  await expect(text(page, 'No contacts yet')).toBeVisible();
  await goToTab(page, 'Agenda');
  await touch(page.getByRole('tab', { name: 'Cases' }));
  await page.getByRole('checkbox', { name: 'Done: File the reply' }).click();
  await expect(button(page, 'Undo')).toBeVisible();

  await page.evaluate(() => {
    window.seen = '';
    new MutationObserver(() => (window.seen += document.body.textContent)).observe(document.body, { subtree: true, childList: true });
  });
  await goToCases(page);
  await expect(text(page, 'Nothing ahead')).toBeVisible();
  expect(await page.evaluate(() => window.seen)).not.toContain('Deadline 1 Mar');
});
