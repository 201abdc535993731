import { IN_LIST } from './sql';

/**
 * A hearing with a live successor is postponed, whatever its own document says. Marks the hearings among `changes`, and returns
 * the changes with the earlier hearings added whose rows depend on them.
 */
export const linkChains = async (tx, changes, load) => {
  const changed = changes.filter(({ entry }) => entry.entity === 'hearing');
  if (!changed.length) return changes;

  const changedIds = new Set(changed.map(({ entry }) => entry.id));
  const earlierIds = changed.map(({ entry, record }) => (record ?? entry.stored).previousId).filter((id) => id && !changedIds.has(id));
  const earlier = await load(earlierIds);
  const hearings = [...changed, ...earlier].map(({ record }) => record).filter(Boolean);

  const stored = await tx.records(`SELECT data FROM lookups JOIN records USING (key) WHERE kind = 'previous' AND value ${IN_LIST}`, [
    JSON.stringify(hearings.map(({ id }) => id)),
  ]);
  const live = [...stored.filter(({ id }) => !changedIds.has(id)), ...hearings.filter(({ deletedAt }) => !deletedAt)];
  const successors = new Map(live.map((hearing) => [hearing.previousId, hearing]));

  for (const hearing of hearings) {
    const next = successors.get(hearing.id);
    if (next) Object.assign(hearing, { state: 'postponed', postponedToId: next.id, postponedTo: { date: next.date, time: next.time } });
  }
  return [...changes, ...earlier];
};
