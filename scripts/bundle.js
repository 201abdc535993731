// Proves what can be proved of the phone app without an SDK: it links, bundles, compiles for Hermes, and loads on it.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { loadBundle } = require('../app/test/hermes/loadBundle');
const { HAS_HERMES } = require('../app/test/hermes/run');

const APP = path.resolve(__dirname, '../app');
const OUTPUT = path.join(APP, 'build');
const PLATFORMS = ['ios', 'android'];
const WEB_ONLY = /\.web\.m?[jt]sx?$|\/app\/web\/|\/node_modules\/(react-native-web|react-dom|@sqlite\.org)\//;
const TEST_ONLY = /\/app\/(test|__mocks__)\/|\.(test|hermes)\.js$/;
const HERMESC = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[process.platform];

const packageFolder = (name) =>
  ['node_modules', '../node_modules'].map((folder) => path.resolve(APP, folder, name)).find((folder) => fs.existsSync(folder));

const run = (file, args) => execFileSync(file, args, { cwd: APP, encoding: 'utf8', maxBuffer: Infinity, stdio: ['ignore', 'pipe', 'inherit'] });
const reactNative = (...args) => run(process.execPath, [path.join(packageFolder('react-native'), 'cli.js'), ...args]);

const refuse = (problem, culprits) => {
  if (culprits.length) throw new Error(`${problem}:\n  ${culprits.join('\n  ')}`);
};

const hasNativeCode = (name) => name !== 'react-native' && fs.readdirSync(packageFolder(name)).some((file) => file.endsWith('.podspec'));

const checkAutolinking = () => {
  const linked = JSON.parse(reactNative('config')).dependencies;
  const libraries = Object.keys(require('../app/package.json').dependencies).filter(hasNativeCode);
  for (const platform of PLATFORMS) {
    const missing = libraries.filter((name) => !linked[name]?.platforms[platform]);
    refuse(`Not linked on ${platform}`, missing);
  }
  console.log(`${libraries.length} native libraries are linked on both platforms.`);
  return libraries;
};

const bundle = (platform, linkedLibraries) => {
  const folder = path.join(OUTPUT, platform);
  const [script, map, bytecode] = ['js', 'js.map', 'hbc'].map((extension) => path.join(folder, `index.${extension}`));
  fs.rmSync(folder, { recursive: true, force: true });
  fs.mkdirSync(folder, { recursive: true });

  // Unminified, as Gradle and Xcode hand it to Hermes.
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': map,
    'assets-dest': folder,
  };
  reactNative('bundle', ...Object.entries(options).map(([name, value]) => `--${name}=${value}`));

  const sources = JSON.parse(fs.readFileSync(map, 'utf8')).sources.map((source) => source.replaceAll('\\', '/'));
  const strays = sources.filter((source) => WEB_ONLY.test(source) || TEST_ONLY.test(source));
  refuse(`Code for the browser or for tests is in the ${platform} bundle`, strays);

  // Autolinking sees only the app's own dependencies, not a native library that another one imports.
  const packages = new Set(sources.flatMap((source) => source.match(/.*\/node_modules\/((?:@[^/]+\/)?[^/]+)\//)?.[1] ?? []));
  const unlinked = [...packages].filter((name) => !linkedLibraries.includes(name) && packageFolder(name) && hasNativeCode(name));
  refuse(`The ${platform} bundle imports native libraries that app/package.json does not list`, unlinked);

  run(path.join(packageFolder('hermes-compiler'), 'hermesc', HERMESC), ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
  console.log(`${platform}: ${sources.length} modules, ${(fs.statSync(bytecode).size / 1e6).toFixed(1)} MB in ${path.relative('.', bytecode)}`);
  console.log(
    HAS_HERMES
      ? `${platform}: the app's ${loadBundle(script, sources)} modules load on Hermes.`
      : 'Hermes has no command-line build for this processor.'
  );
};

try {
  const libraries = checkAutolinking();
  for (const platform of PLATFORMS) bundle(platform, libraries);
} catch (error) {
  console.error([error.message, error.stdout].filter(Boolean).join('\n'));
  process.exitCode = 1;
}
