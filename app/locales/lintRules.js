// ESLint's rules against words that a user could see untranslated.
const NO_WORDS = '^[^a-z]*$';
// A key, a path or a header's name. A word for the user has a capital first, or stands in a sentence.
const ONE_TOKEN = '^(?![A-Z][a-z’]+(-[a-z]+)*[.:?!…]?$|[A-Z]-[a-z]+$)\\S+$';
const SQL =
  '\\b(SELECT|INSERT|REPLACE|UPDATE|DELETE|CREATE|DROP|ALTER|PRAGMA|FROM|WHERE|JOIN|AND|OR|IN|IS|AS|ON|BY|LIMIT|SAVEPOINT|RELEASE|ROLLBACK|DESC)\\b| ->> |^\\w+\\.\\w+ = ';
const CSS = '^\\s*[a-z-]+: [^;]*;';

module.exports = {
  'lingui/no-unlocalized-strings': [
    'error',
    {
      ignore: [NO_WORDS, ONE_TOKEN, SQL, CSS, '^use no memo$'],
      ignoreFunctions: ['RegExp', 'console.*', '*.all', '*.get', '*.records', 'go.open', 'go.replace'],
    },
  ],
  'lingui/t-call-in-function': 'error',
  'lingui/no-expression-in-message': 'error',
  'lingui/no-single-variables-to-translate': 'error',
};
