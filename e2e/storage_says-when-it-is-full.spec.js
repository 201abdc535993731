const { test, expect } = require('./fixtures');
const { openCase } = require('./steps/cases');
const { button, field, fill, press } = require('./steps/common');

test('a full browser says so in words, keeps what was typed, and saves it once there is room', async ({ page, context, openPlanner }) => {
  const devTools = await context.newCDPSession(page);
  await openPlanner(page, { seed: (draft) => draft.create('case', { title: 'Smith v. Roe' }) });
  const { origin } = new URL(page.url());
  await openCase(page, 'Smith v. Roe');
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  // An open file has some room set aside, which the first notes may use up.
  const words = '山田 '.repeat(33000).trim();
  const refusal = page.getByText('its storage is full');
  let saved = -1;
  while (++saved < 6 && !(await refusal.isVisible())) {
    await press(page, 'Add note');
    await fill(page, { Note: words });
    await press(page, 'Save');
    await expect(refusal.or(button(page, `Notes (${saved + 1})`))).toBeVisible();
  }
  await expect(refusal).toBeVisible();
  await expect(field(page, 'Note')).toHaveValue(words);

  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await press(page, 'Save');
  await expect(button(page, `Notes (${saved})`)).toBeVisible();
});
