// In format 1 a successor holds a copy of its leader's room, purpose and duration, so it inherits none.
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { SETTING } from '../hearings/links';

const upgraded = (values, isFirst) => ({
  // Release 1.0.0, which writes `undone: false`, stores no link to a next hearing: see services/upgrade/nextHearings.js.
  ...(isFirst && values.undone === false && !values.previousId && { afterId: null }),
  ...omit(values, 'undone', 'tookOver'),
  ...(values.previousId && { notInherited: SETTING }),
});

export const upgradeHearing = (document) => {
  const edits = document.edits.map((edit) => ({ ...edit, values: upgraded(edit.values, edit.at === document.createdAt) }));
  return { ...document, edits: edits.filter(({ values }) => !isEmpty(values)) };
};
