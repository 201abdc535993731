const { execFileSync } = require('child_process');
const path = require('path');
const { writeDigests } = require('../../scripts/helpers/digests');

const ROOT = path.join(__dirname, '../..');
const LEFT_TO_NODE = ['@photostructure/sqlite', 'axios', 'fast-check', 'libsodium-wrappers-sumo', 'react-native-libsodium'];

/**
 * Bundles app code, whose imports Node cannot resolve by itself, into one CommonJS file under build/, and gives its path.
 * The entry must import nothing that needs React Native.
 */
const bundleForNode = (entry) => {
  writeDigests();
  const file = path.join(ROOT, 'build/node', `${path.relative(ROOT, entry).replace(/\W/g, '-')}.cjs`);
  const options = ['--platform', 'node', '--format', 'cjs', '--no-codeSplitting', '--external', LEFT_TO_NODE.join(), '--file', file];
  options.push('--config', path.join(__dirname, 'forNode.config.mjs'), '--transform.define', 'requestIdleCallback:setImmediate');
  execFileSync(path.join(ROOT, 'node_modules/.bin/rolldown'), ['--input', entry, ...options], { cwd: ROOT, stdio: 'pipe' });
  return file;
};

module.exports = { bundleForNode };
