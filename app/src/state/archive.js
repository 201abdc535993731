import { ITEM_KINDS } from '../rules/items';
import * as archive from '../services/planner/archive';
import { action, queryHook, withStore } from './core/queries';
import { useOfferToTell } from './invitations';
import { useToast } from './ui/feedback';

export const useStillOpen = queryHook(archive.listStillOpen, { reads: Object.keys(ITEM_KINDS) });

export const listStillOpen = withStore(archive.listStillOpen);

export const unarchiveCase = action(archive.unarchiveCase);

const archiveCase = action(archive.archiveCase);

/** `archive(legalCase, { toClose, leave }?)`, which then says where the case went, and offers to tell those who were invited. */
export const useArchive = () => {
  const toast = useToast();
  const offerToTell = useOfferToTell();
  return async (legalCase, { toClose, leave } = {}) => {
    await archiveCase(legalCase, toClose);
    leave?.();
    toast(`Case archived: ${legalCase.title}. Find it in Cases, under Archived.`, { about: [legalCase.id] });
    await offerToTell([legalCase.id]);
  };
};
