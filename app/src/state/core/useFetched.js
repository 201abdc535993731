import { useCallback, useEffect, useState } from 'react';
import { explain } from '../../rules/refusal';

/** What a slow `fetch()` gives, asked once and again on `reload`: `{ data }`, `{ failure }` in words, or neither while it is under way. */
export const useFetched = (fetch) => {
  const [outcome, setOutcome] = useState({});
  const reload = useCallback(
    () =>
      fetch().then(
        (data) => setOutcome({ data }),
        (error) => setOutcome({ failure: explain(error) })
      ),
    [fetch]
  );
  useEffect(() => {
    reload();
  }, [reload]);
  return { ...outcome, reload };
};
