const fs = require('fs');
const path = require('path');
const { expect } = require('@playwright/test');
const { default: PostalMime } = require('postal-mime');
const { press } = require('./common');

const PREVIEW = 'iframe[title="Sheet preview"]';

const preview = (page) => page.frameLocator(PREVIEW).locator('body');

const previewHtml = (page) => page.locator(PREVIEW).getAttribute('srcdoc');

const openSheet = async (page) => {
  await press(page, 'Daily sheet');
  await expect(preview(page)).toContainText('End of sheet');
};

/** Turns these of the sheet's options over. */
const switchOptions = async (page, ...names) => {
  await press(page, 'Options');
  for (const name of names) await page.getByRole('switch', { name }).click();
  await press(page, 'Done');
};

/** Presses Print, or the button `name`, and gives the HTML of the frame that the browser was asked to print. */
const print = async (page, name = 'Print') => {
  await page.evaluate(() => {
    window.printed = undefined;
    const listen = ({ target }) => target.contentWindow?.addEventListener('beforeprint', () => (window.printed = target.srcdoc));
    document.addEventListener('load', listen, { capture: true });
  });
  await press(page, name);
  return (await page.waitForFunction(() => window.printed)).jsonValue();
};

/** Prints to PDF in Chromium: `{ size, pages }`, with each page's text. With SCREENSHOTS set, the file is kept there. */
const toPdf = async (page, html, name) => {
  const printer = await page.context().newPage();
  await printer.setContent(html);
  const bytes = await printer.pdf({ preferCSSPageSize: true, path: process.env.SCREENSHOTS && path.join(process.env.SCREENSHOTS, `${name}.pdf`) });
  await printer.close();
  const { extractText, getDocumentProxy } = require('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const [, , ...size] = (await pdf.getPage(1)).view.map(Math.round);
  return { size, pages: (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' ')) };
};

/** Presses E-mail, or the button `name`, and reads the draft that is downloaded. */
const email = async (page, name = 'E-mail') => {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return { fileName: download.suggestedFilename(), ...(await PostalMime.parse(fs.readFileSync(await download.path()))) };
};

module.exports = { email, openSheet, preview, previewHtml, print, switchOptions, toPdf };
