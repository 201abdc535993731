import { useEffect } from 'react';
import { explain } from '../../rules/refusal';
import { followHeader } from '../../services/planner/header';
import { startWithStore } from '../core/queries';
import { useToast } from '../ui/feedback';

/** The header's record is what syncs and is restored. This keeps its copy in AsyncStorage, which screens read, up to date. */
export const useHeaderMirror = () => {
  const toast = useToast();
  useEffect(() => startWithStore((store) => followHeader(store, (error) => toast(explain(error)))), [toast]);
};
