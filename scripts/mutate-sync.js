// Shows that the random histories can fail: takes one rule at a time out of a temporary copy, and expects them to notice.
// Usage: node scripts/mutate-sync.js [rule ...]
const { spawnSync } = require('child_process');
const fs = require('fs');
const os = require('os');
const path = require('path');

const ROOT = path.join(__dirname, '..');
const COPIED = ['package.json', 'jest.config.js', 'api', 'app/package.json', 'app/babel.config.js', 'app/__mocks__', 'app/src', 'app/test'];

// [file, the rule as it is written, what takes its place]
const RULES = {
  'replace-only-what-was-shown': ['app/src/services/store/draft.js', 'hasSeen(shown.seen, edit) && !isRival(field, value)', 'true'],
  'edits-vouch-for-their-record': ['app/src/services/store/draft.js', 'if (!alreadyVouched) this.put', 'if (false) this.put'],
  'one-id-for-a-successor': ['app/src/rules/hearings.js', "uuidFrom('next', id)", 'uuidFrom(`${Math.random()}`, id)'],
  'postponing-rewrites-the-date': ['app/src/services/planner/hearings.js', "rewrite: ['startsAt', 'state']", "rewrite: ['state']"],
  'push-in-order': ['app/src/services/sync/push.js', 'ORDER BY rank, key', 'ORDER BY key'],
  'refuse-a-stale-base': ['api/src/controllers/sync.js', 'if (stale.length)', 'if (false)'],
  'upload-again-after-a-rollback': ['app/src/services/sync/apply.js', 'epoch !== position.epoch', 'false'],
};

/** The invariant that broke without the rule, if any did. */
const runWithout = (folder, [file, rule, replacement]) => {
  const source = fs.readFileSync(path.join(folder, file), 'utf8');
  if (!source.includes(rule)) throw new Error(`${file} no longer holds "${rule}". Update this script.`);
  fs.writeFileSync(path.join(folder, file), source.replace(rule, replacement));
  const jest = [require.resolve('jest/bin/jest'), 'app/src/services/sync/histories', '--runInBand'];
  const { status, stderr } = spawnSync(process.execPath, jest, { cwd: folder, encoding: 'utf8', env: { SYNC_HISTORIES: '300', ...process.env } });
  fs.writeFileSync(path.join(folder, file), source);
  const [, history, invariant] = /Property failed after (\d+) tests[^]*?(Invariants? \d.*)/.exec(stderr) ?? [];
  if (status !== 0 && !invariant) throw new Error(`The histories failed for another reason:\n${stderr}`);
  return invariant && `history ${history}, ${invariant}`;
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(RULES);
const unknown = chosen.find((name) => !RULES[name]);
if (unknown) throw new Error(`There is no rule "${unknown}". Choose from ${Object.keys(RULES).join(', ')}.`);

const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'planner-mutant-'));
try {
  for (const name of COPIED) fs.cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
  for (const name of ['node_modules', 'app/node_modules']) fs.symlinkSync(path.join(ROOT, name), path.join(copy, name));
  for (const name of chosen) {
    const broken = runWithout(copy, RULES[name]);
    console.log(`${name}: ${broken ?? 'NOT NOTICED'}`);
    if (!broken) process.exitCode = 1;
  }
} finally {
  fs.rmSync(copy, { recursive: true });
}
