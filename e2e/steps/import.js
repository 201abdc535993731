const { goToTab } = require('./common');

const openImport = async (page) => {
  await goToTab(page, 'Settings');
  await goToTab(page, 'Settings');
  await page.getByRole('button', { name: /^Import cases/ }).click();
};

/** `file` is a path, or { name, content }. */
const chooseFile = async (page, file) => {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose (another )?file/ }).click();
  await (await choosing).setFiles(file.name ? { name: file.name, mimeType: 'text/csv', buffer: Buffer.from(file.content) } : file);
};

module.exports = { chooseFile, openImport };
