// The counts that a move or a change of kind would break.
import { startOf } from '../../../rules/deadlines/ties';
import { withAnchors } from '../../counts/anchors';
import { listChildren } from '../records';

/** [{ deadline, anchor }] for a case's deadlines, done ones too, that count from a hearing or another deadline. */
export const listAnchored = async (db, caseId = null) => {
  const deadlines = await listChildren(db, { parentId: caseId, entity: 'deadline' });
  return withAnchors(
    db,
    deadlines.filter(({ count }) => count?.fromId)
  );
};

/** Makes a deadline count from the day on which its anchor stands now. No due date changes. */
export const pinToDate = (draft, { deadline, anchor }) => {
  const start = startOf(deadline.count, anchor) ?? deadline.working?.start;
  return draft.update(deadline, start ? { count: { ...deadline.count, from: 'date', fromId: undefined, start } } : { count: null, working: null });
};

export const retieTo = (draft, { deadline }, { entity, id }) =>
  draft.update(deadline, { count: { ...deadline.count, from: deadline.count.from === 'date' ? 'date' : entity, fromId: id } });
