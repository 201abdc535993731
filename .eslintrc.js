const words = require('./app/locales/lintRules');

const LAYERS = ['scenes', 'components', 'state', 'services', 'rules'];
// A scene imports only from those after it, so there is never a circle.
const SCENES = `Agenda Attention Export Launch Personal Settings Import Trash Review DailySheet Cases Lock Header Cloud Backups
  Sample Papers Meetings Hearings Archive Accounts Repeats Cover Contacts Deadlines Device Notes Attachments Counting Ticklers History Slips`.split(
  /\s+/
);
const TESTS = ['**/*.test.js', '**/*.hermes.js', 'app/test/**', 'app/__mocks__/**'];

const notOnHermes = (object, property) => ({ object, property, message: 'Hermes, the engine on phones, lacks this.' });
const banImports = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

// React Native's URL has the name, but reads addresses loosely and lacks most setters.
const BROWSER_ONLY = ['document', 'window', 'navigator', 'localStorage', 'URL', 'MessageChannel', 'ReadableStream'];
const WEB_ONLY_CSS =
  /\d(r?em|v[hw]|ch)\b|calc\(|var\(|&:|@media|\b(grid|inline|block|fixed|sticky|transition|white-space|text-overflow|word-break)\b/;

const DEVICE_LIBRARIES = [
  'axios',
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  ...['background-fetch', 'bootsplash', 'calendar-events', 'config', 'contacts', 'file-access', 'html-to-pdf', 'image-picker', 'keychain']
    .concat(['libsodium', 'localize', 'mail', 'print', 'share'])
    .map((name) => `react-native-${name}`),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', 'lingui'],
  env: { es2022: true },
  ignorePatterns: ['app/android', 'app/ios', 'app/web/dist', 'build', 'coverage', 'playwright-report', 'test-results', '!.eslintrc.js'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.mjs'] } }, 'import/ignore': ['node_modules'] },
  rules: {
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    curly: 'off',
    'no-shadow': 'error',
    'import/named': 'error',
    'import/default': 'error',
    'import/no-duplicates': 'error',
    'import/no-unresolved': ['error', { commonjs: true, ignore: ['^[^.]', '/digests.json$'] }],
  },
  overrides: [
    { files: ['*.js', '*.mjs'], parser: 'espree', parserOptions: { sourceType: 'module', ecmaVersion: 'latest', ecmaFeatures: { jsx: true } } },
    { files: ['api/**', 'bench/**', 'e2e/**', 'scripts/**', '*.config.js', '*.mjs', ...TESTS], env: { node: true } },
    { files: ['**/*.web.js', 'app/web/**', 'e2e/**', 'bench/**'], env: { browser: true } },
    { files: [...TESTS, 'api/test/**'], env: { jest: true } },
    {
      files: ['app/src/**'],
      excludedFiles: TESTS,
      rules: {
        'import/order': [
          'error',
          { groups: [['builtin', 'external'], 'parent', ['sibling', 'index']], alphabetize: { order: 'asc', caseInsensitive: true } },
        ],
        'import/no-restricted-paths': [
          'error',
          {
            basePath: `${__dirname}/app/src`,
            zones: [
              ...[
                ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
                { target: ['scenes', 'components'], from: 'services' },
              ].map((zone) => ({ ...zone, message: `Imports go one way: ${LAYERS.join(' → ')}, and screens reach services through state.` })),
              { target: 'services/derived', from: 'services/planner', message: 'The planner reads the derived tables, and not they it.' },
              ...SCENES.slice(1).map((scene, index) => ({
                target: `scenes/${scene}`,
                from: SCENES.slice(0, index + 1).map((name) => `scenes/${name}`),
                message: 'This could close a circle of scenes. What two of them share goes in components/records/.',
              })),
            ],
          },
        ],
      },
    },
    {
      files: ['app/src/**'],
      excludedFiles: [...TESTS, '**/*.web.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          'structuredClone',
          'TextDecoder',
          'Buffer',
          ...BROWSER_ONLY,
          { name: 'setImmediate', message: 'On a phone this is a microtask. Use letOthersRun.' },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: `TaggedTemplateExpression:not([tag.name='markup'], [tag.name='t']) > TemplateLiteral > TemplateElement[value.raw=${WEB_ONLY_CSS}]`,
            message: 'Only a browser understands this style.',
          },
        ],
        'no-restricted-properties': [
          'error',
          notOnHermes(undefined, 'toSorted'),
          notOnHermes('Object', 'groupBy'),
          notOnHermes('Map', 'groupBy'),
          notOnHermes('Array', 'fromAsync'),
          ...['timeout', 'any', 'abort'].map((name) => notOnHermes('AbortSignal', name)),
          ...['throwIfAborted', 'subtle', 'formatRange'].map((name) => notOnHermes(undefined, name)),
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map((name) => notOnHermes('Intl', name)),
          { property: 'formatToParts', message: 'Hermes on iOS lacks this for numbers.' },
        ],
      },
    },
    { files: ['app/src/**'], excludedFiles: [...TESTS, 'app/src/rules/counting/**'], rules: words.rules },
    { files: words.WITHOUT_PROSE, rules: { 'lingui/no-unlocalized-strings': 'off' } },
    {
      files: ['app/src/{scenes,components,state}/**'],
      excludedFiles: TESTS,
      rules: banImports(DEVICE_LIBRARIES, 'The network, the database and the device are reached through services/.'),
    },
    {
      files: ['app/src/rules/**'],
      excludedFiles: TESTS,
      rules: banImports(['react', 'react-native*', '@react-*/*', 'jotai', ...DEVICE_LIBRARIES], 'rules/ holds pure functions.'),
    },
  ],
};
