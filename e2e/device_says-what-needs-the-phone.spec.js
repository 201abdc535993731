const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { goToTab, press, text } = require('./steps/common');

test('the browser says that the device features need the phone app', async ({ page, openPlanner }) => {
  await openPlanner(page);
  await goToTab(page, 'Settings');
  await text(page, /^These need the phone app/).scrollIntoViewIfNeeded();
  for (const name of ['Calendar sync', 'Reminders sync', 'Contacts sync']) {
    await expect(page.getByRole('switch', { name, checked: false })).toBeDisabled();
  }
  await auditScreen(page, 'device-settings');

  await goToTab(page, 'Contacts');
  await press(page, 'Link device contact');
  await expect(text(page, /^This needs the phone app/)).toBeVisible();
});
