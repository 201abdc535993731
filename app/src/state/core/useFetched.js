import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { explain } from '../../rules/refusal';
import { onForeground } from '../../services/platform/foreground';
import { cache } from './cache';

/** What a slow `fetch()` gives, asked once and again on `reload`: `{ data }`, `{ failure }` in words, or neither while it is under way. */
export const useFetched = (fetch) => {
  const { data, error, refetch } = useQuery({ queryKey: [useId()], queryFn: () => fetch(), structuralSharing: false, throwOnError: false }, cache);
  return { ...(error ? { failure: explain(error) } : { data }), reload: () => refetch() };
};

/** [answer, askAgain] for a question to the device. It is asked again on each return to the app, as from the system's settings. */
export const useDeviceAnswer = (ask) => {
  const { data, refetch } = useQuery({ queryKey: [useId()], queryFn: () => ask() }, cache);
  useEffect(() => onForeground(() => refetch()), [refetch]);
  return [data, refetch];
};
