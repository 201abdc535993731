const fs = require('fs');
const sharp = require('sharp');
const { test, expect } = require('./fixtures');
const { goToSettings } = require('./steps/account');
const { auditScreen } = require('./steps/audit');
const { goToCases, openCase } = require('./steps/cases');
const { button, fill, press, text } = require('./steps/common');
const { attach, pdfOf, saveCopy } = require('./steps/documents');
const { row } = require('./steps/items');

const now = '2027-03-03T12:00:00Z';

const seed = async (draft) => {
  const parentId = await draft.create('case', { title: 'Smith v. Roe' });
  await draft.create('hearing', { date: '2027-03-03', time: '09:30', purpose: 'Directions' }, { parentId });
};

test('the order is attached in "What happened?", found by its new name, shown, saved, deleted and brought back', async ({ page, openPlanner }) => {
  const order = pdfOf('ORDER FOR DIRECTIONS', 300000);
  await openPlanner(page, { now, seed });
  await press(page, /^What happened/);
  await attach(page, 'scan0001.pdf', order, { by: 'Attach the order' });
  await row(page, 'scan0001.pdf').scrollIntoViewIfNeeded();
  await auditScreen(page, 'documents-in-result');
  await press(page, 'Save');

  await openCase(page, 'Smith v. Roe');
  await expect(row(page, 'scan0001.pdf')).toContainText(/Directions.*PDF · 300 kB.*Only on this device/);
  await row(page, 'scan0001.pdf').scrollIntoViewIfNeeded();
  await auditScreen(page, 'documents-of-case');
  await row(page, 'scan0001.pdf').click();
  await press(page, 'Rename');
  await fill(page, { Name: 'Unless order' });
  await press(page, 'Save');

  await goToCases(page);
  await fill(page, { 'Search cases': 'unless' });
  await row(page, 'Found in document: Unless order.pdf').click();
  await expect(page.getByTitle('Unless order.pdf')).toBeVisible();
  // Chromium's viewer is a frame of its own inside ours, which a content policy could keep out.
  await expect.poll(() => page.frames().length).toBeGreaterThan(2);
  await auditScreen(page, 'document');
  const saved = await saveCopy(page);
  expect([saved.name, saved.bytes.equals(order)]).toEqual(['Unless order.pdf', true]);
  await press(page, 'Delete document');
  await expect(row(page, 'Unless order.pdf')).toHaveCount(0);
  await press(page, 'Undo');
  await expect(row(page, 'Unless order.pdf')).toBeVisible();
  await goToSettings(page);
  await expect(text(page, '300 kB')).toBeVisible();
});

test('a photo is scaled, turned upright and loses its location', async ({ page, openPlanner }) => {
  const photo = sharp({ create: { width: 4000, height: 3000, channels: 3, background: '#cba' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } });
  await openPlanner(page, { now, seed });
  await openCase(page, 'Smith v. Roe');
  await attach(page, 'IMG_0042.HEIC', await photo.jpeg().toBuffer());
  await row(page, 'IMG_0042').click();
  await expect(page.getByRole('img', { name: 'IMG_0042.HEIC' })).toBeAttached();
  await auditScreen(page, 'document-picture');
  const { name, bytes } = await saveCopy(page);
  const { width, height, exif } = await sharp(bytes).metadata();
  expect([name, width, height, exif]).toEqual(['IMG_0042.HEIC.jpg', 1800, 2400, undefined]);
});

test('a long screenshot stays wide enough to read', async ({ page, openPlanner }) => {
  const size = { width: 1080, height: 12000 };
  const screenshot = sharp({ create: { ...size, channels: 3, background: '#cba' } });
  await openPlanner(page, { now, seed });
  await openCase(page, 'Smith v. Roe');
  await attach(page, 'Messages.jpg', await screenshot.jpeg().toBuffer());
  await row(page, 'Messages.jpg').click();
  expect(await sharp((await saveCopy(page)).bytes).metadata()).toMatchObject(size);
});

test('a dropped page is kept and never shown, whatever it is called, and a file over 50 MB is refused', async ({ page, openPlanner }, info) => {
  const html = '<script>top.ran = true</script>';
  await openPlanner(page, { now, seed });
  await openCase(page, 'Smith v. Roe');
  const dataTransfer = await page.evaluateHandle((content) => {
    const dropped = new DataTransfer();
    for (const name of ['Order.pdf', 'Seal.svg']) dropped.items.add(new File([content], name, { type: 'application/pdf' }));
    return dropped;
  }, html);
  await button(page, 'Attach').dispatchEvent('drop', { dataTransfer });
  await expect(row(page, 'Seal.svg')).toBeVisible();

  const large = info.outputPath('Bundle.pdf');
  fs.writeFileSync(large, '');
  fs.truncateSync(large, 50e6 + 1);
  await attach(page, large);
  await expect(text(page, '“Bundle.pdf” is too large: 51 MB, and the limit is 50 MB.')).toBeVisible();
  await expect(button(page, 'Documents (2)')).toBeVisible();

  await row(page, 'Order.pdf').click();
  await expect(text(page, 'This file is not shown here')).toBeVisible();
  await auditScreen(page, 'document-other');
  expect(String((await saveCopy(page)).bytes)).toBe(html);
  expect(page.frames()).toHaveLength(1);
});

test('a full browser refuses a document in words, and takes it once there is room', async ({ page, context, openPlanner }) => {
  const devTools = await context.newCDPSession(page);
  await openPlanner(page, { now, seed });
  const { origin } = new URL(page.url());
  await openCase(page, 'Smith v. Roe');
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await attach(page, 'Bundle.pdf', pdfOf('Bundle', 5e6));
  await expect(text(page, 'storage is full')).toBeVisible();
  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await attach(page, 'Bundle.pdf', pdfOf('Bundle', 5e6));
  await expect(button(page, 'Documents (1)')).toBeVisible();
});
