const { expect } = require('@playwright/test');
const { button, field, fill, goToTab, press } = require('./common');

/** A second press on a tab returns to its list. */
const goToCases = async (page) => {
  await goToTab(page, 'Cases');
  await goToTab(page, 'Cases');
  await expect(field(page, 'Search cases')).toBeVisible();
};

/** `values` is { label: text }. Ends on the case's detail. */
const addCase = async (page, values) => {
  await goToCases(page);
  await press(page, 'Add case');
  await fill(page, values);
  await press(page, 'Save');
  await expect(button(page, 'Timeline')).toBeVisible();
};

const openCase = async (page, title) => {
  await goToCases(page);
  await page.getByRole('button', { name: title }).click();
  await expect(button(page, 'Timeline')).toBeVisible();
};

module.exports = { addCase, goToCases, openCase };
