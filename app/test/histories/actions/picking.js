// An action is a function of a `user`: { device, store, world, choice, screen, pick(test), write(work), text(), date() }. It calls
// what the app's own screens call, and gives its meaning for the oracle, perhaps with the `undo` that its toast offers.
import { dated } from '../screen';

export const is =
  (...entities) =>
  ({ entity }) =>
    entities.includes(entity);

export const isIn =
  (entity, ...states) =>
  (record) =>
    record.entity === entity && states.includes(record.state);

/** An action on one of the records on screen that pass `test`, if there is any. */
export const on = (test, act) => (user) => {
  const shown = user.pick(test);
  return shown && act(shown, user);
};

/** Runs one write, and gives `meaning` once it is stored. */
export const doing = async ({ write }, work, meaning = {}) => {
  await write(work);
  return meaning;
};

export const dateOf = ({ id, date }) => dated(id, date);

export const oneOf = ({ choice }, options) => options[Math.floor(choice / 7) % options.length];
