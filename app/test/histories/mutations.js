// Rules that the histories must miss: [file, the rule as it is written, what takes its place].
const SERVICES = 'app/src/services';
const DOCUMENT = 'app/src/rules/documents/document.js';
const KEPT = 'keepValues(remote.edits, (edit, field) => ';

/** Where both sides have written the field or set, only this device's value stays. */
const dropping = (field) => [
  DOCUMENT,
  KEPT,
  `${KEPT}!(field.split('.')[0] === '${field}' && local.edits.some((own) => /"${field}[".]/.test(JSON.stringify(own.values)) && !hasSeen(remote.seen, own))) && `,
];

// By the theme of the histories that miss them soonest.
const BY_THEME = {
  hearings: {
    'keep-work-whose-case-was-purged': [`${SERVICES}/sync/pull/missing.js`, 'const wanted = await findWanted(tx)', 'const wanted = new Set()'],
    'upload-again-after-a-rollback': [`${SERVICES}/sync/pull/apply.js`, 'pull.epoch !== (await readPosition(tx)).epoch', 'false'],
    'replace-only-what-was-shown': [`${SERVICES}/store/draft.js`, 'hasSeen(shown.seen, edit) && !isRival(field, value)', 'true'],
    'edits-vouch-for-their-record': [`${SERVICES}/store/draft.js`, 'if (!alreadyVouched) this.put', 'if (false) this.put'],
    'an-answer-replaces-its-rivals': [`${SERVICES}/store/draft.js`, '(edit) => hasSeen(shown.seen, edit));', '() => false);'],
    'a-fate-is-written-whole': [`${SERVICES}/planner/hearings/hearings.js`, '{ rewrite: FATE_FIELDS }', '{}'],
    'an-answer-drops-the-other-stories': [`${SERVICES}/planner/hearings/disputes.js`, '(each) => !isIn(steps, each)', '() => false'],
    'refuse-a-stale-base': ['api/src/controllers/sync.js', 'if (stale.length)', 'if (false)'],
  },
  items: {
    'two-devices-make-one-series': [
      `${SERVICES}/planner/diary/series.js`,
      'derivedId(String(values.seriesWeek), values.seriesId)',
      'derivedId(values.seriesWeek + draft.stamp.by, values.seriesId)',
    ],
  },
  marks: {
    'push-in-order': [`${SERVICES}/sync/push.js`, 'ORDER BY rank, key', 'ORDER BY key'],
    'a-disputed-note-stays-private': ['app/src/rules/sheet/items.js', '!note.conflicts?.offSheet', 'true'],
    'merge-keeps-done': dropping('done'),
    'a-disputed-entry-stays-private': ['app/src/rules/items/personalEntry.js', 'Boolean(entry.conflicts?.shared)', 'false'],
  },
  kinds: {
    'a-kind-keeps-its-rules': [
      'app/src/rules/documents/kinds.js',
      'requiredOf(kind)[field]?.safeParse(value).success ?? true',
      'value !== null || !requiredOf(kind)[field]',
    ],
  },
  documents: {
    'revive-what-is-above-live-work': [`${SERVICES}/sync/pull/vouching.js`, 'await findWanted(tx, ids)', '[]'],
    'a-deletion-stands': [DOCUMENT, KEPT, `${KEPT}(field !== 'deleted' || !edit.values.deleted || heldLocally(edit, field)) && `],
    'a-pushed-record-lists-its-file': [`${SERVICES}/sync/wire.js`, 'file ? [file] : undefined', 'undefined'],
    'a-backup-lists-its-files': [`${SERVICES}/backup/snapshot.js`, 'files.splice(0)', '[]'],
    'free-only-what-the-cloud-has': [`${SERVICES}/attachments/lists.js`, 'WHERE isInCloud AND key', 'WHERE key'],
    'drop-files-that-nothing-names': [`${SERVICES}/attachments/holdings.js`, 'AND abs(touchedAt', 'AND false AND abs(touchedAt'],
  },
  fees: {
    'merge-keeps-amounts': dropping('amount'),
    'merge-keeps-payments': dropping('payments'),
    'a-total-follows-payments': ['app/src/rules/entities/ledgerEntry.js', "rowsOf('unpaid', unpaidOf(entry))", "rowsOf('unpaid', entry.amountMinor)"],
    'pull-what-followed-a-checkpoint': [`${SERVICES}/sync/checkpoints.js`, 'since: 0', 'since: head'],
    'tell-a-clone-apart': [`${SERVICES}/store/stamps.js`, 'uuid().slice(0, 6)', '0'],
  },
};

/** The rules that show one invariant at work, and so count only when that one fails. */
const INVARIANTS = {
  'a-deletion-stands': 10,
  'two-devices-make-one-series': 11,
  'a-disputed-note-stays-private': 12,
  'a-disputed-entry-stays-private': 12,
  'a-total-follows-payments': 16,
  'a-kind-keeps-its-rules': 17,
};

const MUTATIONS = {};
for (const [theme, rules] of Object.entries(BY_THEME))
  for (const [name, [file, rule, replacement]] of Object.entries(rules))
    MUTATIONS[name] = { file, rule, replacement, theme, invariant: INVARIANTS[name] };

module.exports = { MUTATIONS };
