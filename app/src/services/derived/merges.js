// What was merged into what. No other document changes with a merge: each record that names a merged one is read as naming the survivor.
import { winnerOf } from '../../rules/documents/document';
import { nameSurvivors, survivorsOf } from '../../rules/documents/merged';
import { forRows } from '../store/sql';

const mergeOf = ({ after, slot }) => (after?.mergedInto ? winnerOf(slot.document, 'merge')[0] : undefined);

// This reads every record, but only when a merge is made or taken back.
const NAMING = 'SELECT id FROM records WHERE EXISTS (SELECT 1 FROM json_each(?) WHERE records.id = value OR instr(document, value))';

const link = async (tx, changes, include) => {
  const mergedInto = new Map((await tx.all('SELECT id, intoId FROM merges')).map(({ id, intoId }) => [id, intoId]));
  const merges = changes.filter((change) => mergeOf(change) !== mergedInto.get(change.id));
  if (!mergedInto.size && !merges.length) return;

  const before = survivorsOf(mergedInto);
  for (const change of merges) mergeOf(change) ? mergedInto.set(change.id, mergeOf(change)) : mergedInto.delete(change.id);
  const survivors = merges.length ? survivorsOf(mergedInto) : before;
  if (merges.length) {
    await tx.all('DELETE FROM merges');
    await forRows(tx, [...mergedInto], (values) => `INSERT OR FAIL INTO merges ${values}`);
    const changed = [...before.keys(), ...survivors.keys()].filter((id) => before.get(id) !== survivors.get(id));
    await include((await tx.all(NAMING, [JSON.stringify(changed)])).map(({ id }) => id));
  }
  for (const { after } of changes) if (after) nameSurvivors(after, survivors);
  return ({ after }) => nameSurvivors(after, survivors);
};

export default { schema: [`CREATE TABLE merges (id TEXT PRIMARY KEY, intoId TEXT NOT NULL) WITHOUT ROWID`], link };
