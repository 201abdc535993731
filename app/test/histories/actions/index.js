import sortBy from 'lodash/sortBy';
import { readScreen } from '../screen';
import attachments from './attachments';
import fees from './fees';
import forms from './forms';
import hearings from './hearings';
import items from './items';
import meetings from './meetings';
import review from './review';
import slips from './slips';
import wholePlanner from './wholePlanner';

export const ACTIONS = { ...attachments, ...fees, ...forms, ...hearings, ...items, ...meetings, ...review, ...slips, ...wholePlanner };

const perform = async (world, device, { name, choice }, action) => {
  const before = await readScreen(device);
  const typed = { texts: [], dates: [], others: [] };
  const typing = (values, next) => () => values[values.push(next()) - 1];
  const from = (index) => (list) => list.slice(index % (list.length || 1));
  let picked;
  const user = {
    world,
    device,
    choice,
    typed,
    store: device.store,
    screen: before,
    write: device.store.write,
    text: typing(typed.texts, world.nextText),
    date: typing(typed.dates, world.nextDate),
    pick: (test) => {
      const [record] = from(choice)(
        sortBy(
          [...before.live.values()].filter((each) => !each.mergedInto && test(each)),
          ({ id }) => world.numberOf(id)
        )
      );
      picked ??= record;
      return record;
    },
    /** A list of `{ record }`, from the chosen one on. */
    among: (rows) => {
      const rest = from(choice)(sortBy(rows, ({ record }) => world.numberOf(record.id)));
      picked ??= rest[0]?.record;
      return rest;
    },
  };

  const told = () => [name, picked && `${picked.entity} ${picked.id}`, ...typed.texts, ...typed.dates, ...typed.others].filter(Boolean).join(' ');
  const meaning = await (async () => action(user))().catch((error) => {
    if (['Refusal', 'CloudError'].includes(error.name)) return undefined;
    world.log(device, `${told()}, which failed`);
    throw error;
  });
  if (!meaning) return undefined;
  const after = await readScreen(device);
  const added = [...after.live.values()].filter(({ id }) => !before.live.has(id));
  added.forEach(({ id }) => world.numberOf(id));
  world.log(device, [told(), ...added.map(({ entity, id }) => `+${entity} ${id}`)].join(' '));
  world.played(name);
  world.oracle.acted({ device, before, after, typed }, meaning);
  return meaning;
};

/** Does the first of `names` that the planner lets the user of `device` do, and says whether there was one. Some take it back at once. */
export const act = async (world, device, { names, choice }) => {
  for (const name of names) {
    const meaning = await perform(world, device, { name, choice }, ACTIONS[name]);
    if (meaning?.undo && choice % 5 === 4) await perform(world, device, { name: `${name}, undone`, choice }, meaning.undo);
    if (meaning) return true;
  }
  return false;
};
