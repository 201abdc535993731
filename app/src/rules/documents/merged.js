// Two cases or contacts that were made one: see entities/parts/mergeable.js.
import isEmpty from 'lodash/isEmpty';
import mapKeys from 'lodash/mapKeys';
import min from 'lodash/min';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';
import { hasSeen, mergeDocuments, winnerOf } from './document';
import { isRestore } from './restore';

/** From each merged id to the one that survives, given what each was merged into. Of merges that form a ring, the lowest id survives. */
export const survivorsOf = (mergedInto) => {
  const survivors = new Map();
  for (const id of mergedInto.keys()) {
    const path = [];
    let next = id;
    for (; mergedInto.has(next) && !path.includes(next); next = mergedInto.get(next)) path.push(next);
    survivors.set(id, path.includes(next) ? min(path.slice(path.indexOf(next))) : next);
  }
  return survivors;
};

const NAMES_RECORDS = /Ids?$/;

/** It stays or goes with its survivor, which has its rival values too. So only the merge itself can be asked about. */
const markMerged = (record, survivorId) => {
  const merge = record.conflicts?.merge;
  delete record.contested;
  delete record.conflicts;
  Object.assign(record, { mergedInto: survivorId }, merge && { conflicts: { merge } });
};

/** Makes a record name the survivors in place of the records that were merged away. `aliases` keeps what its sets named instead. */
export const nameSurvivors = (record, survivors) => {
  const survivorOf = (id) => survivors.get(id) ?? id;
  if (survivorOf(record.id) === record.id) delete record.mergedInto;
  else markMerged(record, survivorOf(record.id));

  for (const name of Object.keys(record).filter((key) => NAMES_RECORDS.test(key))) {
    const named = record[name];
    if (Array.isArray(named)) {
      for (const id of named) if (survivorOf(id) !== id) record.aliases = { ...record.aliases, [`${name}.${id}`]: `${name}.${survivorOf(id)}` };
      record[name] = uniq(named.map(survivorOf));
    } else if (named) {
      record[name] = survivorOf(named);
    }
  }
};

/**
 * The survivor's document with the edits to the `merged` record ({ id, document }) that its merger had not seen. Their editors get
 * other names, as what they knew of that record says nothing of this one. Every device so makes the same edits.
 */
export const carryLateEdits = (survivor, { id, document }) => {
  const [, saw] = winnerOf(document, 'merge');
  const renamed = (editor) => `${editor}/${id.slice(-6)}`;
  const isLate = (edit) => !hasSeen(saw, edit) && !(isRestore(edit.by) && !isEmpty(saw));
  const edits = document.edits
    .filter((edit) => isLate(edit) || hasSeen(survivor.seen, { ...edit, by: renamed(edit.by) }))
    .map((edit) => ({ ...edit, by: renamed(edit.by), values: omit(edit.values, 'deleted', 'merge', 'status', 'importedAs') }))
    .filter(({ values }) => !isEmpty(values));
  if (!edits.length) return survivor;
  return mergeDocuments(survivor, { createdAt: survivor.createdAt, seen: mapKeys(document.seen, (_, editor) => renamed(editor)), edits });
};
