const { goToTab, press } = require('./common');

/** `name` is "Import cases", "Import calendar" or "Export everything". */
const openFromSettings = async (page, name) => {
  await goToTab(page, 'Settings');
  await goToTab(page, 'Settings');
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
};

const openImport = (page) => openFromSettings(page, 'Import cases');

/** `file` is a path, or { name, content }. */
const chooseFile = async (page, file) => {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose (another )?file/ }).click();
  await (await choosing).setFiles(file.name ? { name: file.name, mimeType: 'application/octet-stream', buffer: Buffer.from(file.content) } : file);
};

/** Gives the download. */
const exportEverything = async (page) => (await Promise.all([page.waitForEvent('download'), press(page, 'Export')]))[0];

module.exports = { chooseFile, exportEverything, openFromSettings, openImport };
