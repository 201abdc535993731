const { spawn } = require('node:child_process');
const { once } = require('node:events');
const os = require('node:os');
const path = require('node:path');

const CLI = path.join(__dirname, '../src/cli.js');

/** Only what is given: no setting of the developer's own, in the environment or in a .env file, reaches the server. */
const isolated = (env) => ({ cwd: os.tmpdir(), env: { PATH: process.env.PATH, DOTENV_PATH: os.devNull, ...env } });

/** Starts the command on a free port, and gives `{ url, pid, output, kill, close }` once it has printed its address. */
const startProcess = async ({ dataDir, databaseUrl }, { env, command: [program, ...args] = [process.execPath, CLI] } = {}) => {
  const settings = { PORT: 0, DATA_DIR: dataDir, DATABASE_URL: databaseUrl, BCRYPT_COST: 4, ATTEMPTS_PER_ADDRESS: 1e6, ...env };
  const child = spawn(program, args, isolated(settings));
  const exited = once(child, 'close');
  let output = '';

  const url = await new Promise((resolve, reject) => {
    let address;
    const collect = (text) => {
      output += text;
      address ??= /is at (http:\S+)\n/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    exited.then(() => reject(new Error(`The server did not start: ${output}`)), reject);
  });

  const stopWith = (signal) => async () => {
    child.kill(signal);
    const [code] = await exited;
    return code;
  };
  return { url, pid: child.pid, output: () => output, kill: stopWith('SIGKILL'), close: stopWith('SIGTERM') };
};

module.exports = { CLI, isolated, startProcess };
