// Release 1.0.0 edits under the bare device id, which a clone, that is a copy of the store, shares. It lists the seqs that it issues,
// so the edits that it left unsent can still be told from a clone's, where a merge would take one to have replaced the other.
import { reassignEdits } from '../../rules/documents/document';
import { deviceOf } from '../../rules/documents/editors';

const HAVE_PARTED = 'SELECT 1 FROM changeLog WHERE key = ? AND ? IN issuedSeqs AND ? NOT IN issuedSeqs';

/** Where both sides of one of `pairs` ({ document, local }) hold such edits, the local ones pass to this stint, so that both are kept. */
export const separateFromClones = async (tx, pairs, { by }) => {
  const id = deviceOf(by);
  for (const { document, local } of pairs) {
    const [ours, theirs] = [local?.document.seen[id], document.seen[id]];
    if (ours && theirs && ours !== theirs && (await tx.get(HAVE_PARTED, [local.key, ours, theirs])))
      local.document = reassignEdits(local.document, id, by);
  }
};
