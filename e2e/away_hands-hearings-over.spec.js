const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { button, fill, goToTab, press, text } = require('./steps/common');
const { goToDay, rows, saveForm } = require('./steps/hearings');
const { email, preview } = require('./steps/sheet');

const now = '2027-03-01T09:00:00Z';

const seed = async (draft) => {
  await draft.create('contact', { name: 'Priya Nair', email: 'priya@example.com' });
  for (let number = 0; number < 11; number++) {
    const parentId = await draft.create('case', { title: `Matter ${number}.`, court: `Court ${number}` });
    await draft.create('hearing', { date: `2027-03-${15 + (number % 5)}`, time: '10:00' }, { parentId });
    if (number) continue;
    await draft.create('deadline', { date: '2027-03-17', description: 'File the reply' }, { parentId });
    await draft.create('note', { parentType: 'case', text: 'Ask for costs' }, { parentId });
  }
};

test('leave lists what falls in it, which needs attention until it is covered or accepted', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await press(page, 'Add to this day');
  await press(page, 'Away');
  await fill(page, { 'First day': '2027-03-15', 'Last day': '2027-03-19' });
  const falling = page.getByRole('group', { name: 'While you are away' });
  await expect(falling).toContainText('11 hearings, 1 deadline');
  await expect(rows(falling, 'Matter')).toHaveCount(12);
  await auditScreen(page, 'away-form');
  await saveForm(page);

  await press(page, 'Needs attention (11)');
  await auditScreen(page, 'away-attention');
  await press(page, 'Hand over');
  await press(page, 'Hand over 11 hearings');
  await rows(page, 'Priya Nair').click();
  await expect(preview(page)).toContainText('11 hearings');
  await expect(preview(page)).not.toContainText('Ask for costs');
  await press(page, 'Options');
  await page.getByRole('checkbox', { name: 'Ask for costs' }).click();
  await press(page, 'Done');
  expect(await email(page)).toMatchObject({ to: [{ address: 'priya@example.com' }], text: expect.stringContaining('Ask for costs') });

  await press(page, 'Back');
  await expect(button(page, 'While you are away (1)')).toBeVisible();
  await press(page, 'Accept');
  await expect(text(page, 'Nothing needs attention')).toBeVisible();
  await press(page, 'Undo');
  await expect(button(page, 'While you are away (1)')).toBeVisible();

  await goToDay(page, '2027-03-16');
  await expect(rows(page, 'Covered by Priya Nair')).toHaveCount(2);
  await expect(text(page, 'Overlaps')).toHaveCount(0);
});

test('a week is handed to a new contact, and one hearing’s cover is removed in its form', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await goToDay(page, '2027-03-16');
  await goToTab(page, 'Week');
  await press(page, 'Hand over');
  await page.getByRole('checkbox', { name: 'Matter 6.' }).click();
  await auditScreen(page, 'hand-over');
  await press(page, 'Hand over 10 hearings');
  await press(page, 'New contact');
  await saveForm(page, { Name: 'Owen Price' });
  await expect(preview(page)).toContainText(/Owen Price.*10 hearings/s);

  await goToDay(page, '2027-03-16');
  await rows(page, 'Covered by Owen Price').click();
  await press(page, 'Edit');
  await press(page, 'Remove cover');
  await saveForm(page);
  await press(page, 'Back');
  await expect(rows(page, 'Overlaps')).toHaveCount(2);
});

test('a tablet’s Week follows cover at once, and a trial that began the week before is not handed over unasked', async ({ page, openPlanner }) => {
  const withTrial = async (draft) => {
    await seed(draft);
    const parentId = await draft.create('case', { title: 'Long trial' });
    await draft.create('hearing', { date: '2027-03-11', lastDate: '2027-03-15', time: '14:00', durationMin: 120 }, { parentId });
  };
  const overlaps = page.getByRole('img', { name: /Overlaps$/ });
  await page.setViewportSize({ width: 1024, height: 768 });
  await openPlanner(page, { now, seed: withTrial });
  await goToDay(page, '2027-03-16');
  await goToTab(page, 'Week');
  await expect(overlaps.first()).toBeVisible();
  await press(page, 'Hand over');
  await expect(page.getByRole('checkbox', { name: 'Long trial' })).not.toBeChecked();
  await expect(text(page, /Thu 11 Mar – Mon 15 Mar.*all of its days/)).toBeVisible();
  await press(page, 'Hand over 11 hearings');
  await rows(page, 'Priya Nair').click();
  await expect(rows(page, /15 March 2027: .*Priya Nair covers 3 of 4/)).toBeVisible();
  await expect(overlaps).toHaveCount(0);
  await press(page, 'Undo');
  await expect(overlaps.first()).toBeVisible();
});

test('on a small phone the add button leaves Hand over clear', async ({ page, openPlanner }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPlanner(page, { now });
  await goToTab(page, 'Week');
  const { x, width } = await button(page, 'Hand over').boundingBox();
  expect(x + width).toBeLessThanOrEqual((await button(page, 'Add to this day').boundingBox()).x);
});
