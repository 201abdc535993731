import { plural, t } from '@lingui/core/macro';
import { ITEM_KINDS } from '../rules/items';
import * as archive from '../services/planner/archive';
import { useGo } from './core/navigation';
import { action, queryHook, withStore } from './core/queries';
import { useOfferToTell } from './invitations';
import { useToast } from './ui/feedback';
import { useUndoable } from './ui/useUndoable';

export const useLooseEnds = queryHook(archive.readLooseEnds, { reads: [...Object.keys(ITEM_KINDS), 'todo', 'case', 'ledgerEntry'] });

export const unarchiveCase = action(archive.unarchiveCase);

const readLooseEnds = withStore(archive.readLooseEnds);
const archiveCases = action(archive.archiveCases);

const report = (cases) => {
  const count = cases.length;
  return count === 1
    ? t`Case archived: ${{ title: cases[0].title }}. Find it in Cases, under Archived.`
    : plural(count, { one: '# case archived. Find it in Cases, under Archived.', other: '# cases archived. Find them in Cases, under Archived.' });
};

/** `archive(cases, { toClose, leave })`, which then says where they went, and offers to tell those who were invited. */
export const useArchive = () => {
  const toast = useToast();
  const offerUndo = useUndoable();
  const offerToTell = useOfferToTell();
  return async (cases, { toClose = [], leave }) => {
    await archiveCases(cases, toClose);
    leave?.();
    // Unarchiving would not reopen what was closed.
    if (toClose.length) toast(report(cases), { about: cases.map(({ id }) => id) });
    else if (cases.length) await offerUndo(report(cases), cases, ['status', 'archivedAt']);
    await offerToTell(cases.map(({ id }) => id));
  };
};

/**
 * `begin(caseIds, { isLeaving }?)`. Cases that leave nothing behind are archived at once, and any others go through the step that lists
 * what they do. A screen that `isLeaving` is not come back to.
 */
export const useBeginArchiving = () => {
  const go = useGo();
  const finish = useArchive();
  return async (caseIds, { isLeaving } = {}) => {
    const { cases, items, balances } = await readLooseEnds(caseIds);
    if (items.length || balances.length || cases.some(({ reviewOn }) => reviewOn)) (isLeaving ? go.replace : go.open)('ArchiveCase', { caseIds });
    else await finish(cases, { leave: isLeaving ? go.back : undefined });
  };
};
