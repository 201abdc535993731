const fs = require('fs');
const { startServer } = require('../api/src');
const { test, expect } = require('./fixtures');
const { createAccount, goToSettings, signIn } = require('./steps/account');
const { auditScreen } = require('./steps/audit');
const { addCase, openCase } = require('./steps/cases');
const { button, fill, press, text } = require('./steps/common');
const { attach, pdfOf, saveCopy } = require('./steps/documents');
const { row } = require('./steps/items');

const CHUNK = /\/files\/.+\/\d+\?/;
const PATIENT = { timeout: 90000 };

/** Counts a page's requests for chunks, and holds back those after the first `most` until `cut()` breaks them. */
const watchChunks = async (page, most) => {
  const line = { count: 0 };
  const cutting = new Promise((resolve) => (line.cut = () => resolve((most = Infinity))));
  await page.context().route(CHUNK, (route) => (++line.count > most ? cutting.then(() => route.abort()) : route.continue()));
  line.isStuck = () => expect.poll(() => line.count, PATIENT).toBeGreaterThan(most);
  return line;
};

test('a 20 MB PDF attached offline is saved from another browser, through cuts and a restart, and holds up no edit', async ({
  openProfile,
}, info) => {
  test.slow();
  const bundle = pdfOf('Trial bundle', 20e6);
  const blocks = Math.ceil(bundle.length / (7 * 2 ** 17));
  const start = (port) => startServer({ port, dataDir: info.outputPath('server'), bcryptCost: 4 });
  let server = await start(0);
  try {
    const [phone, desk] = [await openProfile('phone'), await openProfile('desk')];
    for (const page of [phone, desk]) await page.goto(server.url);
    await addCase(phone, { Title: 'Smith v. Roe' });
    await signIn(desk, (await createAccount(phone)).credentials);
    for (const page of [phone, desk]) await openCase(page, 'Smith v. Roe');

    await phone.context().setOffline(true);
    fs.writeFileSync(info.outputPath('Bundle.pdf'), bundle);
    await attach(phone, info.outputPath('Bundle.pdf'));
    await expect(row(phone, 'Bundle.pdf')).toContainText('Only on this device', PATIENT);
    const up = await watchChunks(phone, 9);
    await phone.context().setOffline(false);
    await up.isStuck();
    await expect(row(phone, 'Bundle.pdf')).toContainText('Uploading… 40%');
    await expect(row(desk, 'Bundle.pdf')).toContainText('Not fetched yet');

    await press(phone, 'Add note');
    await fill(phone, { Note: 'Bundle lodged' });
    await press(phone, 'Save');
    await expect(row(desk, 'Bundle lodged').first()).toBeVisible();
    await expect(row(phone, 'Bundle.pdf')).toContainText('Uploading… 40%');

    await server.close();
    up.cut();
    await expect(row(phone, 'Bundle.pdf')).toContainText('The server cannot be reached.');
    server = await start(Number(new URL(server.url).port));
    await expect(row(phone, 'Bundle.pdf')).toContainText('In the cloud', PATIENT);
    expect(up.count).toBeLessThanOrEqual(blocks + 4);

    const down = await watchChunks(desk, 15);
    await row(desk, 'Bundle.pdf').click();
    await down.isStuck();
    await expect(text(desk, 'Fetching… 65%').last()).toBeVisible();
    down.cut();
    await expect(button(desk, 'Try again')).toBeVisible();
    expect((await saveCopy(desk)).bytes.equals(bundle)).toBe(true);
    expect(down.count).toBeLessThanOrEqual(blocks + 4);
  } finally {
    await server.close();
  }
});

test('a document that is opened before it has been uploaded is shown as soon as it has', async ({ openProfile, openPlanner }) => {
  const [phone, desk] = [await openProfile('phone'), await openProfile('desk')];
  await openPlanner(desk, { seed: (draft) => draft.create('case', { title: 'Smith v. Roe' }) });
  await openPlanner(phone);
  await signIn(phone, (await createAccount(desk)).credentials);
  for (const page of [phone, desk]) await openCase(page, 'Smith v. Roe');
  const up = await watchChunks(desk, 0);
  await attach(desk, 'Order.pdf', pdfOf('Order'));
  await row(phone, 'Order.pdf').click();
  await expect(text(phone, 'has not reached the cloud yet')).toBeVisible();
  up.cut();
  await expect(phone.getByTitle('Order.pdf')).toBeVisible();
});

test('leaving names what only this device has, and deleting the account first fetches what it lacks', async ({ openProfile, openPlanner }) => {
  const order = pdfOf('Order', 200000);
  const [phone, desk] = [await openProfile('phone'), await openProfile('desk')];
  await openPlanner(phone, { seed: (draft) => draft.create('case', { title: 'Smith v. Roe' }) });
  await openPlanner(desk);
  const { credentials } = await createAccount(phone);
  await openCase(phone, 'Smith v. Roe');
  await attach(phone, 'Order.pdf', order);
  await expect(row(phone, 'Order.pdf')).toContainText('In the cloud');
  await phone.context().route(CHUNK, (route) => route.abort());
  await attach(phone, 'Unsent.pdf', order);
  await expect(row(phone, 'Unsent.pdf')).toContainText('The server cannot be reached.');

  await goToSettings(phone);
  await button(phone, 'Free up 200 kB').scrollIntoViewIfNeeded();
  await auditScreen(phone, 'documents-settings');
  await press(phone, 'Free up 200 kB');
  await press(phone, 'Remove from this device');
  await expect(button(phone, /^Free up/)).toHaveCount(0);
  await press(phone, 'Sign out and remove data');
  await expect(text(phone, /will be lost for good:\s+• Unsent\.pdf$/)).toBeVisible();

  await signIn(desk, credentials);
  await press(desk, 'Save backup file');
  await expect(text(desk, /The file will lack.*\s+• Unsent\.pdf\s+• Order\.pdf/)).toBeVisible();
  await auditScreen(desk, 'documents-lacking');
  await goToSettings(desk);
  await press(desk, 'Delete cloud account');
  await fill(desk, { 'Type DELETE to confirm': 'DELETE' });
  await press(desk, 'Delete');
  await expect(text(desk, /could not be fetched.*\s+• Unsent\.pdf$/)).toBeVisible();
  await press(desk, 'Delete anyway');
  await expect(button(desk, 'Create account')).toBeVisible();
  await openCase(desk, 'Smith v. Roe');
  await expect(row(desk, 'Order.pdf')).toContainText('Only on this device');
  await row(desk, 'Order.pdf').click();
  expect((await saveCopy(desk)).bytes.equals(order)).toBe(true);
});
