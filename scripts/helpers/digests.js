// A store rebuilds a derived table when that table's digest has changed: the digest of its file, of all that this imports, data
// included, and of the packages' versions. Every bundler's configuration writes them to a file before it starts. A Babel plugin could
// not do this, as Metro and Jest would cache its output for as long as the one file that it ran on stayed the same.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const debounce = require('lodash/debounce');
const memoize = require('lodash/memoize');

// The same from scripts/helpers and from a bundle in build/node.
const ROOT = path.join(__dirname, '../..');
const LIST = 'app/src/services/derived/index.js';
const OUTPUT = 'app/src/services/derived/digests.json';
// Makes records of documents, and runs the derivations.
const FRAME = 'app/src/services/store/rebuild.js';

const IMPORT = /(?:^import |^(?:import|export|\})[^'\n]* from |\b(?:import|require)\()'([^']+)'/gm;
const DERIVATION = /^import (\w+) from '(\.[^']+)'/gm;
// A file stands for its siblings on every platform.
const ENDINGS = ['', '/index'].flatMap((name) => ['', '.json', '.js', '.web.js', '.native.js', '.ios.js', '.android.js'].map((end) => name + end));

const isFile = (file) => fs.existsSync(file) && fs.statSync(file).isFile();

const findManifest = (name, folder) => {
  const manifest = path.join(folder, 'node_modules', name, 'package.json');
  if (isFile(manifest)) return [manifest];
  return folder === path.dirname(folder) ? [] : findManifest(name, path.dirname(folder));
};

const resolve = (specifier, importer) => {
  const folder = path.dirname(importer);
  const files = specifier.startsWith('.')
    ? ENDINGS.map((ending) => path.join(folder, specifier) + ending).filter(isFile)
    : findManifest(specifier.match(/^(@[^/]+\/)?[^/]+/)[0], folder);
  if (!files.length) throw new Error(`${importer} imports ${specifier}, which was not found.`);
  return files;
};

const specifiersIn = (file) => {
  const text = fs.readFileSync(file, 'utf8');
  if (path.basename(file) === 'package.json') return Object.keys(JSON.parse(text).dependencies ?? {});
  return [...text.matchAll(IMPORT)].map(([, specifier]) => specifier);
};

/** { [name]: files } for each derivation, and for the `frame`. A package is there as its manifest. */
const listSources = (root = ROOT) => {
  const [list, output, frame] = [LIST, OUTPUT, FRAME].map((file) => path.join(root, file));
  const importsOf = memoize((file) =>
    specifiersIn(file)
      .filter((specifier) => path.join(path.dirname(file), specifier) !== output)
      .flatMap((specifier) => resolve(specifier, file))
  );
  const reachedFrom = (entries) => {
    const files = new Set(entries);
    for (const file of files) for (const imported of importsOf(file)) if (imported !== list) files.add(imported);
    return [...files];
  };
  const derivations = [...fs.readFileSync(list, 'utf8').matchAll(DERIVATION)].map(([, name, from]) => [name, reachedFrom(resolve(from, list))]);
  return { frame: reachedFrom([frame]), ...Object.fromEntries(derivations) };
};

const makeDigests = (root) => {
  const sum = (content) => createHash('sha256').update(content).digest('hex').slice(0, 20);
  const sumOfFile = memoize((file) => sum(fs.readFileSync(file)));
  return Object.fromEntries(Object.entries(listSources(root)).map(([name, files]) => [name, sum(files.map(sumOfFile).join())]));
};

const writeDigests = () => {
  const [file, text] = [path.join(ROOT, OUTPUT), JSON.stringify(makeDigests(), null, 2)];
  if (!isFile(file) || fs.readFileSync(file, 'utf8') !== text) fs.writeFileSync(file, text);
};

/** For a development server, which goes on while the code changes. It reports a broken import itself. */
const watchDigests = () => {
  const rewrite = debounce(() => {
    try {
      writeDigests();
    } catch {}
  });
  fs.watch(path.join(ROOT, 'app/src'), { recursive: true, persistent: false }, rewrite);
};

module.exports = { listSources, makeDigests, watchDigests, writeDigests };
