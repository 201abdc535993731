import { plural } from '@lingui/core/macro';
import { describeEntity } from '../../rules/entities';
import { listOf } from '../../rules/words/phrases';

const COUNTED = ['case', 'hearing', 'meeting', 'deadline', 'personalEntry', 'contact'];

/** "2 cases, 1 hearing and 3 changes". `always` names the kinds that are counted beside any new case, even when there is none. */
export const describeCounts = ({ change: changes, ...counts }, always = []) => {
  const describe = (entity) => describeEntity(entity).counted(counts[entity] ?? 0);
  const parts = COUNTED.filter((entity) => counts[entity] || (counts.case && always.includes(entity))).map(describe);
  if (changes) parts.push(plural(changes, { one: '# change', other: '# changes' }));
  return counts.note && !parts.length ? describe('note') : listOf(parts);
};
