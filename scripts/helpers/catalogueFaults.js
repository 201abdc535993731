const { compileMessageOrThrow } = require('@lingui/message-utils/compileMessage');

// A compiled message is a list of texts and [name, type, branches]. A language has its own plural forms, but the source's choices.
const placeholdersIn = (parts) =>
  parts
    .filter(Array.isArray)
    .flatMap(([name, type, branches = {}]) => [
      type === 'select' ? `${name}(${Object.keys(branches).sort()})` : name,
      ...Object.values(branches).filter(Array.isArray).flatMap(placeholdersIn),
    ]);

const placeholdersOf = (message) => [...new Set(placeholdersIn(compileMessageOrThrow(message)))].sort().join();

const faultOf = (message, entry) => {
  if (!entry?.translation) return 'Missing';
  if (entry.extra?.flags?.includes('fuzzy')) return 'Stale';
  try {
    return placeholdersOf(entry.translation) === placeholdersOf(message) ? undefined : 'Other placeholders';
  } catch {
    return 'Not an ICU message';
  }
};

/** What is wrong with a catalogue, given the messages of the source. Both are by id. */
const faultsOf = (source, catalogue) =>
  Object.entries({ ...catalogue, ...source }).flatMap(([id, { message }]) => {
    const fault = id in source ? faultOf(message, catalogue[id]) : 'Stale';
    return fault ? `${fault}: ${message}` : [];
  });

module.exports = { faultsOf };
