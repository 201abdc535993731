const { randomBytes } = require('crypto');
const fs = require('fs');
const { press } = require('./common');

/** A PDF of one page that says `words`, filled up to `size` bytes. */
const pdfOf = (words, size = 0) => {
  const drawing = `BT /F 28 Tf 60 760 Td (${words}) Tj ET`;
  const page = '/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Times-Roman>>>>>>';
  const streamOf = (content) => `<</Length ${content.length}>>stream\n${content}\nendstream`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Count 1/Kids[3 0 R]>>',
    `<</Type/Page/Parent 2 0 R${page}>>`,
    streamOf(drawing),
    streamOf(randomBytes(size).toString('latin1')),
  ];
  return Buffer.from(
    `%PDF-1.4\n${objects.map((body, index) => `${index + 1} 0 obj\n${body}\nendobj\n`).join('')}trailer<</Root 1 0 R>>\n%%EOF`,
    'latin1'
  );
};

const attach = async (page, name, buffer, { by = 'Attach', mimeType = 'application/octet-stream' } = {}) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, by)]);
  await chooser.setFiles(buffer ? { name, mimeType, buffer } : name);
};

/** `{ name, bytes }` */
const saveCopy = async (page) => {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Save a copy')]);
  return { name: download.suggestedFilename(), bytes: fs.readFileSync(await download.path()) };
};

module.exports = { attach, pdfOf, saveCopy };
