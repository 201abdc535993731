// Release 1.0.0 edits under the bare device id, which a clone, that is a copy of the store, shares. It lists the seqs that it issues,
// so the edits that it left unsent can still be told from a clone's, where a merge would take one to have replaced the other.
// This part of the upgrade needs the server's copies, and ends once nothing is unsent.
import { reassignEdits } from '../../rules/documents/document';
import { deviceOf } from '../../rules/documents/editors';
import { readMeta, writeMeta } from '../store/meta';

const ISSUED = 'issuedSeqs';

/** Where both sides of one of `pairs` ({ document, local }) hold such edits, the local ones pass to this stint, so that both are kept. */
export const separateFromClones = async (tx, pairs, { by }) => {
  const issued = new Set(await readMeta(tx, ISSUED));
  if (!issued.size) return;
  const id = deviceOf(by);
  for (const { document, local } of pairs) {
    const haveParted = issued.has(local?.document.seen[id]) && document.seen[id] && !issued.has(document.seen[id]);
    if (haveParted && (await tx.get('SELECT 1 FROM changeLog WHERE key = ?', [local.key]))) local.document = reassignEdits(local.document, id, by);
  }
  if (!(await tx.get('SELECT 1 FROM changeLog LIMIT 1'))) await writeMeta(tx, ISSUED, undefined);
};
