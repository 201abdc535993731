#!/usr/bin/env node
const { parseArgs } = require('node:util');
const dotenv = require('dotenv');
const { version } = require('../../package.json');
const { DEFAULTS, LIMITS, inMegabytes, optionsFromEnvironment } = require('./config');
const { StartError, describeFailure } = require('./errors');
const { startServer } = require('.');

const PURGE_EVERY_MS = 60 * 60 * 1000;

const HELP = `Usage: legal-case-planner [--help] [--version]

Serves the planner for the browser, and the API that devices sync and back up through.
Settings come from the environment, or from a .env file in the current folder:

  PORT                  Port to listen on (${DEFAULTS.port})
  HOST                  Address to listen on (${DEFAULTS.host}: this machine only)
  DATA_DIR              Folder of the SQLite database (${DEFAULTS.dataDir})
  DATABASE_URL          postgres://user:password@host/name, to use PostgreSQL instead
  SIGNUPS_OPEN          false refuses new accounts (true)
  TRUST_PROXY           How many proxies stand in front of this server (0)
  ALLOWED_ORIGINS       Other sites whose pages may call the API, with commas between (any)
  LOG_REQUESTS          false logs failures only (true)
  ACCOUNT_LIMIT_MB      Storage for one account's records (${inMegabytes(LIMITS.accountBytes)})
  BACKUP_LIMIT_MB       Size of one backup (${inMegabytes(LIMITS.backupBytes)})
  ATTEMPTS_PER_ADDRESS  Sign-ins and sign-ups from one network address in 15 minutes (${LIMITS.attemptsPerAddress})
  FAILURES_PER_ACCOUNT  Wrong passwords for one account from one address in 15 minutes (${LIMITS.failuresPerAccount})
  BCRYPT_COST           Work factor of the stored key hashes (${DEFAULTS.bcryptCost})`;

const readFlags = () => {
  try {
    return parseArgs({ options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } } }).values;
  } catch (error) {
    throw new StartError(`${error.message}. See legal-case-planner --help.`);
  }
};

const serve = async () => {
  dotenv.config({ quiet: true });
  const server = await startServer({ ...optionsFromEnvironment(process.env), log: console.log });

  const purge = () => server.purgeWarily().catch((error) => console.log(describeFailure(error)));
  let purging = purge();
  const timer = setInterval(() => (purging = purging.then(purge)), PURGE_EVERY_MS);

  const stop = async () => {
    clearInterval(timer);
    await purging;
    await server.close();
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
  console.log(`Legal Case Planner is at ${server.url}`);
};

const main = async () => {
  const flags = readFlags();
  if (flags.help) console.log(HELP);
  else if (flags.version) console.log(version);
  else await serve();
};

main().catch((error) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exitCode = 1;
});
