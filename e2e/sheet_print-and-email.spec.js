const { HEADER_ID } = require('../app/src/rules/entities/header');
const { DAY, fullDay, HEADER, openCase, threeItems } = require('../app/test/courtDay');
const { expect, test } = require('./fixtures');
const { createAccount } = require('./steps/account');
const { auditScreen } = require('./steps/audit');
const { fill, goOffline, goToTab, press, text } = require('./steps/common');
const { email, openSheet, preview, previewHtml, print, switchOptions, toPdf } = require('./steps/sheet');

const now = `${DAY}T08:00:00Z`;

test('Acceptance 11: E-mail daily sheet', async ({ page, context, openPlanner }) => {
  await openPlanner(page, { now, seed: threeItems });
  await goOffline(page);
  const mail = await email(page);
  expect(mail.fileName).toMatch(/^Daily-sheet-2031-03-18\.eml$/);
  expect(mail.subject).toMatch(/^Daily sheet for Tuesday,? 18 March 2031 · Imogen Hale$/);
  for (const body of [mail.html, mail.text]) {
    expect(body).toMatch(/Imogen Hale.*Lantern Court Chambers.*File the witness statements.*09:30.*Smith v\. Roe.*Conference with the expert/s);
    expect(body).not.toMatch(/Tomorrow|40,000/);
  }

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(page, 'Copy for webmail');
  await expect(text(page, 'Copied.')).toBeVisible();
  const copied = await page.evaluate(async () => (await (await navigator.clipboard.read())[0].getType('text/html')).text());
  expect(copied).toMatch(/<b[^>]*>Conference with the expert<\/b>/);
});

test('the preview follows its options, remembers them, and is the page that prints', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: fullDay });
  const fromAgenda = await print(page);
  await openSheet(page);
  expect(await previewHtml(page)).toBe(fromAgenda);
  await expect(preview(page)).toContainText('Bring the original lease');
  await auditScreen(page, 'daily-sheet');
  expect((await toPdf(page, fromAgenda, 'full-day')).size).toEqual([595, 842]);

  expect((await page.getByTitle('Sheet preview').boundingBox()).height).toBeGreaterThan(600);

  await press(page, 'Options');
  await auditScreen(page, 'sheet-options');
  await page.getByRole('radio', { name: 'By court' }).click();
  await expect(preview(page).getByRole('heading', { level: 2 })).toHaveText(['Out of court', 'Central County Court', /· 4/, /· 19/]);
  await page.getByRole('switch', { name: 'Notes' }).click();
  await expect(preview(page)).toContainText('Notes left out');
  await page.getByRole('radio', { name: 'Letter' }).click();
  await expect.poll(() => previewHtml(page)).toContain('size: Letter');
  await press(page, 'Done');
  const chosen = await previewHtml(page);
  expect(chosen).not.toContain('Bring the original lease');
  expect(await print(page, 'Share PDF')).toBe(chosen);
  await expect(text(page, 'Save as PDF')).toBeVisible();
  expect((await toPdf(page, chosen, 'by-court')).size).toEqual([612, 792]);

  await page.reload();
  expect(await print(page)).toBe(chosen);
});

test('recipients are checked, and remembered for every mail', async ({ page, openPlanner }) => {
  await openPlanner(page, { now, seed: threeItems });
  await openSheet(page);
  await press(page, 'Options');
  await press(page, /^Recipients/);
  await fill(page, { 'E-mail the sheet to': 'clerk@example.com\nBcc: other@example.com' });
  await press(page, 'Save');
  await expect(text(page, '“Bcc:” is not an e-mail address')).toBeVisible();
  await auditScreen(page, 'sheet-recipients');
  await fill(page, { 'E-mail the sheet to': 'clerk@example.com; Roe, Jane <jane@example.org>' });
  await press(page, 'Save');
  await press(page, 'Options');
  await expect(text(page, 'E-mail goes to clerk@example.com, jane@example.org')).toBeVisible();
  await page.reload();
  expect((await email(page)).to.map(({ address }) => address)).toEqual(['clerk@example.com', 'jane@example.org']);
});

test('an empty day prints "No items", and each way to it says that overdue deadlines are left out, until they are not', async ({
  page,
  openPlanner,
}) => {
  const seed = async (draft) => (await openCase(draft, { title: 'Smith v. Roe' }))('deadline', { date: '2031-03-17', description: 'Late reply' });
  await openPlanner(page, { now, seed });
  const warning = page.getByRole('status').filter({ hasText: 'Overdue deadlines are not on' });
  await expect(warning).toBeVisible();
  await openSheet(page);
  await expect(warning).toBeVisible();
  await auditScreen(page, 'daily-sheet-empty');
  const { pages } = await toPdf(page, await print(page), 'empty-day');
  expect(pages).toEqual([expect.stringMatching(/18 March 2031 No items End of sheet · 0 items · Made 18 Mar 2031, 08:00/)]);

  await switchOptions(page, 'Overdue and coming deadlines');
  await expect(preview(page)).toContainText(/Overdue deadlines\s*17 Mar 2031\s*Late reply/);
  await expect(warning).toHaveCount(0);
});

test('a sheet made while signed in says when the device last synced', async ({ page, openPlanner }) => {
  await openPlanner(page);
  expect(await print(page)).not.toContain('synced');
  await createAccount(page);
  await goToTab(page, 'Agenda');
  expect(await print(page)).toMatch(/This device last synced \d+ \w+ \d{4}, \d\d:\d\d/);
});

test('a sync that brings nothing leaves the preview alone', async ({ page, openPlanner }) => {
  await openPlanner(page, { now: Date.now() });
  await createAccount(page);
  await goToTab(page, 'Agenda');
  await openSheet(page);
  const lastSynced = (html) => /last synced [^<]+/.exec(html)[0];
  const synced = lastSynced(await previewHtml(page));
  await preview(page).evaluate((body) => (body.id = 'untouched'));
  await page.clock.setFixedTime(Date.now() + 120000);
  const pulled = page.waitForResponse(/sync\/pull/);
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await pulled;
  await expect.poll(async () => lastSynced(await print(page))).not.toBe(synced);
  await expect(preview(page)).toHaveId('untouched');
});

test('on a tablet the sheet follows the day', async ({ page, openPlanner }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openPlanner(page, { now, seed: threeItems });
  await openSheet(page);
  await press(page, 'Next day');
  await expect(preview(page)).toContainText(/19 March 2031.*Tomorrow’s mention/s);
});

test('markup in any field stays text in the preview and the mail, and nothing is fetched', async ({ page, openPlanner }) => {
  const typed = `<img src="/fetched"> & 'it'`;
  const all = (...names) => Object.fromEntries(names.map((name) => [name, `${name} ${typed}`]));
  const seed = async (draft) => {
    await draft.create(
      'header',
      { ...all('title', 'practiceName', 'practiceAddress', 'phone'), name: `${typed}\r\nBcc: x@example.com` },
      { id: HEADER_ID }
    );
    const add = await openCase(draft, all('title', 'number', 'court', 'judge', 'client', 'opposingParty'));
    await add('hearing', all('room', 'purpose', 'outcome'), `</style></table>\n${typed}`);
  };
  const fetched = [];
  page.on('request', (request) => request.url().includes('fetched') && fetched.push(request.url()));
  await openPlanner(page, { now, seed });
  await openSheet(page);
  const mail = await email(page);
  expect(mail.subject).toContain(`${typed} Bcc: x@example.com`);
  expect(mail.bcc).toBeUndefined();
  const mailText = await page.evaluate((html) => new DOMParser().parseFromString(html, 'text/html').body.textContent, mail.html);
  for (const shown of [await preview(page).textContent(), mailText, mail.text]) expect(shown.split(typed)).toHaveLength(16);
  expect(fetched).toEqual([]);
});

test('right-to-left names keep the order of their caption', async ({ page, openPlanner }) => {
  const seed = async (draft) => {
    await draft.create('header', { ...HEADER, name: 'ليلى حداد' }, { id: HEADER_ID });
    const add = await openCase(draft, {
      title: 'שרה כהן v. محمد الأمين',
      number: '4471-03-31',
      client: 'שרה כהן',
      opposingParty: 'شركة النور (2019)',
    });
    const attendee = await draft.create('contact', { name: 'יוסף לוי', phone: '+972 3 555 0100' });
    await add('hearing', { time: '09:00', purpose: 'Pre-trial' }, 'يرجى إحضار العقد الأصلي (نسختان).', 'Interpreter booked.');
    await add('meeting', { time: '23:00', durationMin: 120, subject: 'פגישה עם הלקוח (2)', attendeeIds: [attendee] });
  };
  await openPlanner(page, { now, seed });
  const html = await print(page);
  await page.setViewportSize({ width: 1400, height: 800 });
  await openSheet(page);
  const lefts = await preview(page)
    .getByRole('heading', { name: 'שרה' })
    .evaluate(({ firstChild: words }) =>
      ['שרה', 'v.', 'محمد'].map((word) => {
        const range = new Range();
        range.setStart(words, words.data.indexOf(word));
        range.setEnd(words, words.data.indexOf(word) + 1);
        return range.getBoundingClientRect().left;
      })
    );
  expect(lefts).toEqual([...lefts].sort((one, other) => one - other));
  expect((await toPdf(page, html, 'right-to-left')).pages[0]).toContain('+972 3 555 0100');
});
