const fs = require('fs');
const Papa = require('papaparse');
const { HEADER_ID } = require('../app/src/rules/entities/header');
const { DAY, HEADER, longList } = require('../app/test/courtDay');
const { expect, outsideData, test } = require('./fixtures');
const { goToTab, press } = require('./steps/common');
const { chooseFile, openImport } = require('./steps/import');
const { openSheet, print, switchOptions, toPdf } = require('./steps/sheet');

const now = `${DAY}T08:00:00Z`;

const expectDatedAndNumbered = (pages) =>
  pages.forEach((words, index) => {
    expect(words).toMatch(/Tuesday,? (18 March|March 18,) 2031/);
    expect(words.replace(/ /g, '')).toMatch(/TimeMatterCourtorplaceOutcome/i);
    expect(words).toContain(`Page ${index + 1} of ${pages.length}`);
  });

for (const [locale, paper, size] of [
  ['en-GB', 'A4', [595, 842]],
  ['en-US', 'Letter', [612, 792]],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`a real list of 40 hearings is complete on ${paper}, and compact on two pages`, async ({ page, openPlanner }) => {
      const file = outsideData('real-cases.csv');
      const listed = Papa.parse(fs.readFileSync(file, 'utf8'), { header: true }).data.filter((row) => row['Hearing date'] === DAY);
      expect(listed).toHaveLength(40);
      await openPlanner(page, { now, seed: (draft) => draft.create('header', HEADER, { id: HEADER_ID }) });
      await openImport(page);
      await chooseFile(page, file);
      await press(page, 'Import');
      await press(page, 'Done');
      await goToTab(page, 'Agenda');
      const pdf = await toPdf(page, await print(page), `real-list-${paper}`);
      expect(pdf.size).toEqual(size);
      for (const row of listed) expect(pdf.pages.join(' ')).toContain(row['Case number']);
      expectDatedAndNumbered(pdf.pages);
      expect(pdf.pages.at(-1)).toContain('End of sheet · 40 items');

      await openSheet(page);
      await switchOptions(page, 'Compact');
      const { pages } = await toPdf(page, await print(page), `real-list-compact-${paper}`);
      expect(pages).toHaveLength(2);
      for (const row of listed) expect(pages.join(' ')).toContain(row['Case number']);
    });

    test(`300 items with a ten-page note are complete on ${paper}, and only that item is split`, async ({ page, openPlanner }) => {
      const paragraphs = Array.from(
        { length: 130 },
        (_, index) => `Paragraph ${index}. ${'The witness was taken through the ledger, entry by entry. '.repeat(5)}`
      );
      const seed = (draft) => longList(draft, 300, (index) => [index ? `Note on N-${1000 + index} ends.` : paragraphs.join('\n\n')]);
      await openPlanner(page, { now, seed });
      await openSheet(page);
      const { pages } = await toPdf(page, await print(page), `long-list-${paper}`);
      const pageOf = (words) => pages.findIndex((content) => content.includes(words));

      expect(paragraphs.filter((_, index) => pageOf(`Paragraph ${index}.`) < 0)).toEqual([]);
      expect([pageOf('N-1000'), pageOf('Paragraph 0.')]).toEqual([0, 0]);
      expect(pageOf('Paragraph 129.')).toBeGreaterThanOrEqual(9);
      for (let index = 1; index < 300; index++) expect(pages[pageOf(`v. Respondent ${index} N-`)].split(`N-${1000 + index}`)).toHaveLength(3);
      expectDatedAndNumbered(pages);
      expect(pages.at(-1)).toContain('End of sheet · 300 items');
    });
  });
}
