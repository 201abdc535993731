import { describeEntity } from '../../rules/entities';
import { labelOfMany } from '../../rules/import/values';
import { plural } from '../../rules/words/text';

const COUNTED = ['case', 'hearing', 'meeting', 'deadline', 'personalEntry', 'contact'];

/** "2 cases, 1 hearing and 3 changes". `always` names the kinds that are counted beside any new case, even when there is none. */
export const describeCounts = (counts, always = []) => {
  const describe = (entity) => plural(counts[entity] ?? 0, describeEntity(entity).label, labelOfMany(entity));
  const parts = COUNTED.filter((entity) => counts[entity] || (counts.case && always.includes(entity))).map(describe);
  if (counts.change) parts.push(plural(counts.change, 'change'));
  if (counts.note && !parts.length) return describe('note');
  return [parts.slice(0, -1).join(', '), ...parts.slice(-1)].filter(Boolean).join(' and ');
};
