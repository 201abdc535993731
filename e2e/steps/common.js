const { expect } = require('@playwright/test');

// Screens lower in a stack stay in the page, hidden, so these look only at what is shown. A string must be the whole name.
const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const text = (page, words) => page.getByText(words).filter({ visible: true });

const press = (page, name) => button(page, name).click();

/** Presses one of a screen's rarer actions. */
const pressMore = async (page, name) => {
  await press(page, 'More actions');
  await press(page.getByRole('dialog'), name);
};

const goToTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** `values` is { label: text }. */
const fill = async (page, values) => {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
};

/** Waits until the planner has stored itself for offline use, then cuts the network and loads it again. */
const goOffline = async (page) => {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByRole('tab').last()).toBeVisible();
};

module.exports = { button, field, fill, goOffline, goToTab, press, pressMore, text };
