// The earlier releases themselves, taken from this repository's history, to write the data that today's must open.
import { execFileSync, spawnSync } from 'child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, symlinkSync, writeFileSync } from 'fs';
import once from 'lodash/once';
import { join } from 'path';
import { bundleForNode } from './forNode';
import { connectSqlite } from './sqlite';

// From app/test, and from a bundle in build/node.
const ROOT = join(__dirname, '../..');

const within = (folder, names) => names.split(' ').map((name) => `${folder}/${name}`);

const IN_EACH = [...within('test', 'cloud planner'), ...within('src/services', 'store/openStore backup/cloudBackups backup/restore')];

const bundle = (commit, entry, target) => {
  mkdirSync(join(ROOT, 'build'), { recursive: true });
  const folder = mkdtempSync(join(ROOT, 'build/release-'));
  const app = join(folder, 'app');
  execFileSync('tar', ['-x', '-C', folder], {
    input: execFileSync('git', ['archive', commit, 'app/src', 'app/test', 'app/package.json'], { cwd: ROOT, maxBuffer: 1e8 }),
  });
  symlinkSync(join(ROOT, 'app/node_modules'), join(app, 'node_modules'));
  // Its stores are opened on today's SQLite driver.
  writeFileSync(join(app, 'test/sqlite.js'), 'export const openTestStore = undefined;');
  writeFileSync(join(app, 'all.js'), entry);
  renameSync(bundleForNode(join(app, 'all.js')), target);
  rmSync(folder, { recursive: true });
};

/** The first of `modules` is that of hearings, whose `markHeld` is given in place of the meetings'. */
const release = (version, commit, modules) => {
  const entry = [...[...modules, ...IN_EACH].map((path) => `export * from './${path}';`), `export { markHeld } from './${modules[0]}';`].join('\n');
  const bundled = join(ROOT, `build/node/release-${commit}-${entry.length}.cjs`);
  const isAtHand = existsSync(bundled) || spawnSync('git', ['cat-file', '-e', commit], { cwd: ROOT }).status === 0;
  const code = once(() => {
    if (!existsSync(bundled)) bundle(commit, entry, bundled);
    return require(bundled);
  });

  return {
    version,
    /** All that those modules export, such as `postponeHearing`, `listReview` and `saveBackupFile`. */
    code,
    /** Jest's `test`, for one that needs this release's code, which a shallow clone lacks. */
    test: (title, ...rest) => (isAtHand ? test(title, ...rest) : test.todo(`${title} (skipped: this clone lacks commit ${commit})`)),
    /** Like `openDevice` of cloud.js. Close its `store` and open the same `file` with that one, to upgrade it. */
    openDevice: async (session, { file, now } = {}) => code().deviceOn(await code().openStore(connectSqlite(file), { now }), session),
  };
};

export const release100 = release(
  '1.0.0',
  '63ad479',
  within('src/services', 'hearings accounts agenda archive attention cases contacts deadlines meetings notes records review reviewAnswers ties trash')
);

export const release110 = release('1.1.0', 'c72f674', [
  ...within('src/services/planner', 'hearings/hearings archive cases contacts ledger notes records review reviewAnswers trash'),
  ...within('src/services/planner', 'deadlines/closedDays deadlines/deadlines deadlines/ties diary/agenda diary/meetings diary/personalEntries'),
  ...within('src/services/sync', 'checkpoints position'),
]);

export const RELEASES = [release100, release110];
