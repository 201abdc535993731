// A backup holds each deleted item for its History, and each deleted case for its title, but none of their notes or documents.
// Where a restore finds such a record missing, it leaves a trace: a tombstone that Changes lists and Recently deleted does not.
import { editDocument, newDocument } from './document';

/** For a snapshot record with `deletedAt`. Those that were deleted together share a `seq`, as they did then. */
export const toTrace = ({ parent, createdAt, values, deletedAt, history }, by) => ({
  ...editDocument(newDocument(parent, createdAt), { by, seq: deletedAt, at: deletedAt }, { ...values, deleted: true, trace: true }, () => true),
  ...(history && { history }),
});

export const isTrace = ({ edits }) => edits.every(({ values }) => values.trace);
