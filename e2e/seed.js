// Puts a store that was made under Node, through the app's own write path, where the browser build will find it.
const { once } = require('events');
const fs = require('fs');
const os = require('os');
const path = require('path');
const { DatabaseSync } = require('@photostructure/sqlite');
const express = require('express');
const cors = require('cors');

const SQLITE_WASM = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));

// Text, because the test runner would compile a function's import() for Node.
const importInWorker = (origin) => `
  try {
    const sqlite3 = await (await import('${origin}/index.mjs')).default();
    const pool = await sqlite3.installOpfsSAHPoolVfs({ name: 'opsqlite-opfs-sahpool' });
    const reader = (await fetch('${origin}/store')).body.getReader();
    await pool.importDb('/planner-1.sqlite', async () => (await reader.read()).value);
    pool.pauseVfs();
    postMessage('');
  } catch (error) {
    postMessage(String(error));
  }`;

/** As in store/connection.web.js. */
const giveBrowsersPages = (file) => {
  const db = new DatabaseSync(file);
  db.exec('PRAGMA journal_mode = DELETE; PRAGMA page_size = 16384; VACUUM');
  db.close();
};

/** Call it before the planner is opened in this browser profile. */
const installStoreFile = async (page, plannerUrl, file) => {
  giveBrowsersPages(file);
  const server = express()
    .use(cors())
    .get('/store', (_, response) => fs.createReadStream(file).pipe(response))
    .use(express.static(SQLITE_WASM))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const blank = `${plannerUrl}/blank`;
  await page.context().grantPermissions(['local-network-access']);
  await page.route(blank, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(blank);
  const script = importInWorker(`http://127.0.0.1:${server.address().port}`);
  const failure = await page.evaluate(
    (source) =>
      new Promise((resolve) => {
        new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })), { type: 'module' }).onmessage = ({ data }) => resolve(data);
      }),
    script
  );
  await page.unroute(blank);
  server.close();
  if (failure) throw new Error(failure);
};

/** Runs `seed(draft)` on a new store and installs it. Returns what `seed` returns. */
const installSeed = async (page, plannerUrl, seed) => {
  const { openTestStore } = require('../app/test/sqlite');
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'planner-seed-'));
  const file = path.join(folder, 'store.sqlite');
  const store = await openTestStore({ file });
  const result = await store.write(seed);
  await store.close();
  await installStoreFile(page, plannerUrl, file);
  fs.rmSync(folder, { recursive: true });
  return result;
};

module.exports = { installSeed, installStoreFile };
