import * as archive from '../services/planner/archive';
import { action, queryHook, withStore } from './core/queries';
import { useToast } from './ui/feedback';

export const useStillOpen = queryHook(archive.listStillOpen);

export const listStillOpen = withStore(archive.listStillOpen);

export const unarchiveCase = action(archive.unarchiveCase);

const archiveCase = action(archive.archiveCase);

/** `archive(legalCase, toClose?)`, which then says where the case went. */
export const useArchive = () => {
  const toast = useToast();
  return async (legalCase, toClose) => {
    await archiveCase(legalCase, toClose);
    toast('Case archived. Find it in Cases, under Archived.');
  };
};
