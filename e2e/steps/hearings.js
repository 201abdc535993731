const { expect } = require('@playwright/test');
const { button, field, fill, goToTab, press } = require('./common');

/** Opens the Day view on 'YYYY-MM-DD'. A second press on the tab returns to the Agenda itself. */
const goToDay = async (page, date) => {
  await goToTab(page, 'Agenda');
  await goToTab(page, 'Agenda');
  await goToTab(page, 'Day');
  await field(page, 'Go to date').fill(date);
  const [year, , day] = date.split('-').map(Number);
  await expect(page.getByRole('heading', { name: new RegExp(`\\b${day}\\b.*${year}`) })).toBeVisible();
};

/** Fills the form on show with `values` ({ label: text }), saves it, and waits until it has closed. */
const saveForm = async (page, values = {}) => {
  await fill(page, values);
  await press(page, 'Save');
  await expect(button(page, 'Save')).toBeHidden();
};

/** From a case's detail, and back to it. */
const addHearing = async (page, values) => {
  await press(page, 'Add hearing');
  await saveForm(page, values);
};

/** The rows and other buttons on show whose words match. */
const rows = (page, name) => page.getByRole('button', { name });

/** Taps a day of the calendar on show, such as '14 May 2027'. */
const tapDay = (page, day) => page.getByRole('button', { name: new RegExp(`\\b${day}:`) }).click();

module.exports = { addHearing, goToDay, rows, saveForm, tapDay };
