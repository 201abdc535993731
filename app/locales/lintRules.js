// ESLint's rules against words that a user could see untranslated.
const NO_WORDS = '^[^a-z]*$';
// A key, a path or a header's name. A word for the user has a capital first, or stands in a sentence.
const ONE_TOKEN = '^(?![A-Z][a-z’]+(-[a-z]+)*[.:?!…]?$|[A-Z]-[a-z]+$)\\S+$';
const SQL =
  '\\b(SELECT|INSERT|REPLACE|UPDATE|DELETE|CREATE|DROP|ALTER|PRAGMA|FROM|WHERE|JOIN|AND|OR|IN|IS|AS|ON|BY|LIMIT|SAVEPOINT|RELEASE|ROLLBACK|DESC)\\b| ->> |^\\w+\\.\\w+ = ';
// Part of a statement: a comparison, a call, or a list of quoted codes.
const SQL_PART = " (!?=|->>) |\\b(NOT|VALUES) |^(substr|coalesce|json_\\w+)\\(|^'\\w+', '";
const CSS = '\\dpx\\b|^rgba\\(|^pan-|^\\s*[a-z-]+: [^;]*;|^allow-';
// Of a header or a media type, such as "; charset=UTF-8".
const PARAMETER = '^[,;] \\w+=|^Bearer\\b';
// The end of a name that is put together, and the platform's own names.
const NAMES = '^(Tint|Tab|Detail|On|Enter|Exif|Files|Letter|Refusal)$';
const PRODUCT = '^Legal Case Planner( backup)?\\s*$';
const ICALENDAR = '^BEGIN:';

// These hold routes' names, another format's syntax, or words that the planner reads and never shows.
const WITHOUT_PROSE = [
  'app/src/AppRoutes.js',
  'app/src/rules/attachments/photoPdf.js',
  'app/src/rules/export/{places,workbook}.js',
  'app/src/rules/import/{headings,status}.js',
  'app/src/rules/sheet/pageStyle.js',
  'app/src/rules/words/{languages,parties}.js',
];

const rules = {
  'lingui/no-unlocalized-strings': [
    'error',
    {
      ignore: [NO_WORDS, ONE_TOKEN, SQL, SQL_PART, CSS, PARAMETER, NAMES, PRODUCT, ICALENDAR, '^use no memo$'],
      ignoreNames: ['route', 'ROUTES', 'screen'],
      // What is thrown for the user to read is a Refusal.
      ignoreFunctions: [
        'Error',
        'RegExp',
        'Symbol',
        'header',
        'seal',
        'unseal',
        '*.matches',
        'console.*',
        '*.all',
        '*.get',
        '*.records',
        'go.open',
        'go.to',
        'later',
        'go.replace',
      ],
    },
  ],
  'lingui/t-call-in-function': 'error',
  'lingui/no-expression-in-message': 'error',
  'lingui/no-single-variables-to-translate': 'error',
};

module.exports = { rules, WITHOUT_PROSE };
