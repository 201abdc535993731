const MIGRATIONS = [
  require('./migrations/001-accounts-records-backups'),
  require('./migrations/002-checkpoints-and-upkeep'),
  require('./migrations/003-formats-and-files'),
];

/** All pending migrations run in one transaction under one lock, so processes may start together and a crash leaves no half schema. */
const migrate = (db) =>
  db.write(async (tx) => {
    await tx.dialect.lockSchema(tx);
    await tx.run('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)');
    const executed = (await tx.all('SELECT name FROM migrations')).map(({ name }) => name);
    if (executed.some((name) => !MIGRATIONS.some((migration) => migration.name === name))) {
      throw new Error('it was written by a newer release of Legal Case Planner');
    }
    for (const { name, up } of MIGRATIONS.filter((migration) => !executed.includes(migration.name))) {
      await up(tx);
      await tx.run('INSERT INTO migrations (name) VALUES ($name)', { name });
    }
  });

module.exports = { migrate };
