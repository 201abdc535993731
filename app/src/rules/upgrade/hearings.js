// In format 1 a successor holds a copy of its leader's room, purpose and duration, so it inherits none.
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { SETTING } from '../hearings/links';

// Release 1.0.0, which writes `undone: false`, stores no link to a next hearing: see services/upgrade/nextHearings.js.
const lacksLink = ({ undone, previousId, afterId }) => undone === false && !previousId && !afterId;

/** A snapshot lacks the times by which the link is found, so restoring it leaves the link as the planner has it. */
export const untoldOfHearing = ({ values }) => (lacksLink(values) ? ['afterId'] : []);

const upgraded = ({ values, at }, isFirst) => ({
  ...(isFirst && lacksLink(values) && { afterId: null }),
  ...omit(values, 'undone', 'tookOver'),
  // A date that was taken back is deleted, and its leader has copies of its notes. It stays so, out of Recently deleted.
  ...(values.undone && values.deleted && { undoneAt: at }),
  ...(values.previousId && { notInherited: SETTING }),
});

export const upgradeHearing = (document) => {
  const edits = document.edits.map((edit) => ({ ...edit, values: upgraded(edit, edit.at === document.createdAt) }));
  return { ...document, edits: edits.filter(({ values }) => !isEmpty(values)) };
};
