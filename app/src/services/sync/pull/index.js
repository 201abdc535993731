import clamp from 'lodash/clamp';
import { CloudError } from '../../cloud/http';
import { inBlocks, REDOABLE } from '../../store/steps';
import { findCheckpoint, stageCheckpoint } from '../checkpoints';
import { movePosition, readPosition } from '../position';
import { dropStagedPull, readStagedPull, stageRows, TURNS, writeStagedPull } from '../staging';
import { sendAhead } from '../wire';
import { applyAtOnce, applyStagedPull } from './apply';

const MOST_STARTS = 5;
const PAGE = { leastBytes: 100000, mostBytes: 1000000, ms: 4000 };

/** Gives `fetch(place)` for pages that start small, and are then as large as the link has shown it can bring in a few seconds. */
const pager = (wire) => {
  let bytes = PAGE.leastBytes;
  return async (place) => {
    const start = Date.now();
    const page = await wire.pull(place, bytes);
    bytes = Math.round(clamp((bytes * PAGE.ms) / Math.max(1, Date.now() - start), PAGE.leastBytes, Math.min(bytes * 4, PAGE.mostBytes)));
    return page;
  };
};

const blocksOf = (page) => inBlocks(page.rows, ({ data }) => data.length);

const unsealed = (wire, rows) => rows.map((row) => ({ id: row.recordId, entity: row.entity, version: row.version, text: wire.unseal(row) ?? '' }));

const after = (pull, page) => ({ ...pull, known: page.head, since: page.serverTime, count: pull.count + page.rows.length });

/** Goes on with a pull that was cut, or that starts at a checkpoint. A push may have been told a later head since. */
const resume = async (run, position, staged) => {
  const pull = staged.checkpoint ? await stageCheckpoint(run, staged) : staged;
  if (!pull) {
    run.withoutCheckpoint = true;
    return [];
  }
  if (pull.epoch === position.epoch) pull.known = Math.max(pull.known, position.known);
  return [pull, await run.fetch(pull)];
};

/** Starts a pull at the store's cursor, or at 0 when that belongs to another epoch or tombstones beyond it were purged. */
const begin = async (run, position) => {
  const page = await run.fetch(position);
  const isFirst = position.since === 0 && (position.epoch ?? page.epoch) === page.epoch;
  const fromCheckpoint = isFirst && page.more && !run.withoutCheckpoint && (await findCheckpoint(run.wire));
  if (fromCheckpoint?.epoch === page.epoch) return resume(run, position, fromCheckpoint);

  const usable = position.since === 0 || (page.epoch === position.epoch && position.since >= page.purgedThrough);
  const from = usable ? position.since : 0;
  const pull = { epoch: page.epoch, known: page.head, purgedThrough: page.purgedThrough, from, since: from, count: 0 };
  return [pull, usable ? page : await run.fetch(pull)];
};

/** Stages pages up to the last, asking for each while it unseals the one before. Gives the last, or nothing if they stopped fitting. */
const download = async (run) => {
  const { store, wire, onProgress } = run;
  const [position, staged] = [await readPosition(store), await readStagedPull(store)];
  if (staged?.from > position.since) return undefined;
  let [pull, page] = await (staged ? resume(run, position, staged) : begin(run, position));
  if (!pull) return undefined;
  if (!staged && pull.from > 0 && !page.more && blocksOf(page).length <= 1) {
    if (page.head !== pull.from) await applyAtOnce(run, after(pull, page), unsealed(wire, page.rows));
    return page;
  }

  while (page.epoch === pull.epoch && page.purgedThrough === pull.purgedThrough) {
    pull = { ...after(pull, page), isComplete: !page.more };
    const following = page.more && (await sendAhead(run.fetch(pull)));
    await store.transaction(async (tx) => {
      for (const rows of blocksOf(page)) await stageRows(tx, TURNS.rows, unsealed(wire, rows));
      await writeStagedPull(tx, pull);
      const sameEpoch = (position.epoch ?? pull.epoch) === pull.epoch;
      await movePosition(tx, { ...(sameEpoch && { epoch: pull.epoch, known: pull.known }), ...(pull.count && { lacking: 'items' }) });
    }, REDOABLE);
    if (!following) return page;
    onProgress({ step: 'receiving', done: pull.count });
    page = await following.reply;
  }
  return undefined;
};

/** Brings in all that the server has and this store lacks, and gives the server's last reply. */
export const pullChanges = async (run) => {
  const pulling = { ...run, fetch: pager(run.wire) };
  for (let start = 0; start < MOST_STARTS; start++) {
    const lastPage = await download(pulling);
    if (lastPage) {
      await applyStagedPull(run);
      return lastPage;
    }
    await run.store.transaction(dropStagedPull);
  }
  throw new CloudError('unsettled', { data: { why: 'server' } });
};
