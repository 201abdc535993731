import { t } from '@lingui/core/macro';
import chunk from 'lodash/chunk';
import countBy from 'lodash/countBy';
import reject from 'lodash/reject';
import uniq from 'lodash/uniq';
import { parentIdOf } from '../../rules/entities';
import { isUnimported } from '../../rules/entities/parts/importable';
import { planUndo } from '../../rules/import/undo';
import { Refusal } from '../../rules/refusal';
import { IN_LIST } from '../store/sql';
import { requireWhole } from '../sync/position';
import { BY_ID, selectRecords } from './imports';
import { inTurns, pause } from './inTurns';
import { forgetImport, readJournal } from './pastImports';

const RECORDS_A_STEP = 150;

const UNDER = `SELECT data FROM records WHERE parentId ${IN_LIST}`;
const CONTACTS = `SELECT data FROM records WHERE key IN (SELECT key FROM lookups WHERE kind = 'contactOf' AND value ${IN_LIST})`;

/** By id, the import's live records, with all else that lies under them or in their cases, deleted or not. */
const readAround = async (db, { added, changed }) => {
  const records = new Map();
  const read = async (sql, ids) => {
    const found = reject(await selectRecords(db, sql, uniq(ids)), isUnimported);
    found.forEach((record) => records.set(record.id, record));
    return found;
  };
  const own = await read(BY_ID, [...Object.keys(added), ...changed.map(({ id }) => id)]);
  await read(
    BY_ID,
    own.map(parentIdOf).filter((id) => id && !records.has(id))
  );
  await read(
    CONTACTS,
    own.filter(({ entity }) => entity === 'case').map(({ id }) => id)
  );
  const visited = new Set();
  for (let ids = [...records.keys()]; ids.length; ids = [...records.keys()].filter((id) => !visited.has(id))) {
    ids.forEach((id) => visited.add(id));
    await read(UNDER, ids);
  }
  return records;
};

const plan = async (db, id) => {
  await requireWhole(db);
  const journal = await readJournal(db, id);
  if (!journal) throw new Refusal(t`This import can no longer be taken back.`);
  const records = await readAround(db, journal);
  const { removed, restored, kept } = await inTurns(planUndo(journal, [...records.values()]));
  const outcome = {
    counts: countBy(removed, 'record.entity'),
    restored: restored.filter(({ record, fields }) => !(record.id in journal.added) && Object.keys(fields).some((field) => field !== 'importedAs'))
      .length,
    kept: kept.map((record) => ({ record, parent: records.get(parentIdOf(record)) })),
  };
  return { removed, restored, outcome };
};

/** What Undo import would do: { counts, restored, kept }. `counts` go, `restored` records get old values back, and `kept` is [{ record, parent }]. */
export const previewUndo = async (store, id) => (await plan(store, id)).outcome;

const inSteps = async (draft, steps, write) => {
  for (const some of chunk(steps, RECORDS_A_STEP)) {
    await draft.load(some.map(({ record }) => record.id));
    for (const step of some) await write(step);
    await draft.flush();
    await pause();
  }
};

/** Takes an import back, all or nothing, and gives what `previewUndo` does. */
export const undoImport = (store, id) =>
  store.write(
    async (draft) => {
      const { removed, restored, outcome } = await plan(draft, id);
      await inSteps(draft, removed, async ({ record, rootId }) =>
        draft.put(await draft.existing(record.id), { deleted: record.id === rootId || rootId, undoneAt: draft.stamp.at }, () => true)
      );
      await inSteps(draft, restored, ({ record, fields }) => draft.replaceShown(record, fields));
      await forgetImport(draft, id);
      return outcome;
    },
    { overrideArchive: true }
  );
