const { DAY, HEADER } = require('../app/test/courtDay');
const { expect, test } = require('./fixtures');
const { auditScreen } = require('./steps/audit');
const { button, fill, goToTab, press, text } = require('./steps/common');
const { openSheet, preview, print, toPdf } = require('./steps/sheet');

const openEditor = async (page) => {
  await goToTab(page, 'Settings');
  await press(page, /^Header/);
};

const chooseLogo = async (page, name, buffer) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose logo')]);
  await chooser.setFiles({ name, mimeType: 'image/jpeg', buffer });
};

/** Twelve megapixels, with a monogram on them. */
const takePhoto = async (page) => {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const pen = Object.assign(canvas.getContext('2d'), { fillStyle: '#1d3557', font: '2000px serif', textAlign: 'center' });
    pen.fillRect(0, 0, 4000, 3000);
    Object.assign(pen, { fillStyle: '#fff' }).fillText('LC', 2000, 2150);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  return Buffer.from(base64, 'base64');
};

test('the header is previewed as it is typed, and after a restart heads the day and the sheet with its logo scaled down', async ({
  page,
  openPlanner,
}) => {
  await openPlanner(page, { now: `${DAY}T08:00:00Z` });
  await openEditor(page);
  await expect(text(page, 'Your header appears here')).toBeVisible();
  await auditScreen(page, 'header-empty');
  const { name, title, practiceName, practiceAddress, phone, email } = HEADER;
  await fill(page, { Name: name, Title: title, 'Practice name': practiceName, 'Practice address': practiceAddress, Phone: phone, 'E-mail': email });
  await chooseLogo(page, 'photo.jpg', await takePhoto(page));
  const live = page.getByRole('group', { name: 'Header preview' });
  await expect(live).toContainText(/Imogen Hale.*Barrister · Lantern Court Chambers.*London WC2A 3XX/);
  await expect(live.getByRole('img', { name: 'Logo' }).first()).toBeVisible();
  await auditScreen(page, 'header');
  await press(page, 'Save');
  await expect(button(page, /^Header/)).toContainText('Imogen Hale');

  await page.reload();
  await expect(text(page, 'Barrister · Lantern Court Chambers')).toBeVisible();
  await auditScreen(page, 'day-header');
  expect(await page.evaluate(() => JSON.parse(localStorage.header))).toMatchObject(HEADER);
  await openSheet(page);
  await expect(preview(page).getByRole('img', { name: 'Logo' })).toHaveJSProperty('naturalWidth', 213);
  expect((await toPdf(page, await print(page), 'with-logo')).pages[0]).toContain('clerks@lantern.example');
});

test('a file that is no picture, and an address that is none, are refused with the typing kept', async ({ page, openPlanner }) => {
  await openPlanner(page);
  await openEditor(page);
  await fill(page, { Name: 'Imogen Hale', 'E-mail': 'clerks' });
  await chooseLogo(page, 'brief.jpg', Buffer.from('Not a picture'));
  await expect(text(page, '“brief.jpg” could not be read as a picture')).toBeVisible();
  await press(page, 'Save');
  await expect(text(page, 'Enter an address like name@example.com.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Header preview' })).toContainText('Imogen Hale');
});
