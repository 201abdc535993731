// Makes the docs' pictures from the sample practice: npm run build && node scripts/pictures.js
const fs = require('fs');
const os = require('os');
const path = require('path');
const { chromium } = require('@playwright/test');
const sharp = require('sharp');
const { startServer } = require('../api/src');
const { launchOptions } = require('../e2e/browser');
const { goToSettings } = require('../e2e/steps/account');
const { addEntry } = require('../e2e/steps/accounts');
const { addCase, goToCases, openCase } = require('../e2e/steps/cases');
const { button, fill, goToTab, press } = require('../e2e/steps/common');
const { goToDay, rows, saveForm, tapDay } = require('../e2e/steps/hearings');
const { openFromSettings } = require('../e2e/steps/import');
const { choose } = require('../e2e/steps/items');
const { openSheet, previewHtml } = require('../e2e/steps/sheet');

const IMAGES = path.join(__dirname, '../docs/images');
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1024, height: 768 };
const PAPER = { width: 700, height: 400 };
const SCALE = 1.5;
const GAP = 24 * SCALE;
const CORNER = 18 * SCALE;
const MARGIN = 40 * SCALE;
const SMALL_PNG = { palette: true, colours: 128, dither: 0, effort: 7 };
const SETTLE_MS = 600;
// Its day and month are the same, since a date input follows the browser's own language, which may lack British English.
const TODAY = '2027-02-02';
const LIST_DAY = '2027-02-04';

const shoot = async (page) => {
  await page.evaluate(() => document.activeElement.blur());
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  const shot = sharp(await page.screenshot());
  const { width, height } = await shot.metadata();
  const shape = (paint) => Buffer.from(`<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER}" ${paint}/></svg>`);
  const frame = [{ input: shape('fill="none" stroke="#848b99" stroke-width="3"') }, { input: shape(''), blend: 'dest-in' }];
  return shot.composite(frame).toBuffer();
};

const saveSideBySide = async (name, ...shots) => {
  const { width, height } = await sharp(shots[0]).metadata();
  await sharp({ create: { width: shots.length * (width + GAP) - GAP, height, channels: 4, background: 'transparent' } })
    .composite(shots.map((input, index) => ({ input, left: index * (width + GAP), top: 0 })))
    .png(SMALL_PNG)
    .toFile(path.join(IMAGES, `${name}.png`));
};

/** The sheet as it prints, from the day on show. */
const saveSheet = async (page) => {
  await openSheet(page);
  const paper = await page.context().newPage();
  await paper.setViewportSize(PAPER);
  await paper.emulateMedia({ media: 'print' });
  await paper.setContent(await previewHtml(page));
  await sharp(await paper.locator('body').screenshot())
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: 'white' })
    .png(SMALL_PNG)
    .toFile(path.join(IMAGES, 'sheet.png'));
  await paper.close();
  await press(page, 'Back');
};

const tour = async (page) => {
  const open = (words) => rows(page, words).first().click();
  const after = async (step) => {
    await step;
    return shoot(page);
  };
  const record = async (phrase, nextDay) => {
    await open('What happened?');
    await choose(page, phrase);
    if (nextDay) await tapDay(page, nextDay);
    const filled = await shoot(page);
    await saveForm(page);
    await press(page, 'Dismiss');
    return filled;
  };

  await press(page, 'Try a sample practice');
  await button(page, 'Remove sample').waitFor();
  await openFromSettings(page, 'Header');
  await saveForm(page, { 'Practice name': 'Lantern Court Chambers', 'Practice address': '4 Lantern Court', 'E-mail': 'clerks@example.com' });
  await goToDay(page, TODAY);
  await saveSheet(page);
  const day = await shoot(page);
  await page.getByRole('checkbox', { name: 'File the inventory' }).click();
  await press(page, 'Dismiss');
  const week = await after(goToTab(page, 'Week'));
  const month = await after(goToTab(page, 'Month'));
  await saveSideBySide('overview', day, week, month);

  await goToDay(page, TODAY);
  await saveSideBySide('meetings', await after(open('Site report')));

  await saveSideBySide('case', await after(openCase(page, 'Harlow')));

  await page.setViewportSize(TABLET);
  await goToCases(page);
  await saveSideBySide('case-tablet', await after(open('Harlow')));
  await saveSideBySide('day-tablet', await after(goToDay(page, TODAY)));
  await saveSideBySide('agenda-tablet', await after(goToTab(page, 'Week')));

  await page.setViewportSize(PHONE);
  await goToDay(page, TODAY);
  const result = await record('Judge unavailable', '23 February 2027');
  await saveSideBySide('hearings', result, await after(open('Postponed to')));

  await goToDay(page, LIST_DAY);
  await press(page, 'Add to this day');
  await press(page, 'Away');
  await saveForm(page, { Title: 'Conference' });
  await press(page, 'Dismiss');
  const away = await after(open('Conference'));
  await press(page, 'Hand over');
  await press(page, 'Hand over 7 hearings');
  await press(page, 'New contact');
  await saveForm(page, { Name: 'Duty counsel' });
  await saveSideBySide('away', away, await shoot(page));
  await press(page, 'Undo');
  await press(page, 'Back');
  await press(page, 'Delete personal entry');
  await press(page, 'Dismiss');

  await page.clock.setFixedTime(`${LIST_DAY}T10:30:00Z`);
  await page.reload();
  await record('Directions given');
  await record('At a party’s request', '25 February 2027');
  await saveSideBySide('court-list', await shoot(page), await after(press(page, 'List numbers')));

  await goToDay(page, '2027-02-15');
  const deadline = await after(open('Serve witness statements'));
  await goToDay(page, '2027-03-01');
  await open('Day 1 of 4');
  await press(page, 'Postpone');
  await saveForm(page, { Date: '2027-03-22', Reason: 'No court time' });
  await saveSideBySide('deadlines', deadline, await after(press(page, 'Dismiss')));

  await goToSettings(page);
  await press(page, 'Create account');
  await fill(page, { 'E-mail': 'counsel@example.com', Password: 'four words of law' });
  await press(page, 'Create account');
  await press(page, 'Remove sample');
  await button(page, 'Continue').waitFor();
  const code = await shoot(page);
  await press(page, 'Continue');
  await press(page, 'Practice');
  await press(page, 'Deadlines');
  await saveSideBySide('backups', code, await after(press(page, 'Import and export')));

  // The sample's money is in no total.
  for (const [Title, fee] of Object.entries({ 'Re Alder': '850', 'Smith v. Roe': '1500' })) {
    await addCase(page, { Title });
    await addEntry(page, 'Income', { Amount: fee, Category: 'Fees', Description: 'Retainer' });
    await addEntry(page, 'Expense', { Amount: '200', Category: 'Court fees', Description: 'Filing fee' });
  }
  await saveSideBySide('accounts', await after(goToTab(page, 'Accounts')), await after(open('Smith v. Roe')));
};

const main = async () => {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'planner-pictures-'));
  const server = await startServer({ port: 0, dataDir });
  const browser = await chromium.launch({ ...launchOptions, args: [...launchOptions.args, '--lang=en-GB', '--disable-lcd-text'] });
  try {
    const context = await browser.newContext({ viewport: PHONE, deviceScaleFactor: SCALE, locale: 'en-GB', timezoneId: 'Europe/London' });
    const page = await context.newPage();
    await page.addInitScript('navigator.storage.persist = async () => true');
    await page.clock.setFixedTime(`${TODAY}T09:00:00Z`);
    await page.goto(server.url);
    await tour(page);
  } finally {
    await browser.close();
    await server.close();
    fs.rmSync(dataDir, { recursive: true });
  }
};

main();
