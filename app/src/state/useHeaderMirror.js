import { useEffect } from 'react';
import { explain } from '../rules/refusal';
import { followHeader } from '../services/header';
import { useToast } from './feedback';
import { withStore } from './store';

const follow = withStore(followHeader);

/** The header's record is what syncs and is restored. This keeps its copy in AsyncStorage, which screens read, up to date. */
export const useHeaderMirror = () => {
  const toast = useToast();
  useEffect(() => {
    const following = follow((error) => toast(explain(error)));
    return () => {
      following.then((stop) => stop());
    };
  }, [toast]);
};
