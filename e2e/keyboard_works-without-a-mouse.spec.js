const { test, expect } = require('./fixtures');
const { openCase } = require('./steps/cases');
const { button, field, goToTab, press, text } = require('./steps/common');

const now = '2027-03-03T08:00:00Z';
const MOST_STOPS = 60;

const seed = async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe' });
  await draft.create('hearing', { date: '2027-03-03', time: '09:30', purpose: 'Directions' }, { parentId });
};

const title = (page, name) => page.getByRole('heading', { name, exact: true });

const inspectFocus = () => {
  const element = document.activeElement;
  return {
    isHidden: Boolean(element.closest('[aria-hidden=true]')),
    hasRing: element === document.body || getComputedStyle(element).outlineStyle !== 'none' || element.matches('input:focus-within'),
  };
};

/** Presses Tab until `control` has the focus. Every stop on the way must be in sight, and marked. */
const tabTo = async (page, control) => {
  await expect(control).toBeVisible();
  for (let stops = 0; stops < MOST_STOPS; stops++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    expect(await page.evaluate(inspectFocus)).toEqual({ isHidden: false, hasRing: true });
  }
  throw new Error(`Tab does not reach ${control}`);
};

const enter = async (page, control, typed = '') => {
  await tabTo(page, control);
  await page.keyboard.type(typed);
  await page.keyboard.press('Enter');
};

for (const [device, viewport] of Object.entries({ phone: { width: 390, height: 844 }, tablet: { width: 1024, height: 768 } })) {
  test.describe(device, () => {
    test.use({ viewport });

    test('a case is added and a hearing postponed by keyboard alone', async ({ page, openPlanner }) => {
      await openPlanner(page, { now, seed });
      await expect(title(page, 'Agenda')).toBeFocused();
      await enter(page, page.getByRole('tab', { name: 'Cases' }));
      await expect(title(page, 'Cases')).toBeFocused();
      await enter(page, button(page, 'Add case'));
      await expect(title(page, 'New case')).toBeFocused();

      await enter(page, field(page, 'Court'), 'High Court');
      await expect(text(page, 'Check the marked field.')).toBeVisible();
      await expect(field(page, 'Title')).toBeFocused();
      await enter(page, field(page, 'Title'), 'Re Alder');
      await expect(title(page, 'Re Alder')).toBeFocused();
      await enter(page, button(page, 'Back'));
      await expect(button(page, 'Add case')).toBeFocused();
      await expect(page.getByRole('button', { name: /Re Alder.*High Court/ })).toHaveCount(1);

      await enter(page, page.getByRole('tab', { name: 'Agenda' }));
      await expect(title(page, 'Agenda')).toBeFocused();
      await enter(page, button(page, 'What happened?'));
      await expect(title(page, 'What happened?')).toBeFocused();
      await page.keyboard.press('Shift+Tab');
      await expect(button(page, 'Back')).toBeFocused();
      await page.keyboard.press('Enter');
      await expect(button(page, 'What happened?')).toBeFocused();

      await page.keyboard.press('Enter');
      await enter(page, page.getByRole('radio', { name: 'Postponed', exact: true }));
      await tabTo(page, field(page, 'Reason'));
      await page.keyboard.type('Judge ill');
      await tabTo(page, field(page, 'Next date'));
      // The same date in either order of day and month, which the browser's own language decides.
      await page.keyboard.type('04042027');
      await enter(page, button(page, 'Save'));
      await expect(page.getByRole('button', { name: /Judge ill.*Postponed to 4 Apr 2027, 09:30/ })).toBeVisible();
      // The Agenda takes the focus in the frame after the form has gone.
      await expect(title(page, 'What happened?')).toBeHidden();
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await enter(page, button(page, 'Undo'));
      await expect(button(page, 'What happened?')).toBeVisible();
    });
  });
}

test('Enter starts a new line in a note, and saves no form from a popup’s search', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed });
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Add note');
  await expect(field(page, 'Note')).toBeFocused();
  await page.keyboard.type('One\nTwo');
  await expect(field(page, 'Note')).toHaveValue('One\nTwo');

  await goToTab(page, 'Contacts');
  await press(page, 'Add contact');
  await field(page, 'Name').fill('Jane Witness');
  await press(page, 'Link a case');
  await page.keyboard.type('smith\n');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(field(page, 'Name')).toHaveValue('Jane Witness');
});

test('the arrows step through a long list in order', async ({ page, openPlanner }) => {
  const titles = Array.from({ length: 40 }, (_, index) => `Matter ${index + 10}`);
  const seedCases = async (draft) => {
    for (const name of titles) await draft.create('case', { title: name });
  };
  await openPlanner(page, { seed: seedCases });
  await goToTab(page, 'Cases');
  const row = (name) => page.getByRole('button', { name });
  await tabTo(page, row(titles[0]));
  for (const name of titles.slice(1)) {
    await expect(row(name)).toBeAttached();
    await page.keyboard.press('ArrowDown');
    await expect(row(name)).toBeFocused();
  }
  await page.keyboard.press('ArrowUp');
  await expect(row(titles.at(-2))).toBeFocused();
});
