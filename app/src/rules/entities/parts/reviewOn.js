/** A case or a to-do that is still to be reviewed is looked up by that day, and by its case. */
export const reviewLookups = ({ id, caseId = id, reviewOn, done, status }) =>
  reviewOn && !done && status !== 'archived'
    ? [
        ['review', reviewOn],
        ['reviewInCase', caseId],
      ]
    : [];
