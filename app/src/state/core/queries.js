// How screens reach the store: each feature's state file wraps its services in these.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import { useEffect, useId } from 'react';
import { ENTITIES } from '../../rules/entities';
import { deviceStore, storeToShow } from '../../services/store/deviceStore';
import { cache } from './cache';
import { useShowingNavigation } from './navigation';
import { together } from './together';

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

const EVERY_ENTITY = [...ENTITIES.keys()];

// Longer than a finger rests on a control.
const KEPT_AHEAD_MS = 2000;

const hasTopic = (change, topics) => topics.some((topic) => change.topics.has(topic));

/** Whether a change of the store may have touched one of these records. */
export const touches = (change, ids) => hasTopic(change, EVERY_ENTITY) && (!change.ids || ids.some((id) => change.ids.has(id)));

const isOnScreen = ({ observers }) => observers.some(({ options }) => options.meta?.navigation?.isFocused() ?? true);

/** What is out of sight catches up when its screen returns. */
const catchUp = () => cache.refetchQueries({ predicate: (query) => query.state.isInvalidated && isOnScreen(query) }, { cancelRefetch: false });

const currentAnswer = (queryKey) => {
  const { data, isInvalidated } = cache.getQueryState(queryKey) ?? {};
  return isInvalidated ? undefined : data;
};

const follow = memoize((subscribe) =>
  subscribe(async (change) => {
    const touched = { predicate: ({ meta }) => meta?.isTouchedBy?.(change) };
    // An answer that was read ahead must not be the first that its screen shows.
    cache.removeQueries({ ...touched, type: 'inactive' });
    // A read that is under way may have missed the change.
    await cache.cancelQueries(touched);
    await cache.invalidateQueries({ ...touched, refetchType: 'none' });
    await catchUp();
  })
);

/**
 * `query(store, ...args)` as a hook that follows the store. The arguments are JSON values. It gives undefined until the first
 * answer, then keeps the last answer while the next is on its way.
 *
 * `reads` lists the entities and other topics whose change makes it read again, or is a function of the change and the arguments.
 * With `once`, it answers this caller once and for all. Hooks of one `name` share their answers.
 *
 * The hook's `readAhead(...args)` has the answer ready for a screen that is about to be drawn, and gives it unless the read fails.
 */
export const queryHook = (query, { reads = EVERY_ENTITY, once = false, name = uniqueId('store') } = {}) => {
  const isTouchedBy = typeof reads === 'function' ? reads : (change) => hasTopic(change, reads);
  const read = async (args) => {
    const store = await (once ? deviceStore() : storeToShow());
    follow(store.subscribe);
    return { answer: await together(() => query(store, ...args)) };
  };
  const optionsFor = (args) => ({
    queryKey: [name, ...args],
    queryFn: () => read(args),
    meta: { isTouchedBy: (change) => isTouchedBy(change, ...args) },
  });

  const readAhead = async (...args) => {
    const options = optionsFor(args);
    await cache.prefetchQuery({ ...options, gcTime: KEPT_AHEAD_MS });
    return currentAnswer(options.queryKey)?.answer;
  };

  const useAnswer = (...args) => {
    const navigation = useShowingNavigation();
    const caller = useId();
    useEffect(() => navigation?.addListener('focus', catchUp), [navigation]);
    const { queryKey, queryFn, meta } = optionsFor(args);
    const options = once
      ? { queryKey: [caller, ...queryKey], initialData: () => currentAnswer(queryKey) }
      : { queryKey, meta: { ...meta, navigation } };
    return useQuery({ ...options, queryFn, placeholderData: keepPreviousData }, cache).data?.answer;
  };
  return Object.assign(useAnswer, { readAhead });
};
