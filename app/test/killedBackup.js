// A process for backup/killed.test.js. It backs up or restores, and at the nth step of that kind it kills itself with SIGKILL.
import { backUpNow, restoreBackup } from '../src/services/backup/cloudBackups';
import { client } from '../src/services/cloud/http';
import { openStore } from '../src/services/store/openStore';
import { connectSqlite } from './sqlite';

const { file, session, restoreId, step, nth } = JSON.parse(process.argv[2]);
session.accountKey = Uint8Array.from(session.accountKey);

let count = 0;
const reach = (what) => {
  if (what.startsWith(step) && ++count === nth) process.kill(process.pid, 'SIGKILL');
};

client.interceptors.request.use((config) => {
  reach(`${config.method} ${config.url}`);
  return config;
});

const { all, close } = connectSqlite(file);
const watched = (sql, params) => {
  reach(sql);
  return all(sql, params);
};

openStore({ all: watched, close }).then(async (store) => {
  // A small cache makes SQLite write an open transaction's pages to disk, as it does in a large planner.
  await store.all('PRAGMA cache_size = 10');
  await (restoreId ? restoreBackup(store, session, restoreId) : backUpNow(store, session));
});
