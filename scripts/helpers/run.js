const { spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT = path.join(__dirname, '../..');

/** Runs a command in the project's root with its output shown, and ends this process if it fails. */
const run = (command, args, options) => {
  // On Windows, npm and npx are batch files.
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', shell: process.platform === 'win32', ...options });
  if (status === 0) return;
  console.error(`${[command, ...args].join(' ')} failed${error ? `: ${error.message}` : '.'}`);
  process.exit(status || 1);
};

module.exports = { ROOT, run };
