const fs = require('fs');
const path = require('path');

const onPath = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find((file) => fs.existsSync(file));

exports.launchOptions = { executablePath: process.env.CHROMIUM_PATH || onPath('chromium'), args: ['--disable-quic'] };

// Playwright's own protocol needs its own build of Firefox. This channel speaks WebDriver BiDi to the stock one.
exports.firefoxOptions = { channel: 'moz-firefox', executablePath: process.env.FIREFOX_PATH || onPath('firefox-esr') || onPath('firefox'), args: [] };
