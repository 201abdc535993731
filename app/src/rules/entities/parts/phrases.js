/** Tallies that count what was typed in these fields, for forms to suggest again. */
export const phrasesOf = (record, ...names) => names.filter((name) => record[name]).map((name) => ['phrase', name, record[name], 1]);
