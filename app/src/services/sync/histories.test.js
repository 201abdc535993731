import { execFile } from 'child_process';

const SCRIPT = require.resolve('../../../../scripts/sync-histories.js');

test('the invariants hold in 40 random histories', async () => {
  const output = await new Promise((resolve) =>
    execFile(process.execPath, [SCRIPT, '--count', '40'], (_, stdout, stderr) => resolve(stdout + stderr))
  );
  expect(output).toMatch(/^The invariants held in 40 histories/);
}, 600000);
