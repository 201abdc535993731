const { test, expect } = require('./fixtures');
const { openCase } = require('./steps/cases');
const { button, field, fill, press } = require('./steps/common');

test('a full browser says so in words, keeps what was typed, and saves it once there is room', async ({ page, context, openPlanner }) => {
  const devTools = await context.newCDPSession(page);
  await openPlanner(page, { seed: (draft) => draft.create('case', { title: 'Smith v. Roe' }) });
  const { origin } = new URL(page.url());
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  // A file that is open has room set aside, which a reload gives back.
  await page.reload();
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Add note');
  const words = 'Transcript. '.repeat(8000).trim();
  await fill(page, { Note: words });
  await press(page, 'Save');
  await expect(page.getByText('its storage is full')).toBeVisible();
  await expect(field(page, 'Note')).toHaveValue(words);

  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await press(page, 'Save');
  await expect(button(page, 'Notes (1)')).toBeVisible();
});
