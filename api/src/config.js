const os = require('node:os');
const path = require('node:path');
const { z } = require('zod');
const { StartError } = require('./errors');

const KB = 1000;
const MB = 1000 * KB;
const MINUTE = 60 * 1000;
const DAY = 24 * 60 * MINUTE;

const LIMITS = {
  bodyBytes: 8 * MB,
  smallBodyBytes: 16 * KB,
  pushRows: 200,
  rowBytes: 2 * MB,
  accountBytes: 2000 * MB,
  pullRows: 5000,
  pullBytes: 4 * MB,
  tombstoneMs: 90 * DAY,
  backupsKept: 10,
  backupBytes: 500 * MB,
  backupParts: 10000,
  summaryBytes: 16 * KB,
  unfinishedBackups: 5,
  unfinishedBackupMs: DAY,
  // A document of 50 MB, once it is sealed.
  fileBytes: 51 * MB,
  fileChunks: 1000,
  chunkBytes: MB,
  filesBytes: 5000 * MB,
  unlistedFileMs: 30 * DAY,
  devices: 100,
  // Under the minute after which nginx, and iOS, give up on a silent connection.
  newsWaitMs: 45000,
  waitsPerAccount: 200,
  lastSeenMs: 10 * MINUTE,
  rateWindowMs: 15 * MINUTE,
  attemptsPerAddress: 100,
  failuresPerAccount: 10,
  requestsPerAccount: 50000,
};

const DEFAULTS = {
  port: 4000,
  host: '127.0.0.1',
  dataDir: path.join(os.homedir(), '.legal-case-planner'),
  databaseUrl: undefined,
  webDir: path.join(__dirname, '../../app/web/dist'),
  signUpsOpen: true,
  trustProxy: false,
  allowedOrigins: '*',
  bcryptCost: 10,
  logRequests: true,
  log: () => {},
  now: () => Date.now(),
};

const withoutBlanks = (object) => Object.fromEntries(Object.entries(object).filter(([, value]) => value !== undefined && value !== ''));

const withDefaults = ({ limits = {}, ...options }) => ({ ...DEFAULTS, ...withoutBlanks(options), limits: { ...LIMITS, ...withoutBlanks(limits) } });

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const yesOrNo = z.stringbool({ error: 'must be true or false' });
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const origin = z.url({ protocol: /^https?$/, error: 'must list addresses such as https://planner.example.org' });

const environment = z
  .object({
    PORT: wholeNumber(0, 65535),
    HOST: z.string(),
    DATA_DIR: z.string(),
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must look like postgres://user:password@host/name, with signs in the password percent-encoded',
    }),
    SIGNUPS_OPEN: yesOrNo,
    TRUST_PROXY: wholeNumber(0, 10),
    ALLOWED_ORIGINS: list.pipe(z.array(origin.transform((address) => new URL(address).origin))),
    LOG_REQUESTS: yesOrNo,
    BCRYPT_COST: wholeNumber(4, 15),
    ATTEMPTS_PER_ADDRESS: wholeNumber(1, 1e9),
    FAILURES_PER_ACCOUNT: wholeNumber(1, 1e9),
    ACCOUNT_LIMIT_MB: wholeNumber(1, 1e6).transform((size) => size * MB),
    BACKUP_LIMIT_MB: wholeNumber(1, 1e6).transform((size) => size * MB),
    FILES_LIMIT_MB: wholeNumber(0, 1e6).transform((size) => size * MB),
  })
  .partial();

const optionsFromEnvironment = (variables) => {
  const { data: env, error } = environment.safeParse(withoutBlanks(variables));
  if (error) throw new StartError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    signUpsOpen: env.SIGNUPS_OPEN,
    trustProxy: env.TRUST_PROXY,
    allowedOrigins: env.ALLOWED_ORIGINS,
    logRequests: env.LOG_REQUESTS,
    bcryptCost: env.BCRYPT_COST,
    limits: {
      attemptsPerAddress: env.ATTEMPTS_PER_ADDRESS,
      failuresPerAccount: env.FAILURES_PER_ACCOUNT,
      accountBytes: env.ACCOUNT_LIMIT_MB,
      backupBytes: env.BACKUP_LIMIT_MB,
      filesBytes: env.FILES_LIMIT_MB,
    },
  };
};

const inMegabytes = (bytes) => `${bytes / MB} MB`;

module.exports = { DEFAULTS, LIMITS, inMegabytes, optionsFromEnvironment, withDefaults };
