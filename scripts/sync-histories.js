// Plays random sync histories, bundled, which is several times quicker than under Jest.
// Usage: node scripts/sync-histories.js [--count 20] [--seed 1] [--theme all] [--only number [--shrink]] [--without rule]
const fs = require('fs');
const groupBy = require('lodash/groupBy');
const mapValues = require('lodash/mapValues');
const path = require('path');
const { parseArgs } = require('util');
const { dependencies } = require('../package.json');
const { MUTATIONS } = require('../app/test/histories/mutations');
const { writeDigests } = require('./helpers/digests');

const ROOT = path.join(__dirname, '..');
const LEFT_TO_NODE = [...Object.keys(dependencies), 'axios', 'fast-check', 'libsodium-wrappers-sumo', 'react-native-libsodium'];
const STAND_INS = {
  '@react-native-async-storage/async-storage': 'app/__mocks__/@react-native-async-storage/async-storage.js',
  'react-native-keychain': 'app/__mocks__/react-native-keychain.js',
  'react-native': 'app/test/histories/reactNative.js',
};

const complaintOf = ({ story }) => /^(Invariant|\w*Error|Refusal).*/m.exec(story)?.[0].replace(/#\d+|text-\d+|\d{4}-\d\d-\d\d/g, '…');

const mutating = ({ file, rule, replacement }) => ({
  transform: (source, id) => {
    if (id !== path.join(ROOT, file)) return undefined;
    if (!source.includes(rule)) throw new Error(`${file} no longer holds "${rule}".`);
    return source.replace(rule, replacement);
  },
});

// At its real cost, stretching one passphrase takes as long as a whole history.
const CHEAP_KEYS = { file: 'app/src/services/cloud/keys.js', rule: 'memory: 64 * 1024 * 1024', replacement: 'memory: 8192' };

const SEEDED_IDS = path.join(ROOT, 'app/test/histories/seededIds.js');
const seedingIds = { resolveId: (name, importer) => (name === 'uuid' && importer !== SEEDED_IDS ? SEEDED_IDS : undefined) };

const bundle = async (mutation) => {
  const { build } = await import('rolldown');
  const { plugins } = (await import('../app/test/forNode.config.mjs')).default;
  const file = path.join(ROOT, `build/node/histories-${process.pid}.cjs`);
  writeDigests();
  await build({
    input: path.join(ROOT, 'app/test/histories/run.js'),
    platform: 'node',
    checks: { bundlerTimings: false },
    external: LEFT_TO_NODE,
    resolve: { alias: mapValues(STAND_INS, (standIn) => path.join(ROOT, standIn)) },
    transform: { define: { requestIdleCallback: 'setImmediate' } },
    plugins: [seedingIds, mutating(CHEAP_KEYS), mutation && mutating(mutation), ...plugins],
    output: { file, format: 'cjs', codeSplitting: false },
  });
  process.on('exit', () => fs.rmSync(file));
  return require(file);
};

/** So that a long run's failures can be read while it goes on. */
const keepStory = (name, story) => {
  const folder = path.join(ROOT, 'build/histories');
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(path.join(folder, name), `${story}\n`);
};

const main = async () => {
  const text = (value) => ({ type: 'string', default: value });
  const { values } = parseArgs({
    options: {
      count: text('20'),
      seed: text('1'),
      theme: text('all'),
      only: { type: 'string' },
      shrink: { type: 'boolean' },
      without: { type: 'string' },
    },
  });
  const mutation = MUTATIONS[values.without];
  if (values.without && !mutation) throw new Error(`Choose a rule from ${Object.keys(MUTATIONS).join(', ')}.`);
  // Its servers are thrown away, so they need not wait for a disk.
  if (fs.existsSync('/dev/shm')) process.env.TMPDIR = '/dev/shm';

  const { playHistories, PLAYABLE } = await bundle(mutation);
  const [count, seed, only] = [values.count, values.seed, values.only].map((value) => value && Number(value));
  const { theme, shrink } = values;
  const isEnough = ({ story }) => mutation && (!mutation.invariant || story.includes(`Invariant ${mutation.invariant}:`));
  const onFailure = ({ number, story }) => mutation || keepStory(`${theme}-${seed}-${number}.txt`, story);
  const { played, failures } = await playHistories({ count, seed, theme, only, shrink, isEnough, onFailure });
  // Of the failures with one complaint, only the shortest is told.
  const shortestFirst = failures.toSorted((one, other) => one.story.length - other.story.length);
  for (const [complaint, alike] of Object.entries(groupBy(shortestFirst, complaintOf)))
    console.log(
      `History ${alike[0].number} of seed ${seed}:\n${alike[0].story}\n${complaint}: in ${alike.map(({ number }) => number).join(', ')}.\n`
    );
  const unplayed = PLAYABLE.filter((name) => !played[name]).join(', ') || 'none';
  const failed = failures.map(({ number }) => number).join(', ');
  console.log(failed ? `Failed: ${failed}.` : `The invariants held in ${only ? 1 : count} histories from seed ${seed}. Never played: ${unplayed}.`);
  process.exitCode = failed ? 1 : 0;
};

main();
