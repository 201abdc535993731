// Seeds run the app's own code. Playwright's compiler takes no plugins, so a file with messages goes through the app's instead.
const path = require('path');
const { addHook } = require('pirates');

const APP = path.join(__dirname, '../app');

addHook((code, file) => (code.includes('@lingui/core/macro') ? require('@babel/core').transformFileSync(file, { cwd: APP }).code : code), {
  matcher: (file) => file.startsWith(APP),
});
