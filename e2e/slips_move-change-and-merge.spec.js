const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { goToCases, openCase } = require('./steps/cases');
const { fill, goToTab, press, text } = require('./steps/common');
const { choose, row, showDay } = require('./steps/items');
const { openSheet, preview } = require('./steps/sheet');

const now = '2027-03-01T08:00:00Z';

const seed = async (draft) => {
  const caseId = await draft.create('case', { title: 'Smith v. Roe', number: 'CV-114', judge: 'Okafor J' });
  await draft.create('case', { title: 'Re Duval', number: 'PR-9' });
  const fromId = await draft.create('hearing', { date: '2027-03-01', time: '14:00', purpose: 'Directions' }, { parentId: caseId });
  await draft.create('note', { parentType: 'hearing', text: 'Bring the lease' }, { parentId: fromId });
  const count = { from: 'hearing', fromId, amount: 7, unit: 'days', direction: 'forward' };
  await draft.create('deadline', { date: '2027-03-08', description: 'Draft order', count }, { parentId: caseId });
  await draft.create('personalEntry', { title: 'Ms Lane', date: '2027-03-01', details: 'Cannot pay yet' });
  await draft.create('contact', { name: 'Ada Whitlock', phone: '0117 496 0001' });
  await draft.create('contact', { name: 'A. Whitlock', email: 'ada@example.org', caseIds: [caseId] });
};

const pick = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();

test.beforeEach(({ page, openPlanner }) => openPlanner(page, { now, seed }));

test('a hearing moves with its deadline, and Undo puts both back', async ({ page }) => {
  await row(page, 'Directions').first().click();
  await press(page, 'Move to another case');
  await pick(page, 'Re Duval');
  await expect(text(page, 'The deadlines that count from it move too: “Draft order”.')).toBeVisible();
  await auditScreen(page, 'slips-move');
  await press(page, 'Move');
  await expect(row(page, 'Re Duval').first()).toBeVisible();
  await press(page, 'Undo');
  await expect(row(page, 'Re Duval')).toHaveCount(0);
  await expect(text(page, 'Bring the lease')).toBeVisible();
});

test('a personal entry becomes a meeting, printed without its details', async ({ page }) => {
  await row(page, 'Ms Lane').click();
  await press(page, 'Change kind');
  await choose(page, 'Meeting');
  await expect(text(page, 'It will now be printed')).toBeVisible();
  await fill(page, { Time: '10:00' });
  await press(page, 'Save');
  await expect(text(page, 'Choose a case.')).toBeVisible();
  await press(page, 'Choose a case');
  await pick(page, 'Re Duval');
  await auditScreen(page, 'slips-change-kind');
  await press(page, 'Save');
  await expect(text(page, 'Mark held')).toBeVisible();
  await expect(text(page, 'Cannot pay yet')).toBeVisible();
  await auditScreen(page, 'slips-changed');

  await showDay(page, '2027-03-01');
  await openSheet(page);
  await expect(preview(page)).toContainText('Ms Lane');
  await expect(preview(page)).not.toContainText('Cannot pay yet');
});

test('two cases become one, and so do two contacts', async ({ page }) => {
  await openCase(page, 'Re Duval');
  await press(page, 'More actions');
  await press(page, 'Merge');
  await pick(page, 'Smith v. Roe');
  await choose(page, 'CV-114');
  await auditScreen(page, 'slips-merge');
  await press(page, 'Merge');
  await expect(text(page, 'Case number: PR-9')).toBeVisible();
  await expect(text(page, 'Directions').first()).toBeVisible();
  await goToCases(page);
  await expect(row(page, 'Re Duval')).toContainText('CV-114');
  await expect(row(page, 'Smith v. Roe')).toHaveCount(0);

  await goToTab(page, 'Contacts');
  await row(page, 'Ada Whitlock').click();
  await press(page, 'Merge');
  await pick(page, 'A. Whitlock');
  await expect(text(page, 'Filled in from the other')).toBeVisible();
  await press(page, 'Merge');
  await expect(text(page, 'Name: A. Whitlock')).toBeVisible();
  await expect(row(page, 'Re Duval')).toBeVisible();
});
