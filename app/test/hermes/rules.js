// Every function that a `*.hermes.js` file exports must give on Hermes what it gives on Node. Name files to run only those.
const assert = require('node:assert');
const fs = require('node:fs');
const path = require('node:path');
const { HAS_HERMES, runOnHermes } = require('./run');

const SOURCE = path.join(__dirname, '../../src');

const main = async (named) => {
  const all = fs.readdirSync(SOURCE, { recursive: true }).filter((file) => file.endsWith('.hermes.js'));
  const files = named.length ? named.map((file) => path.resolve(file)) : all.map((file) => path.join(SOURCE, file));
  const { node, hermes } = await runOnHermes(files);
  for (const file of files) {
    for (const [name, expected] of Object.entries(node[file])) {
      const title = `${path.relative(SOURCE, file)}: ${name}`;
      const found = hermes[0][file][name] ?? hermes[0][file]['loading it'];
      assert(!expected.error, `${title} failed on Node: ${expected.error}`);
      assert(!found.error, `${title} failed on Hermes: ${found.error}`);
      assert(expected.result !== undefined, `${title} gives nothing to compare.`);
      assert.deepStrictEqual({ [title]: found.result }, { [title]: expected.result });
      console.log(`✓ ${title}`);
    }
  }
};

if (HAS_HERMES) main(process.argv.slice(2));
else console.log('Skipped: Hermes has no command-line build for this processor.');
