// A checkpoint is the account's rows as they stood at one version, compressed and then sealed, for a new device to start from.
// Each of its parts is a run of frames: whether the block is of the rest (1 byte), its rows (1), its length (4), the packed block.
import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import partition from 'lodash/partition';
import sum from 'lodash/sum';
import { v4 as uuid } from 'uuid';
import { HOUR_MS } from '../../rules/calendar/milliseconds';
import { CloudError } from '../cloud/http';
import { writeRulesOf } from '../derived';
import { countRecords } from '../planner/records';
import { letOthersRun } from '../platform/letOthersRun';
import { readMeta, writeMeta } from '../store/meta';
import { IN_LIST } from '../store/sql';
import { inBlocks, packBlock, ROWS_A_BLOCK } from './blocks';
import { movePosition, readPosition } from './position';
import { stagePacked, TURNS, writeStagedPull } from './staging';
import { openWire, sendAhead } from './wire';

const LAST_LOOK = 'checkpointLookedAt';
// Fewer rows than this come as quickly one by one.
const WORTH_A_CHECKPOINT = 2000;
const MOST_BEHIND = 15000;
const BYTES_A_PART = 100000;
const HEAD_BYTES = 6;

/** No day is drawn from these, so they may follow the first screen. */
const REST = ['note', 'ledgerEntry', 'contact'];

const toFrame = (rows, isRest) => {
  const packed = packBlock(rows);
  const frame = new Uint8Array(HEAD_BYTES + packed.length);
  frame.set([Number(isRest), rows.length]);
  new DataView(frame.buffer).setUint32(2, packed.length);
  frame.set(packed, HEAD_BYTES);
  return frame;
};

const joinFrames = (frames) => {
  const bytes = new Uint8Array(frames.reduce((length, frame) => length + frame.length, 0));
  let offset = 0;
  for (const frame of frames) {
    bytes.set(frame, offset);
    offset += frame.length;
  }
  return bytes;
};

/** Gives how many rows it staged. */
const stageFrames = async (tx, bytes) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  let count = 0;
  for (let at = 0, end; at < bytes.length; at = end) {
    end = at + HEAD_BYTES + view.getUint32(at + 2);
    await stagePacked(tx, bytes[at] ? TURNS.checkpointRest : TURNS.checkpointItems, bytes.subarray(at + HEAD_BYTES, end));
    count += bytes[at + 1];
  }
  return count;
};

/** A server of 1.0.0 knows of no checkpoints, and any server forgets one that is replaced. */
const unlessMissing = (error) => (error.status === 404 ? undefined : Promise.reject(error));

/** The start of a pull from the account's checkpoint, if it has one. */
export const findCheckpoint = async (wire) => {
  const { checkpoint, epoch, head, purgedThrough } = (await wire.describeCheckpoint().catch(unlessMissing)) ?? {};
  return checkpoint && { epoch, known: head, purgedThrough, from: 0, since: checkpoint.through, count: 0, checkpoint: { ...checkpoint, staged: 0 } };
};

/** Stages the parts that `pull` still lacks, and gives the pull as it then is, or nothing if one is gone or does not open. */
export const stageCheckpoint = async ({ store, wire, onProgress }, start) => {
  let pull = start;
  const { parts, staged } = pull.checkpoint;
  const fetch = (part) => part < parts && sendAhead(wire.fetchPart(pull.checkpoint, part).catch(unlessMissing));
  let coming = await fetch(staged);
  for (let part = staged; part < parts; part++) {
    const bytes = await coming.reply;
    if (!bytes) return undefined;
    coming = await fetch(part + 1);
    await store.transaction(async (tx) => {
      pull = { ...pull, count: pull.count + (await stageFrames(tx, bytes)), checkpoint: { ...pull.checkpoint, staged: part + 1 } };
      await writeStagedPull(tx, pull);
      if (!part) await movePosition(tx, { lacking: 'items' });
    });
    onProgress({ step: 'receiving', done: pull.count, total: Math.round((pull.count * parts) / (part + 1)) });
  }
  return pull;
};

/** Only then is each document here the one that the server holds under its version. */
const isLevel = async (tx) => (await tx.get('SELECT NOT EXISTS (SELECT 1 FROM changeLog) AND NOT EXISTS (SELECT 1 FROM keptAside) AS level')).level;

/** Calls `visit` with the rows that meet `condition`, a page at a time, but not with tombstones that the server has purged. */
const forPages = async (store, purgedThrough, [condition, list], visit) => {
  const readPage = async (tx, after) => {
    if (!(await isLevel(tx))) throw new CloudError('The planner was edited meanwhile.', { code: 'stopped' });
    return tx.all(
      `SELECT key, id, entity, version, document AS text, iif(entity ${IN_LIST}, NULL, data) AS data FROM records
       WHERE key > ? AND ${condition} AND (+deletedAt IS NULL OR version > ?) ORDER BY key LIMIT ${ROWS_A_BLOCK}`,
      [JSON.stringify(REST), after, JSON.stringify(list), purgedThrough]
    );
  };
  for (let after = 0, page; (page = await store.transaction((tx) => readPage(tx, after))).length; after = page[page.length - 1].key)
    await visit(page);
};

const isLate = ({ entity, data }) => writeRulesOf(entity).isPushedLate?.(JSON.parse(data));

const upload = async (store, wire, { epoch, head: through, purgedThrough }, live) => {
  const checkpoint = { id: uuid(), epoch, through, live };
  let [frames, bytes, part, sent] = [[], 0, 0, undefined];
  const send = async (last) => {
    await sent?.reply;
    sent = await sendAhead(wire.sendPart(checkpoint, part++, joinFrames(frames), last));
    [frames, bytes] = [[], 0];
  };
  const add = async (rows, isRest) => {
    for (const block of inBlocks(rows, ({ text }) => text.length)) {
      if (bytes >= BYTES_A_PART) await send(false);
      frames.push(toFrame(block, isRest));
      bytes += frames[frames.length - 1].length;
      await letOthersRun();
    }
  };

  // In the order of a push, so that a checkpoint that is half applied leaves nothing half told either.
  const lateKeys = [];
  await forPages(store, purgedThrough, [`+entity NOT ${IN_LIST}`, REST], (rows) => {
    const [late, others] = partition(rows, isLate);
    lateKeys.push(...late.map(({ key }) => key));
    return add(others, false);
  });
  for (const keys of chunk(lateKeys, ROWS_A_BLOCK)) await forPages(store, purgedThrough, [`key ${IN_LIST}`, keys], (rows) => add(rows, false));
  await forPages(store, purgedThrough, [`+entity ${IN_LIST}`, REST], (rows) => add(rows, true));
  await send(true);
  await sent.reply;
};

/**
 * For the end of a sync, in the same turn, with the server's `now` that it gave. It looks once an hour at most. A failure costs a
 * new device only time, so none is reported.
 */
export const leaveCheckpointIfDue = async (store, session, { now, signal, worthwhile = WORTH_A_CHECKPOINT }) => {
  const [{ since }, lastLook] = [await readPosition(store), await readMeta(store, LAST_LOOK)];
  if (lastLook && (lastLook.since === since || Math.abs(now - lastLook.now) < HOUR_MS)) return;
  const live = await store.transaction(async (tx) => (await isLevel(tx)) && sum(Object.values(await countRecords(tx))));
  if (!live || live < worthwhile) return;

  await store.transaction((tx) => writeMeta(tx, LAST_LOOK, { now, since }));
  try {
    const wire = await openWire(session, { signal, now: store.now });
    const state = await wire.describeCheckpoint();
    const isDue = !state.checkpoint || state.behind >= clamp(live / 5, worthwhile, MOST_BEHIND);
    if (isDue && state.head === since) await upload(store, wire, { ...state, epoch: (await readPosition(store)).epoch }, live);
  } catch (error) {
    if (!(error instanceof CloudError)) throw error;
  }
};
