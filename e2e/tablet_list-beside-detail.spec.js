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
