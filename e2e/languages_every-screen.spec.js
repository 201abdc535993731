const { expect, test } = require('./fixtures');
const { LOCALES, catalogueOf } = require('./steps/language');
const { tour } = require('./tour');
const { findCutOff, readTexts } = require('./tour/inPage');
const { pseudoCatalogue, serveCatalogue, untranslatedIn } = require('./tour/pseudo');

test.describe.configure({ timeout: 600000 });

test.describe('in a pseudo-locale', () => {
  test.use({ locale: LOCALES.de });

  test('no screen or paper shows English', async ({ page, openPlanner }) => {
    const messages = pseudoCatalogue();
    const untranslated = untranslatedIn(LOCALES.de);
    await serveCatalogue(page, 'de', messages);
    const findFaults = async () => untranslated(await page.evaluate(readTexts));
    expect(await tour({ page, openPlanner }, { name: 'pseudo', language: 'de', messages, findFaults })).toEqual([]);
  });
});

const PAPER_WIDTHS = { screen: 320, print: 700 };

/** Of the paper on show, if any, as it is previewed and as it is printed. */
const findCutOffOnPaper = async (page) => {
  const html = await page.evaluate(() => document.querySelector('iframe')?.srcdoc);
  if (!html) return [];
  const paper = await page.context().newPage();
  await paper.setContent(html);
  const faults = [];
  for (const [media, width] of Object.entries(PAPER_WIDTHS)) {
    await paper.emulateMedia({ media });
    await paper.setViewportSize({ width, height: 2000 });
    faults.push(...(await paper.evaluate(findCutOff)));
  }
  await paper.close();
  return faults;
};

// German has the longest words. The others are toured for their pictures.
for (const language of process.env.SCREENSHOTS ? Object.keys(LOCALES) : ['de']) {
  test.describe(`in ${LOCALES[language]}`, () => {
    test.use({ locale: LOCALES[language] });

    test('only the user’s own text is cut off at 320 points', async ({ page, openPlanner }) => {
      const findFaults = async (usersTexts) =>
        [...(await page.evaluate(findCutOff)), ...(await findCutOffOnPaper(page))]
          .filter(({ text }) => !usersTexts.some((typed) => text.includes(typed)))
          .map(({ fault, text }) => `${fault}: ${text}`);
      expect(await tour({ page, openPlanner }, { name: language, language, messages: catalogueOf(language), findFaults })).toEqual([]);
    });
  });
}
