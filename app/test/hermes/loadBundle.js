const fs = require('node:fs');
const { NEWER_BUILT_INS, runScripts } = require('./run');

/**
 * Starts a release bundle on Hermes, then loads each of the app's own modules, which a phone does only once a screen needs it.
 * Gives their number. `sources` is the source map's list, which ends with the modules in the order of their numbers.
 */
const loadBundle = (file, sources) => {
  const script = fs.readFileSync(file, 'utf8');
  const modules = sources.slice(-script.match(/^__d\(/gm).length);
  const own = modules.map((source, id) => [source, id]).filter(([source]) => source.includes('/app/src/'));
  // Metro hands a module's failure to this handler, and would otherwise carry on.
  const beforeStart = 'ErrorUtils.reportFatalError = function (error) { throw error; };';
  const loadAll = `${JSON.stringify(own)}.forEach(function (each) { __r(each[1]); });`;
  const nativeModules = fs.readFileSync(require.resolve('./nativeModules'), 'utf8');
  runScripts([NEWER_BUILT_INS, nativeModules, `${script.replace(/^__r\(/m, `${beforeStart}$&`)}\n`, loadAll]);
  return own.length;
};

module.exports = { loadBundle };
