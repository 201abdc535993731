const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { addCase, goToCases } = require('./steps/cases');
const { goOffline, press, text } = require('./steps/common');

test('the planner opens offline after the browser restarts, with all that was saved', async ({ openPlanner, openProfile, server }) => {
  const first = await openProfile('desk');
  await openPlanner(first);
  await goOffline(first);
  await addCase(first, { Title: 'Smith v. Roe' });
  await first.context().close();

  const second = await openProfile('desk');
  await second.context().setOffline(true);
  await second.goto(server.url);
  await goToCases(second);
  await expect(text(second, 'Smith v. Roe')).toBeVisible();
});

test('a second tab says so, and opens once the first is closed', async ({ page, context, openPlanner }) => {
  await openPlanner(page);
  await addCase(page, { Title: 'Smith v. Roe' });
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'The planner is open in another tab')).toBeVisible();
  await auditScreen(second, 'second-tab');
  await page.close();
  await press(second, 'Try again');
  await goToCases(second);
  await expect(text(second, 'Smith v. Roe')).toBeVisible();
});

test('an insecure address says so', async ({ page, server }) => {
  // Every request is answered from the test's own server; the name is never looked up.
  await page.route('http://planner.test/**', async (route) =>
    route.fulfill({ response: await route.fetch({ url: route.request().url().replace('http://planner.test', server.url) }) })
  );
  await page.goto('http://planner.test/');
  await expect(text(page, 'This address is not secure')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a screen that fails shows a way back, and the rest still works', async ({ page, openPlanner }) => {
  const seed = async (draft) => {
    const caseId = await draft.create('case', { title: 'Smith v. Roe' });
    const id = await draft.create('hearing', { date: '2020-01-01' }, { parentId: caseId });
    await draft.all(`UPDATE records SET data = 'damaged' WHERE id = ?`, [id]);
  };
  await openPlanner(page, { seed });
  await goToCases(page);
  await page.getByRole('button', { name: 'Smith v. Roe' }).click();
  await expect(text(page, 'This screen could not be shown')).toBeVisible();
  await press(page, 'Go back');
  await addCase(page, { Title: 'Abbott estate' });
});
