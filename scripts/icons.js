// Cuts Material Design Icons down to those that the app names. Run it after using a new one: `npm run icons`.
const fs = require('node:fs');
const path = require('node:path');

const APP = path.join(__dirname, '../app');
const GLYPHS = path.join(APP, 'src/components/glyphs.json');
const FONT = path.join(APP, 'assets/fonts/MaterialDesignIcons.ttf');

const fromSet = (file, encoding) => fs.readFileSync(require.resolve(`@mdi/font/${file}`), encoding);

/** { name: code point } for every string in the app's source that is the name of an icon. */
const glyphsInUse = () => {
  const source = fs
    .readdirSync(path.join(APP, 'src'), { recursive: true })
    .filter((file) => /(?<!\.test|\.hermes|Table)\.js$/.test(file))
    .map((file) => fs.readFileSync(path.join(APP, 'src', file), 'utf8'));
  const strings = new Set(source.join('\n').match(/(?<=['"])[a-z][a-z0-9-]*(?=['"])/g));
  const icons = [...fromSet('scss/_variables.scss', 'utf8').matchAll(/^ {2}"(.+)": (\w+)/gm)];
  return Object.fromEntries(icons.filter(([, name]) => strings.has(name)).map(([, name, code]) => [name, parseInt(code, 16)]));
};

const write = async () => {
  const glyphs = glyphsInUse();
  const text = String.fromCodePoint(...Object.values(glyphs));
  fs.writeFileSync(FONT, await require('subset-font')(fromSet('fonts/materialdesignicons-webfont.ttf'), text, { targetFormat: 'sfnt' }));
  fs.writeFileSync(GLYPHS, `${JSON.stringify(glyphs, null, 2)}\n`);
};

if (require.main === module) write();

module.exports = { glyphsInUse };
