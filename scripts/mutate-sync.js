// Shows that the random histories can fail: takes one rule at a time out of their bundle, and expects them to notice.
// Usage: node scripts/mutate-sync.js [rule ...]
const { spawnSync } = require('child_process');
const path = require('path');
const { MUTATIONS } = require('../app/test/histories/mutations');

const MOST_HISTORIES = '400';

/** The invariant that broke without the rule, if any did. */
const runWithout = (rule) => {
  const options = [path.join(__dirname, 'sync-histories.js'), '--count', MOST_HISTORIES, '--without', rule];
  const { status, stdout, stderr } = spawnSync(process.execPath, options, { encoding: 'utf8' });
  const [, history, invariant] = /History (\d+)[^]*?(Invariants? \d.*)/.exec(stdout) ?? [];
  if (status !== 0 && !invariant) throw new Error(`The histories failed for another reason:\n${stdout}${stderr}`);
  return invariant && `history ${history}, ${invariant}`;
};

for (const rule of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(MUTATIONS)) {
  const broken = runWithout(rule);
  console.log(`${rule}: ${broken ?? 'NOT NOTICED'}`);
  if (!broken) process.exitCode = 1;
}
