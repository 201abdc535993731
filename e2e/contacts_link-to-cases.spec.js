const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { button, fill, goToTab, press, pressMore, text } = require('./steps/common');

const choose = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();

test('a contact is added, linked to cases by search and found again', async ({ page, openPlanner }) => {
  const seed = async (draft) => {
    for (const title of ['Smith v. Roe', 'Abbott estate', 'Oak v. Elm']) await draft.create('case', { title });
  };
  await openPlanner(page, { seed });
  await goToTab(page, 'Contacts');
  await expect(text(page, 'No contacts yet')).toBeVisible();
  await auditScreen(page, 'contacts-empty');

  await press(page, 'Add contact');
  await fill(page, { Name: 'Zoë Adler', Role: 'Expert', Phone: '020 7946 0958', 'E-mail': 'zoe@example', Address: '1 Temple Lane\nLondon' });
  await press(page, 'Link a case');
  await auditScreen(page, 'contact-case-search');
  await fill(page, { 'Search active cases': 'roe' });
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Abbott' })).toHaveCount(0);
  await choose(page, 'Smith v. Roe');
  await press(page, 'Save');
  await expect(text(page, 'Enter an address like')).toBeVisible();
  await auditScreen(page, 'contact-form');
  await fill(page, { 'E-mail': 'zoe@example.com' });
  await press(page, 'Save');

  await openCase(page, 'Abbott estate');
  await press(page, 'Link a contact');
  await choose(page, 'Zoë Adler');
  await press(page, 'Add contact');
  await fill(page, { Name: 'Ben Okafor' });
  await press(page, 'Save');
  await expect(button(page, 'Contacts (2)')).toBeVisible();
  await button(page, 'Link a contact').scrollIntoViewIfNeeded();
  await auditScreen(page, 'contacts-section');

  await goToTab(page, 'Contacts');
  await expect(text(page, 'Ben Okafor')).toBeVisible();
  await auditScreen(page, 'contacts');
  await fill(page, { 'Search contacts': 'zoe' });
  await expect(text(page, 'Ben Okafor')).toHaveCount(0);
  await page.getByRole('button', { name: /^Zoë Adler/ }).click();
  await expect(page.getByRole('button', { name: / v\. |estate/ })).toHaveText([/Abbott estate/, /Smith v. Roe/]);
  await auditScreen(page, 'contact-detail');
});

test('the form cannot unlink an archived case, and keeps the link to a deleted one', async ({ page, openPlanner }) => {
  const seed = async (draft) => {
    const caseIds = [];
    for (const title of ['Active v. Case', 'Archived v. Case', 'Deleted v. Case']) caseIds.push(await draft.create('case', { title }));
    await draft.create('contact', { name: 'Ada Whitlock', caseIds });
  };
  await openPlanner(page, { seed });
  await openCase(page, 'Archived v. Case');
  await pressMore(page, 'Archive');
  await press(page, 'Dismiss');
  await openCase(page, 'Deleted v. Case');
  await pressMore(page, 'Delete case');
  await press(page, 'Delete');
  await press(page, 'Dismiss');

  await goToTab(page, 'Contacts');
  await press(page, 'Ada Whitlock');
  await press(page, 'Edit');
  await expect(page.getByRole('button', { name: /^Unlink/ })).toHaveCount(1);
  await press(page, 'Unlink Active v. Case');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: / v\. / })).toHaveText([/Archived v. Case/]);

  await goToTab(page, 'Settings');
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await page.getByRole('button', { name: /^(Restore|Bring back)/ }).click();
  await goToTab(page, 'Contacts');
  await expect(page.getByRole('button', { name: / v\. / })).toHaveText([/Deleted v. Case/, /Archived v. Case/]);
});
