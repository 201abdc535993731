// Shows that the random histories can fail: takes one rule at a time out of their bundle, and expects them to notice.
// Usage: node scripts/mutate-sync.js [rule ...]
const { spawnSync } = require('child_process');
const path = require('path');
const { MUTATIONS } = require('../app/test/histories/mutations');

const MOST_HISTORIES = '400';

const play = (...options) => spawnSync(process.execPath, [path.join(__dirname, 'sync-histories.js'), ...options], { encoding: 'utf8' });

/** The invariant that broke without the rule, if any did. */
const runWithout = (rule) => {
  const { theme, invariant = '\\d[^:]*' } = MUTATIONS[rule];
  const { status, stdout, stderr } = play('--theme', theme, '--count', MOST_HISTORIES, '--without', rule);
  if (status !== 0 && !stdout.includes('\nInvariant')) throw new Error(`The histories failed for another reason:\n${stdout}${stderr}`);
  const [, complaint, history] = new RegExp(`^(Invariants? ${invariant}:.*): in (\\d+)`, 'm').exec(stdout) ?? [];
  if (history && play('--theme', theme, '--only', history).status !== 0)
    throw new Error(`History ${history} of the theme ${theme} fails with ${rule} too.`);
  return history && `history ${history}, ${complaint}`;
};

for (const rule of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(MUTATIONS)) {
  const broken = runWithout(rule);
  console.log(`${rule}: ${broken ?? 'NOT NOTICED'}`);
  if (!broken) process.exitCode = 1;
}
