const fs = require('node:fs');
const path = require('node:path');
const { formatter } = require('@lingui/format-po');

const catalogues = fs.readdirSync(path.join(__dirname, 'app/locales')).filter((file) => file.endsWith('.po'));

module.exports = {
  sourceLocale: 'en',
  locales: catalogues.map((file) => path.basename(file, '.po')),
  catalogs: [{ path: '<rootDir>/app/locales/{locale}', include: ['<rootDir>/app/src'], exclude: ['**/*.test.js', '**/*.hermes.js'] }],
  format: formatter({ lineNumbers: false }),
  compileNamespace: 'json',
};
