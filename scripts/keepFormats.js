// Run at each release: adds this version's backup file and device store to app/test/released/, for later versions to open.
const path = require('path');
const { bundleForNode } = require('../app/test/forNode');
const { version } = require('../package.json');

const tests = path.join(__dirname, '../app/test');

require(bundleForNode(path.join(tests, 'keepFormats.js'))).keepFormats(path.join(tests, 'released', version));
