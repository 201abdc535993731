// How screens reach the store: each feature's state file wraps its services in these.
import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { deviceStore } from '../../services/store/deviceStore';
import { useShowingNavigation } from './navigation';

/** `service(store, ...args)` as a function of its other arguments. */
export const withStore =
  (service) =>
  async (...args) =>
    service(await deviceStore(), ...args);

/** `edit(draft, ...args)` as a function that runs it as one user action. */
export const action = (edit, options) => withStore((store, ...args) => store.write((draft) => edit(draft, ...args), options));

/** For an effect: runs `start(store)`, which gives the function that stops it, and gives the effect's clean-up. */
export const startWithStore = (start) => {
  const starting = deviceStore().then(start);
  return () => {
    starting.then((stop) => stop());
  };
};

/** Runs `read` now and after each change of the store, one run at a time. A screen that is out of sight catches up when it returns. */
const watch = (store, navigation, read) => {
  let stale = false;
  let reading = false;
  const catchUp = async (force) => {
    if (reading) return;
    reading = true;
    if (force) await read();
    while (stale && (navigation?.isFocused() ?? true)) {
      stale = false;
      await read();
    }
    reading = false;
  };
  const stops = [
    store.subscribe(() => {
      stale = true;
      catchUp();
    }),
    navigation?.addListener('focus', () => catchUp()),
  ];
  catchUp(true);
  return () => stops.forEach((stop) => stop?.());
};

/**
 * `query(store, ...args)` as a hook that follows the store. The arguments are JSON values. It gives undefined until the first
 * answer, then keeps the last answer while the next is on its way. With `once`, later changes of the store are not followed.
 */
export const queryHook = (query, { once = false } = {}) =>
  function useQuery(...args) {
    const [{ data, error }, setResult] = useState({});
    const navigation = useShowingNavigation();
    const argsAsJson = JSON.stringify({ ...args });

    useEffect(() => {
      let current = true;
      const fail = (failure) => current && setResult({ error: failure });
      const watching = deviceStore().then((store) => {
        const read = async () => {
          try {
            const answer = await query(store, ...Object.assign([], JSON.parse(argsAsJson)));
            if (current) setResult((known) => (isEqual(known.data, answer) ? known : { data: answer }));
          } catch (failure) {
            fail(failure);
          }
        };
        if (!once) return watch(store, navigation, read);
        read();
      }, fail);
      return () => {
        current = false;
        watching.then((stop) => stop?.());
      };
    }, [argsAsJson, navigation]);

    if (error) throw error;
    return data;
  };
