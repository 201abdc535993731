const fs = require('fs');
const path = require('path');
const { startServer } = require('../api/src');
const { test, expect } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { openCase } = require('./steps/cases');
const { button, field, fill, press, text } = require('./steps/common');

const THREE_LINES = 'Client called.\nWants to settle.\nRing back on Friday.';

const seed = (draft) => draft.create('case', { title: 'Smith v. Roe' });

test('text typed when the app is killed is offered back, on the item that it was for', async ({ context, page, openPlanner }) => {
  await openPlanner(page, { seed });
  await openCase(page, 'Smith v. Roe');
  await press(page, 'Add note');
  await field(page, 'Note').pressSequentially(THREE_LINES);
  await page.waitForTimeout(1500);
  await page.close();

  const again = await context.newPage();
  await openPlanner(again);
  await expect(text(again, 'Not saved yet: New note · Smith v. Roe')).toBeVisible();
  await auditScreen(again, 'typing-offered');
  await press(again, 'Continue');
  await expect(field(again, 'Note')).toHaveValue(THREE_LINES);
  await press(again, 'Save');
  await expect(text(again, 'Nothing scheduled')).toBeVisible();
  await expect(button(again, 'Continue')).toBeHidden();
  await openCase(again, 'Smith v. Roe');
  await expect(text(again, 'Wants to settle.')).toBeVisible();

  await press(again, 'Add note');
  await fill(again, { Note: 'Never mind' });
  await press(again, 'Back');
  await press(again, 'Don’t save');
  await expect(button(again, 'Notes (1)')).toBeVisible();
  await again.reload();
  await expect(text(again, 'Nothing scheduled')).toBeVisible();
  await expect(button(again, 'Continue')).toBeHidden();
});

test.describe('a new build', () => {
  let server;
  let webDir;

  /** Gives the scripts other names and the page another title, as a build of other source would. */
  const deploy = (title) => {
    const at = (file) => path.join(webDir, file);
    const files = fs.readdirSync(webDir, { recursive: true }).filter((name) => /\.(js|html)$/.test(name));
    const scripts = files.filter((file) => file.startsWith('assets')).map((file) => path.basename(file));
    const rename = (words) => scripts.reduce((renamed, script) => renamed.replaceAll(script, `${title}-${script}`), words);
    for (const file of files) {
      const content = rename(fs.readFileSync(at(file), 'utf8'))
        .replace('<title>Legal Case Planner', `<title>${title}`)
        .replace(/(url:"index.html",revision:")\w+/, `$1${title}`);
      fs.rmSync(at(file));
      fs.writeFileSync(at(rename(file)), content);
    }
  };

  test.beforeEach(async ({ page }, { outputDir }) => {
    webDir = path.join(outputDir, 'web');
    fs.cpSync(path.join(__dirname, '../app/web/dist'), webDir, { recursive: true });
    server = await startServer({ port: 0, dataDir: path.join(outputDir, 'data'), webDir });
    await page.goto(server.url);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
  });

  test.afterEach(() => server.close());

  test('is offered in an open tab, and taking it loses no typed text', async ({ page }) => {
    await page.getByRole('tab', { name: 'Cases' }).click();
    await press(page, 'Add case');
    deploy('Second');
    await expect(async () => {
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await expect(button(page, 'Update')).toBeVisible({ timeout: 5000 });
    }).toPass();
    await fill(page, { Title: 'Half typed' });
    await press(page, 'Update');
    await expect(page).toHaveTitle('Second');
    await press(page, 'Continue');
    await expect(field(page, 'Title')).toHaveValue('Half typed');
  });

  test('that a forced reload has brought is not undone by the next reload', async ({ context, page }) => {
    deploy('Second');
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.reload', { ignoreCache: true });
    await expect(page).toHaveTitle('Second');
    await expect(page.getByRole('tab', { name: 'Agenda' })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Agenda' })).toBeVisible();
    expect(await page.title()).toBe('Second');
  });
});
