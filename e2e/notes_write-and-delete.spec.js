const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { button, field, fill, press, text } = require('./steps/common');
const { checkbox, row } = require('./steps/items');

const now = '2027-03-01T09:00:00Z';

const seedAs = (status) => async (draft) => {
  const caseId = await draft.create('case', { title: 'Smith v. Roe' });
  const add = (entity, values) => draft.create(entity, { date: '2027-03-01', time: '10:00', ...values }, { parentId: caseId });
  await add('hearing', { purpose: 'Directions' });
  await add('meeting', { subject: 'Conference', time: '14:00', durationMin: 60 });
  await add('deadline', { description: 'File reply' });
  await draft.update((await draft.records('SELECT data FROM live WHERE id = ?', [caseId]))[0], { status });
};

const addNote = async (page, words) => {
  await press(page, 'Add note');
  await fill(page, { Note: words });
  await press(page, 'Save');
};

test('a note is written, kept off the sheet, deleted and brought back', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedAs('active') });
  await openCase(page, 'Smith v. Roe');
  await addNote(page, ' ');
  await expect(text(page, 'Write the note first.')).toBeVisible();
  await fill(page, { Note: '<b>Rang the clerk</b>\nList is full' });
  await press(page, 'Save');
  await row(page, '<b>Rang the clerk</b>').click();
  await expect(field(page, 'Note')).toHaveValue('<b>Rang the clerk</b>\nList is full');
  await page.getByRole('switch', { name: 'Keep off the sheet' }).click();
  await auditScreen(page, 'note-form');
  await press(page, 'Save');
  await expect(row(page, 'Rang the clerk')).toContainText('Off the sheet');
  await row(page, 'Rang the clerk').scrollIntoViewIfNeeded();
  await auditScreen(page, 'case-sections');
  await row(page, 'Rang the clerk').click();
  await press(page, 'Delete note');
  await expect(text(page, 'Add note')).toBeVisible();
  await press(page, 'Undo');
  await expect(row(page, 'Rang the clerk')).toBeVisible();
});

test('a note past 100,000 characters is refused and not cut; one at the limit is listed by its start', async ({ page, openPlanner }) => {
  const longest = 'Transcript'.padEnd(100000, ' word.');
  await openPlanner(page, { now, seed: seedAs('active') });
  await openCase(page, 'Smith v. Roe');
  await addNote(page, `${longest}x`);
  await expect(text(page, 'Keep this to 100,000 characters or fewer.')).toBeVisible();
  await field(page, 'Note').press('Control+End');
  await field(page, 'Note').press('Backspace');
  await press(page, 'Save');
  expect((await row(page, 'Transcript').textContent()).length).toBeLessThan(1000);
  await row(page, 'Transcript').click();
  await expect(field(page, 'Note')).toHaveValue(longest);
});

test('an archived case’s items cannot change, but each still takes notes', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: seedAs('archived') });
  await expect(row(page, 'File reply')).toContainText('Archived');
  await expect(checkbox(page, 'Done: File reply')).toHaveCount(0);
  await auditScreen(page, 'archived-items');
  for (const title of ['Directions', 'Conference', 'File reply']) {
    await row(page, title).click();
    await addNote(page, 'Afterthought');
    await expect(button(page, 'Notes (1)')).toBeVisible();
    await expect(button(page, /^(Edit|Delete|Mark|Move|Send|Cancel)/)).toHaveCount(0);
    await press(page, 'Back');
  }
});
