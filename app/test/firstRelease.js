// Release 1.0.0 itself, taken from this repository's history, as a device beside today's.
import { execFileSync, spawnSync } from 'child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, symlinkSync, writeFileSync } from 'fs';
import once from 'lodash/once';
import { join } from 'path';
import { bundleForNode } from './forNode';
import { connectSqlite } from './sqlite';

const COMMIT = '63ad479';
// From app/test, and from a bundle in build/node.
const ROOT = join(__dirname, '../..');

const FEATURES = 'accounts agenda archive attention cases contacts deadlines hearings meetings notes records review reviewAnswers ties trash';
const OTHERS = ['test/cloud', 'test/planner', 'src/services/store/openStore', 'src/services/backup/cloudBackups', 'src/services/backup/restore'];
const EXPORTED = [...FEATURES.split(' ').map((name) => `src/services/${name}`), ...OTHERS];
// Meetings have a `markHeld` too.
const ENTRY = [...EXPORTED.map((path) => `export * from './${path}';`), `export { markHeld } from './src/services/hearings';`].join('\n');
const BUNDLE = join(ROOT, `build/node/release-${COMMIT}-${ENTRY.length}.cjs`);

const bundle = () => {
  mkdirSync(join(ROOT, 'build'), { recursive: true });
  const folder = mkdtempSync(join(ROOT, 'build/release-'));
  const app = join(folder, 'app');
  execFileSync('tar', ['-x', '-C', folder], {
    input: execFileSync('git', ['archive', COMMIT, 'app/src', 'app/test'], { cwd: ROOT, maxBuffer: 1e8 }),
  });
  symlinkSync(join(ROOT, 'app/node_modules'), join(app, 'node_modules'));
  // Its stores are opened on today's SQLite driver.
  writeFileSync(join(app, 'test/sqlite.js'), 'export const openTestStore = undefined;');
  writeFileSync(join(app, 'all.js'), ENTRY);
  renameSync(bundleForNode(join(app, 'all.js')), BUNDLE);
  rmSync(folder, { recursive: true });
};

/** False in a shallow clone or a tarball. */
export const hasFirstRelease = existsSync(BUNDLE) || spawnSync('git', ['cat-file', '-e', COMMIT], { cwd: ROOT }).status === 0;

/** Jest's `test`, for one that needs 1.0.0's code. */
export const testWithFirstRelease = (title, ...rest) =>
  hasFirstRelease ? test(title, ...rest) : test.todo(`${title} (skipped: this clone lacks commit ${COMMIT})`);

/** All that those modules of 1.0.0 export, such as `postponeHearing`, `listReview` and `saveBackupFile`. */
export const firstRelease = once(() => {
  if (!existsSync(BUNDLE)) bundle();
  return require(BUNDLE);
});

/** Like `openDevice` of cloud.js. Close its `store` and open the same `file` with that one, to upgrade it. */
export const openFirstReleaseDevice = async (session, { file, now, connection = connectSqlite(file) } = {}) => {
  const { deviceOn, openStore } = firstRelease();
  return deviceOn(await openStore(connection, { now }), session);
};
