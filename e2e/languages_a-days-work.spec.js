const { expect, test } = require('./fixtures');
const { button, field, goOffline, goToTab, press } = require('./steps/common');
const { rows } = require('./steps/hearings');
const { LOCALES, speakerOf } = require('./steps/language');
const { email, print } = require('./steps/sheet');

const now = '2027-03-02T08:00:00Z';

// Each appeal runs from 3 March 2027. A month ends on a Saturday; twenty Spanish court days pass over Good Friday.
const LAWYERS = {
  de: {
    rules: 'Germany',
    period: 'Berufung',
    from: 'Full judgment served on',
    due: '2027-04-05',
    working: /1 Monat.*5\. Apr/,
    newDate: '1. Juni 2027',
  },
  es: {
    rules: 'Spain',
    period: 'Apelación',
    from: 'Notified on',
    due: '2027-04-01',
    working: /20 días hábiles.*Viernes Santo/,
    newDate: '1 de junio de 2027',
  },
  fr: { rules: 'France', period: 'Appel', from: 'Judgment notified on', due: '2027-04-05', working: /1\smois.*5 avr/, newDate: '1er juin 2027' },
  it: { rules: 'Italy', period: 'Appello', from: 'Judgment served on', due: '2027-04-02', working: /30 giorni.*2 apr/, newDate: '1 giugno 2027' },
};

for (const [language, { rules, period, from, due, working, newDate }] of Object.entries(LAWYERS)) {
  test.describe(`in ${LOCALES[language]}`, () => {
    test.use({ locale: LOCALES[language] });

    test('a lawyer opens a case, postpones a hearing, tells the client, counts an appeal and prints the day', async ({ page, openPlanner }) => {
      const say = speakerOf(language);
      const enter = (label, value) => field(page, say(label)).fill(value);
      const save = async (values = {}) => {
        for (const entry of Object.entries(values)) await enter(...entry);
        await press(page, say('Save'));
        await expect(button(page, say('Save'))).toBeHidden();
      };
      await openPlanner(page, { now });
      await goToTab(page, say('Settings'));
      await rows(page, say('Counting rules')).click();
      await page.getByRole('radio', { name: say(rules) }).click();
      await save();

      await goToTab(page, say('Cases'));
      await button(page, say('Add case')).last().click();
      await save({ Title: 'Alba / Roca' });
      await press(page, say('Add hearing'));
      await save({ Date: '2027-03-02', Time: '10:00', Purpose: 'Alfa' });

      await press(page, say('Add deadline'));
      await enter('Description', period);
      await rows(page, new RegExp(`^${period} `))
        .first()
        .click();
      await enter(from, '2027-03-03');
      await expect(field(page, say('Due date'))).toHaveValue(due);
      await expect(page.getByRole('group').filter({ hasText: working })).toBeVisible();
      await save();

      await rows(page, 'Alfa').first().click();
      await press(page, say('Postpone'));
      await save({ Date: '2027-06-01', Reason: 'Beta' });
      await button(page, say('Tell client')).first().click();
      const mail = await email(page, say('Open to send'));
      expect(mail.text).toContain(newDate);
      expect(mail.subject + mail.text).not.toMatch(/hearing|postponed/i);

      await goToTab(page, say('Agenda'));
      const sheet = await print(page, say('Print'));
      for (const words of [`<html lang="${language}"`, 'Alba / Roca', 'Beta', say('End of sheet')]) expect(sheet).toContain(words);
    });
  });
}

test.describe('on a Swiss device', () => {
  test.use({ locale: 'de-CH' });

  test('Language in Settings overrides the device at once, offline, and outlives a reload', async ({ page, openPlanner }) => {
    const [german, french] = [speakerOf('de'), speakerOf('fr')];
    const choose = async (say, name) => {
      await goToTab(page, say('Settings'));
      await rows(page, new RegExp(`^${say('Language')}`)).click();
      await page.getByRole('radio', { name }).click();
    };
    await openPlanner(page);
    await goOffline(page);
    await press(page, german('Search cases'));
    await choose(german, 'Français');
    await expect(page.getByRole('heading', { name: french('Settings') })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
    // A second press on a tab still closes what was open in it before.
    for (const tab of ['Agenda', 'Agenda']) await goToTab(page, french(tab));
    await expect(button(page, french('Today'))).toBeVisible();
    await goToTab(page, french('Settings'));
    await rows(page, 'CHF, franc suisse').click();
    await field(page, french('Search currencies')).fill('royaume');
    await expect(rows(page, /GBP, livre sterling.*Royaume-Uni/)).toBeVisible();

    await page.reload();
    await choose(french, french('As the device'));
    await expect(rows(page, 'CHF, Schweizer Franken')).toBeVisible();
  });
});
