const { test, expect } = require('./fixtures');
const { openCase } = require('./steps/cases');
const { button, field, fill, goToTab, press, pressMore, text } = require('./steps/common');

const now = '2027-03-02T09:00:00Z';

const seed = async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe' });
  await draft.create('deadline', { date: '2027-03-09', description: 'File the reply' }, { parentId });
  await draft.create('note', { parentType: 'case', text: 'Old note' }, { parentId });
  for (const title of ['Gone v. First', 'Gone v. Second']) await draft.remove(await draft.create('case', { title }));
};

const like = (page, name) => page.getByRole('button', { name }).last();

/** Two taps on one spot, whatever lies there by the second. */
const doubleTap = async (page, control, gap) => {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await Promise.all([tap(), page.waitForTimeout(gap).then(tap)]);
};

for (const gap of [80, 300]) {
  test(`a second tap after ${gap} ms presses nothing that the first brought under the finger`, async ({ page, openPlanner }) => {
    await openPlanner(page, { now, seed });
    await openCase(page, 'Smith v. Roe');
    await like(page, /^Next: File the reply/).click();
    await press(page, 'Edit');
    await fill(page, { Description: 'File the defence' });
    await doubleTap(page, button(page, 'Save'), gap);
    await expect(button(page, 'Delete deadline')).toBeVisible();
    await press(page, 'Back');
    await expect(text(page, 'Next: File the defence')).toBeVisible();

    await press(page, 'More actions');
    await doubleTap(page, button(page, 'Archive'), gap);
    await expect(page.getByRole('heading', { name: /^Archive/ })).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();

    await goToTab(page, 'Settings');
    await press(page, 'Recently deleted');
    const bringBack = page.getByRole('button', { name: /^Bring back/ });
    await doubleTap(page, bringBack.first(), gap);
    await page.waitForTimeout(1000);
    await expect(bringBack).toHaveCount(1);
  });
}

test('an Undo names its item, covers no control, and goes when a form opens or its item changes', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await openCase(page, 'Smith v. Roe');
  await like(page, /Old note/).click();
  await press(page, 'Delete note');
  const toast = page.getByRole('alert').filter({ hasText: 'Note deleted: Old note · Smith v. Roe' });
  await expect(toast).toBeVisible();
  const screen = await page.locator('[data-screen]').last().boundingBox();
  expect((await toast.boundingBox()).y).toBeGreaterThanOrEqual(screen.y + screen.height);
  await press(page, 'Add note');
  await expect(button(page, 'Undo')).toBeHidden();
  await press(page, 'Back');

  await pressMore(page, 'Delete case');
  await expect(page.getByRole('dialog')).toContainText('Smith v. Roe');
  await press(page, 'Delete');
  await expect(button(page, 'Undo')).toBeVisible();
  await goToTab(page, 'Settings');
  await press(page, 'Recently deleted');
  await like(page, /^Bring back.*Smith v. Roe/).click();
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 5000 });
});

test('a tab pressed while a form is being saved asks nothing, and the item is stored once', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Add note');
  await fill(page, { Note: 'In a hurry' });
  const controls = [await button(page, 'Save').elementHandle(), await page.getByRole('tab', { name: 'Cases' }).elementHandle()];
  await page.evaluate((both) => both.forEach((control) => control.click()), controls);
  await expect(button(page, 'Notes (2)')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Archived, saved at the leave prompt, still leads to archiving', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Edit');
  await page.getByRole('radio', { name: 'Archived' }).click();
  await press(page, 'Back');
  await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: /^Archive/ })).toBeVisible();
});

test('what is typed in an item’s Notes can be kept off the sheet', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await openCase(page, 'Smith v. Roe');
  await like(page, /^Next: File the reply/).click();
  await press(page, 'Edit');
  await field(page, 'Notes').fill('Client will go to 40,000');
  await page.getByRole('switch', { name: 'Keep off the sheet' }).click();
  await press(page, 'Save');
  await expect(like(page, /Client will go to 40,000.*Off the sheet/)).toBeVisible();
});
