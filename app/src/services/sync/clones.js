// A clone, which is a store that was copied or put back from a copy, edits under the same device id as its original. Merging takes a device's edits
// to follow one another, so it would drop one of two such edits. They are told apart by their seq: see store/stamps.js.
import { reassignEdits } from '../../rules/documents/document';
import { readMeta, writeMeta } from '../store/meta';
import { IN_LIST } from '../store/sql';
import { renewDeviceId } from '../store/stamps';

const FORMER_IDS = 'formerDeviceIds';

/** The device ids that this store has edited under, the present one first. */
export const readOwnIds = async (db) => [(await db.get('SELECT id FROM device')).id, ...((await readMeta(db, FORMER_IDS)) ?? [])];

const renewId = async (tx, ownIds) => {
  await writeMeta(tx, FORMER_IDS, ownIds);
  ownIds.unshift(await renewDeviceId(tx));
};

/**
 * Looks among `pairs` ({ document, local }) for remote edits that bear one of `ownIds` but were not made here. The store then
 * takes a new id, and where both edited one record, gives its own edits to that id, so that the merge keeps both.
 * The clone knew all of ours that were sent, unless the server may ever have forgotten some (`rolledBack`).
 */
export const separateFromClones = async (tx, pairs, { ownIds, rolledBack }) => {
  for (const id of [...ownIds]) {
    const suspects = pairs.filter(({ document, local }) => document.seen[id] && document.seen[id] !== local?.document.seen[id]);
    if (!suspects.length) continue;
    const seqs = suspects.flatMap(({ document, local }) => [document.seen[id], local?.document.seen[id] ?? 0]);
    const issued = new Set((await tx.all(`SELECT seq FROM issuedSeqs WHERE seq ${IN_LIST}`, [JSON.stringify(seqs)])).map(({ seq }) => seq));

    for (const { local } of suspects.filter(({ document }) => !issued.has(document.seen[id]))) {
      if (id === ownIds[0]) await renewId(tx, ownIds);
      if (!issued.has(local?.document.seen[id])) continue;
      const unknownToClone = rolledBack || (await tx.get('SELECT key FROM changeLog WHERE key = ?', [local.key]));
      if (unknownToClone) local.document = reassignEdits(local.document, id, ownIds[0]);
    }
  }
};
