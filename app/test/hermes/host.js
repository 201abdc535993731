// The phone around the code that run.js runs, alike on Node and on Hermes.
/* global answer, print, tape */
const NOW = Date.parse('2027-03-01T12:00:00Z');

const clock = Date.now;

let heard = 0;

const hear = (name, subject) => {
  const [tapedName, tapedSubject, text] = tape[heard++] ?? [];
  if (tapedName !== name || tapedSubject !== subject) throw new Error(`Hermes asked for ${subject}, where Node asked for ${tapedSubject}`);
  return text;
};

const ask = typeof tape === 'undefined' ? answer : hear;

const fromText = (text) =>
  JSON.parse(text, text.includes('"$bytes"') ? (_, value) => (value?.$bytes ? Uint8Array.from(value.$bytes) : value) : null)[0];

let step = { startedAt: 0, longest: 0 };

const endStep = () => {
  step = { startedAt: clock(), longest: Math.max(step.longest, clock() - step.startedAt) };
};

/** Leaves the thread, as any call to a native module does. */
const later = (job) =>
  new Promise((resolve) =>
    setImmediate(() => {
      endStep();
      resolve(job());
    })
  );

const intl = (kind, methods) =>
  function (...settings) {
    const call = (method) => [method, (...values) => fromText(ask('intl', `${kind}.${method}`, [kind, settings, method, values]))];
    return Object.fromEntries([...methods, 'resolvedOptions'].map(call));
  };

let seed = 1;
Math.random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;

Object.assign(globalThis, {
  global: globalThis,
  navigator: { product: 'ReactNative' },
  performance: { now: clock },
  requestIdleCallback: later,
  crypto: { getRandomValues: (bytes) => bytes.fill(0).forEach((_, index) => (bytes[index] = Math.random() * 256)) ?? bytes },
  Intl: {
    Collator: intl('Collator', ['compare']),
    DateTimeFormat: intl('DateTimeFormat', ['format']),
    NumberFormat: intl('NumberFormat', ['format']),
  },
});

let databases = 0;

/** A connection to a new database, for `openStore`. */
const connect = () => {
  const database = databases++;
  const all = (sql, params) => later(() => ask('sqlite', sql.slice(0, 80), [database, sql, params])).then(fromText);
  return { all, close: async () => {} };
};

const runOne = async (work, input) => {
  const timings = {};
  /** Work whose statements depend on how long it has run needs `stopClock`, or Hermes would send other ones than Node did. */
  const timed = async (name, task, { stopClock } = {}) => {
    Date.now = stopClock ? () => NOW : clock;
    const startedAt = clock();
    step = { startedAt, longest: 0 };
    const result = await task();
    endStep();
    Date.now = clock;
    timings[name] = { ms: clock() - startedAt, longest: step.longest };
    return result;
  };
  return { result: await work({ ...input, connect, later, now: () => NOW, timed }), timings };
};

const failure = (error) => ({ error: String(error.stack ?? error).slice(0, 2000) });

export const runAll = async (modules, input) => {
  await import('intl-pluralrules');
  await import('../english');
  const outcomes = {};
  for (const [file, load] of Object.entries(modules)) {
    outcomes[file] = {};
    const exported = await load().catch((error) => ({ 'loading it': () => Promise.reject(error) }));
    for (const [name, work] of Object.entries(exported)) outcomes[file][name] = await runOne(work, input).catch(failure);
  }
  print(JSON.stringify(outcomes));
};
