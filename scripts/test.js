const { installAndBuild } = require('./helpers/installAndBuild');
const { run } = require('./helpers/run');

installAndBuild();
// Loaded only now, as it needs Playwright.
process.env.CHROMIUM_PATH = require('./helpers/chromium').ensureChromium();
run('npx', ['jest']);
run('node', ['app/test/hermes/rules.js']);
run('npx', ['playwright', 'test']);
