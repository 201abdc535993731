import { cpSync, mkdtempSync, rmSync } from 'fs';
import { globalAgent } from 'http';
import { tmpdir } from 'os';
import { join } from 'path';
import { setTimeout as sleep } from 'timers/promises';
import { startServer } from '../../api/src';

/** The real API on a loopback port and a fresh folder. `options` are those of `startServer`. */
export const startTestServer = async ({ limits, ...options } = {}) => {
  const folder = mkdtempSync(join(tmpdir(), 'planner-cloud-'));
  const [dataDir, copyDir] = ['data', 'copy'].map((name) => join(folder, name));
  const start = (port) => startServer({ port, dataDir, bcryptCost: 4, limits: { attemptsPerAddress: 1e9, ...limits }, ...options });
  let server = await start(0);
  const { url } = server;

  const copyWhileStopped = async (from, to) => {
    await server.close();
    rmSync(to, { recursive: true, force: true });
    cpSync(from, to, { recursive: true });
    server = await start(Number(new URL(url).port));
    // The next request would otherwise take a connection that the old server has closed.
    globalAgent.destroy();
    await sleep(5);
  };

  return {
    url,
    dataDir,
    purge: () => server.purge(),
    /** An operator copies the database, and later puts that copy back. */
    takeCopy: () => copyWhileStopped(dataDir, copyDir),
    rollBack: () => copyWhileStopped(copyDir, dataDir),
    close: async () => {
      await server.close();
      rmSync(folder, { recursive: true });
    },
  };
};
