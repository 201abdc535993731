const { expect } = require('@playwright/test');
const { button, fill, press } = require('./common');

/** From a case's detail or its ledger. `type` is 'Income' or 'Expense', and `values` is { label: text }. */
const addEntry = async (page, type, values) => {
  await press(page, 'Add entry');
  await page.getByRole('radio', { name: type }).click();
  await fill(page, values);
  await press(page, 'Save');
  await expect(button(page, 'Add entry')).toBeVisible();
};

/** A label with its amount, such as "Balance £70.00". */
const figure = (page, name) => page.getByRole('group', { name, exact: true });

module.exports = { addEntry, figure };
