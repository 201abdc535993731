const known = new Map();

/** Both databases read `$1`, and neither takes a value that the statement does not name. */
const numbered = (sql) => {
  if (!known.has(sql)) {
    const names = [...new Set(sql.match(/\$\w+/g))];
    known.set(sql, { text: sql.replace(/\$\w+/g, (name) => `$${names.indexOf(name) + 1}`), names: names.map((name) => name.slice(1)) });
  }
  return known.get(sql);
};

/** The three calls that models make, with values named as `$name`. `query(text, values)` gives a statement's rows. */
const statements = (dialect, query) => {
  const all = (sql, values = {}) => {
    const { text, names } = numbered(sql);
    return query(
      text,
      names.map((name) => values[name] ?? null)
    );
  };
  return { dialect, all, one: async (sql, values) => (await all(sql, values))[0], run: all };
};

const inTransaction = async (tx, work) => {
  await tx.run(tx.dialect.begin);
  try {
    const result = await work(tx);
    await tx.run('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or a cut connection there is no transaction left to roll back.
    await tx.run('ROLLBACK').catch(() => {});
    throw error;
  }
};

module.exports = { inTransaction, statements };
