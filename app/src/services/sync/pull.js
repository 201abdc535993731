import { CloudError } from '../cloud/http';
import { applyStagedPull } from './apply';
import { movePosition, readPosition } from './position';
import { dropStagedPull, readStagedPull, stagePage } from './staging';
import { sendAhead } from './wire';

const ROWS_A_PAGE = 1000;
const MOST_STARTS = 5;

/** Starts a pull at the store's cursor, or at 0 when that belongs to another epoch or tombstones beyond it were purged. */
const begin = async ({ wire }, position) => {
  const page = await wire.pull(position, ROWS_A_PAGE);
  const usable = position.since === 0 || (page.epoch === position.epoch && position.since >= page.purgedThrough);
  const from = usable ? position.since : 0;
  const pull = { epoch: page.epoch, known: page.head, purgedThrough: page.purgedThrough, from, since: from, count: 0 };
  return [pull, usable ? page : await wire.pull(pull, ROWS_A_PAGE)];
};

/** Goes on with a pull that was cut. A push may have been told a later head since. */
const resume = async ({ wire }, position, staged) => {
  const pull = staged.epoch === position.epoch ? { ...staged, known: position.known } : staged;
  return [pull, await wire.pull(pull, ROWS_A_PAGE)];
};

/** Stages pages up to the last, asking for each while it unseals the one before. Gives the last, or nothing if they stopped fitting. */
const download = async (run) => {
  const { store, wire, onProgress } = run;
  const [position, staged] = await store.transaction(async (tx) => [await readPosition(tx), await readStagedPull(tx)]);
  if (staged?.from > position.since) return undefined;
  let [pull, page] = await (staged ? resume(run, position, staged) : begin(run, position));
  const nothingNew = !staged && pull.from > 0 && page.head === pull.from;
  if (nothingNew) return page;

  while (page.epoch === pull.epoch && page.purgedThrough === pull.purgedThrough) {
    pull = { ...pull, known: page.head, since: page.serverTime, count: pull.count + page.rows.length };
    const following = page.more && (await sendAhead(wire.pull(pull, ROWS_A_PAGE)));
    const rows = page.rows.map((row) => ({ id: row.recordId, entity: row.entity, version: row.version, text: wire.unseal(row) }));
    await store.transaction(async (tx) => {
      await stagePage(tx, pull, rows);
      if ((position.epoch ?? pull.epoch) === pull.epoch) await movePosition(tx, { epoch: pull.epoch, known: pull.known });
    });
    if (!following) return page;
    onProgress({ step: 'receiving', done: pull.count });
    page = await following.reply;
  }
  return undefined;
};

/** Brings in all that the server has and this store lacks, and gives the server's last reply. */
export const pullChanges = async (run) => {
  for (let start = 0; start < MOST_STARTS; start++) {
    const lastPage = await download(run);
    if (lastPage) {
      if (await readStagedPull(run.store)) await applyStagedPull(run);
      return lastPage;
    }
    await run.store.transaction(dropStagedPull);
  }
  throw new CloudError('The server kept changing during the download.', { code: 'unsettled' });
};
