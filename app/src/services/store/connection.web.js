import { t } from '@lingui/core/macro';
import { openAsync } from '@op-engineering/op-sqlite';
import once from 'lodash/once';
import { blocked, Refusal } from '../../rules/refusal';
import { openVault } from './vault';

// A reloaded page can start before the old one has let go.
const WAIT_FOR_OTHER_TAB_MS = 2000;

// A browser charges for each write more than for its bytes. So a new store has larger pages, and its log fewer of them.
const PRAGMAS = ['page_size = 16384', 'wal_autocheckpoint = 250'];

const storageRefused = () => t`The browser would not store this, most likely because its storage is full. Free some space, then try again.`;

/** Held for as long as this tab lives, because only one tab can have the database file open. */
export const claimForThisTab = once(
  () =>
    new Promise((resolve, reject) => {
      const holdForever = () => new Promise(() => resolve());
      navigator.locks.request('planner', { signal: AbortSignal.timeout(WAIT_FOR_OTHER_TAB_MS) }, holdForever).catch(() =>
        reject(
          blocked(
            () => t`The planner is open in another tab`,
            () => t`Use it there, or close that tab and try again.`
          )
        )
      );
    })
);

export const connect = async (name) => {
  await claimForThisTab();
  const db = await openAsync({ name });
  const all = async (sql, params) => {
    try {
      return (await db.execute(sql, params)).rows;
    } catch (error) {
      // All that SQLite tells of a write that the browser's quota refused.
      if (error.message.includes('SQLITE_IOERR')) throw new Refusal(storageRefused);
      // op-sqlite opens every message with advice on headers that do not apply here.
      throw new Error(error.message.replace(/^.*Original error: /, ''));
    }
  };
  for (const pragma of PRAGMAS) await all(`PRAGMA ${pragma}`);
  return { all, close: () => db.closeAsync(), vault: openVault(name) };
};
