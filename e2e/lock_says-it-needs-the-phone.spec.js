const { expect, test } = require('./fixtures');
const { goToTab } = require('./steps/common');

test('in the browser, App lock says that it needs the phone app', async ({ page, openPlanner }) => {
  await openPlanner(page);
  await goToTab(page, 'Settings');
  const toggle = page.getByRole('switch', { name: 'App lock' });
  await expect(toggle).toBeDisabled();
  await expect(toggle).toContainText('This needs the phone app.');
});
