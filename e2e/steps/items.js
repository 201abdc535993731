const { expect } = require('@playwright/test');
const { button, fill, goToTab } = require('./common');

/** The row of a meeting, deadline or note, and not the case's "Next" or "Last" line, a note on it or a button that names it. */
const row = (page, words) => page.getByRole('button').filter({ hasText: words, hasNotText: /^(Next|Next hearing|Last|On):/ });

const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

const choose = (page, name) => page.getByRole('radio', { name }).click();

/** A second press on a tab returns to its first screen. */
const showDay = async (page, date) => {
  await goToTab(page, 'Agenda');
  await goToTab(page, 'Agenda');
  await expect(button(page, 'Next day')).toBeVisible();
  await fill(page, { 'Go to date': date });
};

module.exports = { checkbox, choose, row, showDay };
