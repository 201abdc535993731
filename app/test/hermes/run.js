// Runs app code on a real Hermes. Its command-line build can read no input and has neither SQLite nor Intl, so the code runs on Node
// first, where their answers are taped, and Hermes then hears the same answers in the same order.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const vm = require('node:vm');
const babel = require('@babel/core');
const { DatabaseSync } = require('@photostructure/sqlite');
const { build } = require('rolldown');
const { writeDigests } = require('../../../scripts/helpers/digests');

const PROGRAM = { darwin: 'osx-bin/hermes', linux: 'linux64-bin/hermes', win32: 'win64-bin/hermes.exe' }[process.platform];
const HERMES = path.join(path.dirname(require.resolve('hermes-engine-cli/package.json')), PROGRAM);

/** The makers build it for Intel processors only, which a Mac can imitate. */
const HAS_HERMES = process.arch === 'x64' || process.platform === 'darwin';

const here = (file) => path.join(__dirname, file);

const NEWER_BUILT_INS = fs.readFileSync(here('newerBuiltIns.js'), 'utf8');

const STAND_INS = {
  entry: 'entry',
  uuid: here('uuid.js'),
  'react-native-libsodium': here('sodium.js'),
  '@react-native-async-storage/async-storage': here('../../__mocks__/@react-native-async-storage/async-storage.js'),
};

const standInFor = (id, importer) => (STAND_INS[id] === importer ? null : STAND_INS[id]);

/** One script, with the packages' entry points that Metro would choose. */
const bundle = async (source) => {
  writeDigests();
  const { expandMacros } = await import('../../macros.mjs');
  const { output } = await build({
    input: 'entry',
    write: false,
    logLevel: 'silent',
    plugins: [expandMacros(), { name: 'entry', resolveId: standInFor, load: (id) => (id === 'entry' ? source : null) }],
    resolve: {
      aliasFields: [['react-native'], ['browser']],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['react-native', 'browser', 'main'],
    },
    transform: { define: { 'process.env.NODE_ENV': '"production"' } },
    output: { format: 'iife', codeSplitting: false },
  });
  return output[0].code;
};

/** Through React Native's own Babel preset, as it is set for a Hermes that has no classes. */
const lower = (script) =>
  babel.transformSync(script, {
    filename: 'script.js',
    sourceType: 'script',
    babelrc: false,
    configFile: false,
    compact: true,
    presets: [[require.resolve('@react-native/babel-preset'), { dev: false, enableBabelRuntime: false, disableImportExportTransform: true }]],
  }).code;

/** Runs scripts one after the other, and gives the lines that they printed. */
const runScripts = (scripts) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'planner-hermes-'));
  const file = path.join(folder, 'script.js');
  try {
    fs.writeFileSync(file, scripts.join(';\n'));
    const options = { encoding: 'utf8', maxBuffer: Infinity, stdio: 'pipe' };
    return execFileSync(HERMES, ['-w', '-Xmicrotask-queue', file], options).trimEnd().split('\n');
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
};

const toText = (answer) =>
  JSON.stringify([answer], function (key, value) {
    return ArrayBuffer.isView(this[key]) ? { $bytes: [...this[key]] } : value;
  });

const runOnNode = (script) => {
  const databases = [];
  const tape = [];
  const answers = {
    sqlite: (database, sql, params = []) =>
      (databases[database] ??= new DatabaseSync(':memory:', { enableForeignKeyConstraints: false })).prepare(sql).all(...params),
    intl: (kind, settings, method, values) => new Intl[kind](...settings)[method](...values),
  };
  const answer = (name, subject, details) => {
    const text = toText(answers[name](...details));
    tape.push([name, subject, text]);
    return text;
  };
  return new Promise((resolve) => {
    const print = (line) => resolve({ tape, outcomes: JSON.parse(line) });
    vm.runInNewContext(script, { answer, TextEncoder, print, setImmediate, setTimeout, clearTimeout });
  });
};

/**
 * Calls every function that the `files` export with the tools of host.js, on Node and then `rounds` times on Hermes. Gives
 * `{ node, hermes: [each round] }`, in which a run is `{ [file]: { [export]: { result | error, timings } } }`.
 */
const runOnHermes = async (files, { input = {}, rounds = 1 } = {}) => {
  const modules = files.map((file) => `${JSON.stringify(file)}: () => import(${JSON.stringify(file)})`);
  const script = await bundle(`import { runAll } from ${JSON.stringify(here('host.js'))}; runAll({ ${modules} }, ${JSON.stringify(input)});`);
  const { tape, outcomes } = await runOnNode(script);
  const scripts = [NEWER_BUILT_INS, `var tape = JSON.parse(${JSON.stringify(JSON.stringify(tape))})`, lower(script)];
  return { node: outcomes, hermes: Array.from({ length: rounds }, () => JSON.parse(runScripts(scripts).at(-1))) };
};

module.exports = { HAS_HERMES, NEWER_BUILT_INS, runOnHermes, runScripts };
