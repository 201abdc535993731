// Every head that an account was given, so that a device that knows another one shows the server that it was put back from a copy.
// A copy is put back between two runs of the server, so each run's old heads can be folded into one span.

const add = (tx, userId, head) =>
  tx.run('INSERT INTO heads (user_id, head, run) VALUES ($userId, $head, (SELECT run FROM server))', { userId, head });

const wasIssued = async (db, userId, known) => {
  const next = await db.one('SELECT head, first_head FROM heads WHERE user_id = $userId AND head >= $known ORDER BY head LIMIT 1', { userId, known });
  return Boolean(next) && (next.first_head ?? next.head) <= known;
};

const beginRun = (tx) => tx.run('UPDATE server SET run = run + 1');

const usersWithOldHeads = (db, cutoff) =>
  db.all('SELECT id FROM users WHERE EXISTS (SELECT 1 FROM heads WHERE user_id = users.id AND head <= $cutoff AND first_head IS NULL)', { cutoff });

const foldOldHeads = async (tx, { id }, cutoff) => {
  const old = 'FROM heads WHERE user_id = $id AND head <= $cutoff';
  const spans = await tx.all(`SELECT run, MIN(COALESCE(first_head, head)) AS first, MAX(head) AS head ${old} GROUP BY run`, { id, cutoff });
  await tx.run(`DELETE ${old}`, { id, cutoff });
  for (const span of spans) await tx.run('INSERT INTO heads (user_id, head, run, first_head) VALUES ($id, $head, $run, $first)', { id, ...span });
};

module.exports = { add, beginRun, foldOldHeads, usersWithOldHeads, wasIssued };
