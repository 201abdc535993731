// Run at each release: keeps this version's backup file, device store and server databases, for later versions to open.
const path = require('path');
const server = require('../api/test/keepFormats');
const { bundleForNode } = require('../app/test/forNode');
const { version } = require('../package.json');

const tests = path.join(__dirname, '../app/test');

require(bundleForNode(path.join(tests, 'keepFormats.js'))).keepFormats(path.join(tests, 'released', version));
server.keepFormats(`release-${version.replace(/\.0$/, '')}`);
