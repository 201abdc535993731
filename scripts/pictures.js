// Makes the docs' pictures from the sample practice: npm run build && node scripts/pictures.js
const fs = require('fs');
const os = require('os');
const path = require('path');
const { chromium } = require('@playwright/test');
const sharp = require('sharp');
const { startServer } = require('../api/src');
const { launchOptions } = require('../e2e/browser');
const { goToSettings } = require('../e2e/steps/account');
const { button, fill, goToTab, press } = require('../e2e/steps/common');
const { goToDay, rows, saveForm } = require('../e2e/steps/hearings');

const IMAGES = path.join(__dirname, '../docs/images');
const PHONE = { width: 390, height: 800 };
const TABLET = { width: 1024, height: 768 };
const SCALE = 1.5;
const GAP = 24 * SCALE;
const CORNER = 18 * SCALE;
const SETTLE_MS = 600;
// Its day and month are the same, since a date input follows the browser's own language, which may lack British English.
const TODAY = '2027-02-02';

const shoot = async (page) => {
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
    .png({ palette: true, colours: 128, dither: 0, effort: 10 })
    .toFile(path.join(IMAGES, `${name}.png`));
};

const tour = async (page) => {
  const open = (words) => rows(page, words).first().click();
  const after = async (step) => {
    await step;
    return shoot(page);
  };

  await press(page, 'Try a sample practice');
  const day = await shoot(page);
  await open('What happened?');
  const question = await shoot(page);
  await press(page, 'Cancel');
  const month = await after(goToTab(page, 'Month'));
  await goToDay(page, TODAY);

  await open('Site report');
  const meeting = await shoot(page);
  await press(page, 'Back');
  await goToTab(page, 'Accounts');
  const accounts = await shoot(page);
  await saveSideBySide('accounts', accounts, await after(open('Harlow')));

  await page.setViewportSize(TABLET);
  await goToTab(page, 'Cases');
  await saveSideBySide('case-tablet', await after(open('Harlow')));
  await goToDay(page, TODAY);
  await saveSideBySide('agenda-tablet', await after(open('Directions')));

  await page.setViewportSize(PHONE);
  await press(page, 'Postpone');
  await saveForm(page, { Date: '2027-03-15', Reason: 'Surveyor’s report not ready' });
  const chain = await after(press(page, 'Dismiss'));
  await saveSideBySide('overview', day, chain, month);
  await saveSideBySide('hearings', question, chain);
  await saveSideBySide('meetings', meeting);

  await goToDay(page, '2027-02-12');
  const deadline = await after(open('Serve witness statements'));
  await goToDay(page, '2027-02-26');
  await open('Trial');
  await press(page, 'Postpone');
  await fill(page, { Date: '2027-03-23', Reason: 'No court time' });
  await press(page, 'Save');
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
  await saveSideBySide('backups', code, await shoot(page));
};

const main = async () => {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'planner-pictures-'));
  const server = await startServer({ port: 0, dataDir });
  const browser = await chromium.launch({ ...launchOptions, args: [...launchOptions.args, '--lang=en-GB', '--disable-lcd-text'] });
  try {
    const page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: SCALE, locale: 'en-GB', timezoneId: 'Europe/London' });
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
