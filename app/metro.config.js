const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { watchDigests, writeDigests } = require('../scripts/helpers/digests');

writeDigests();
if (process.argv.includes('start')) watchDigests();

// npm hoists most of the workspace's packages above the app, where Metro does not look by itself.
const packageFolders = ['node_modules', '../node_modules']
  .map((folder) => path.resolve(__dirname, folder))
  .filter((folder) => fs.existsSync(folder))
  .map((folder) => fs.realpathSync(folder));

// A hoisted library's image has ".." in its address, which the development server would answer with 404.
const HOISTED_IMAGE = /^(?:\/assets\/\.\.)?(\/node_modules\/[^?]+\.png)\??/;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: packageFolders,
  resolver: { nodeModulesPaths: packageFolders },
  server: { rewriteRequestUrl: (url) => url.replace(HOISTED_IMAGE, '/assets/?unstable_path=..$1&') },
});
