// Invariant 17: whatever was written to it as another kind, an item keeps the rules of its own, and its row can be drawn.
import assert from 'assert';
import memoize from 'lodash/memoize';
import { describeEntity } from '../../../src/rules/entities';
import { kindOf } from '../../../src/rules/items';
import { FORMATS } from '../papers';

const VIEW = { formats: FORMATS, today: '2027-01-04', inDay: true };

const checkItem = memoize((item) => {
  const { issues = [] } = describeEntity(item.entity).schema.safeParse(item).error ?? {};
  // A meeting may have lost its time as another kind, and says so.
  const refused = issues.map(({ path: [name] }) => name).filter((name) => name !== 'time' || item.time);
  assert.deepEqual(refused, [], `Invariant 17: ${item.id} has a value that no ${item.entity} can have`);
  const { daysOf, row, tags } = kindOf(item);
  const drawn = JSON.stringify([tags(item, VIEW), daysOf(item).map((day) => row({ item, ...day }, VIEW))]);
  assert(!/undefined|NaN|Invalid/.test(drawn), `Invariant 17: ${item.id} is drawn as ${drawn}`);
});
checkItem.cache = new WeakMap();

/** Holds on every device at every moment. */
export const checkItemsAreFit = ({ shown }) => [...shown.values()].filter(kindOf).forEach((item) => checkItem(item));
