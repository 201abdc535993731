const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { goToCases } = require('./steps/cases');
const { field, fill, press } = require('./steps/common');
const { rows } = require('./steps/hearings');

test.use({ viewport: { width: 1024, height: 768 } });

const seed = async (draft) => {
  for (const title of ['Smith v. Roe', 'Smith v. Oak', 'Re Alder']) await draft.create('case', { title });
};

test('the list marks the row that is open, and keeps its search when the tablet is turned', async ({ page, openPlanner }) => {
  await openPlanner(page, { seed });
  const marked = page.locator('[aria-current=true]');
  await goToCases(page);
  await fill(page, { 'Search cases': 'smith' });
  await expect(rows(page, 'Found in')).toHaveCount(2);
  await expect(marked).toHaveCount(0);
  await rows(page, 'Smith v. Roe').click();
  await expect(marked).toContainText('Smith v. Roe');
  await rows(page, 'Smith v. Oak').click();
  await expect(marked).toContainText('Smith v. Oak');

  await auditScreen(page, 'case-beside-list');
  await press(page, 'Back');
  await expect(marked).toHaveCount(0);
  await expect(field(page, 'Search cases')).toHaveValue('smith');
});

test('with nothing open a list has the whole width, and the Day view is two pages', async ({ page, openPlanner }) => {
  const withDay = async (draft) => {
    const parentId = await draft.create('case', { title: 'Smith v. Roe' });
    await draft.create('hearing', { date: '2027-03-02', purpose: 'Directions' }, { parentId });
    await draft.create('deadline', { date: '2027-03-01', description: 'File the reply' }, { parentId });
    await draft.create('deadline', { date: '2027-03-05', description: 'Pay the fee' }, { parentId });
    await draft.create('todo', { description: 'Ring the clerk' }, { parentId });
  };
  await openPlanner(page, { now: '2027-03-02T09:00:00Z', seed: withDay });
  const due = page.getByRole('region', { name: 'What is due' });
  await expect(due).toContainText(/File the reply.*Pay the fee.*Ring the clerk/);
  const [left, right] = [await rows(page, 'Directions').boundingBox(), await due.boundingBox()];
  expect(left.x + left.width).toBeLessThan(right.x);
  await rows(page, 'Directions').click();
  await expect(due).toHaveCount(0);
  await expect(rows(page, 'File the reply')).toBeVisible();

  await goToCases(page);
  expect((await rows(page, 'Smith v. Roe').boundingBox()).width).toBeGreaterThan(950);
});
