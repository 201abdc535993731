// The one cache of all that screens wait for: the store, the device's settings and permissions, and the server's lists.
import { notifyManager, QueryClient } from '@tanstack/react-query';
import { letOthersRun } from '../../services/platform/letOthersRun';

// Its own scheduler is a timer, which would cost each answer a frame.
notifyManager.setScheduler(queueMicrotask);

/** An answer holds until its source says that it has changed, and is dropped once nothing shows it. */
export const cache = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0, throwOnError: true } },
});

/** For an effect: calls `listener` once, after the screens have been given all that they now wait for. */
export const whenAnswered = (listener) => {
  const stop = cache.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated' || cache.isFetching()) return;
    stop();
    letOthersRun().then(listener);
  });
  return stop;
};
