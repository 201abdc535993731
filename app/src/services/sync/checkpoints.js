// A checkpoint is the account's live rows as they stood at one version, compressed and then sealed, for a new device to start from.
// It comes in the stages of store/stages.js.
import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { v4 as uuid } from 'uuid';
import { HOUR_MS } from '../../rules/calendar/milliseconds';
import { CloudError } from '../cloud/http';
import { countRecords } from '../planner/records';
import { letOthersRun } from '../platform/letOthersRun';
import { readMeta, writeMeta } from '../store/meta';
import { firstCurrentDay, STAGE, WITH_PAST } from '../store/stages';
import { inBlocks, REDOABLE, ROWS_A_BLOCK } from '../store/steps';
import { movePosition, readPosition } from './position';
import { readPart, toFrame, toPart } from './pull/blocks';
import { stagePacked, TURN_OF_STAGE, writeStagedPull } from './staging';
import { openWire, sendAhead } from './wire';

const LAST_LOOK = 'checkpointLookedAt';
// Fewer rows than this come as quickly one by one.
const WORTH_A_CHECKPOINT = 2000;
const MOST_BEHIND = 15000;
const BYTES_A_PART = 100000;

/** The server forgets a checkpoint that is replaced. */
const unlessMissing = (error) => (error.status === 404 ? undefined : Promise.reject(error));

/** The start of a pull from the account's checkpoint, if it has one. */
export const findCheckpoint = async (wire) => {
  const { checkpoint, epoch, head, purgedThrough } = await wire.describeCheckpoint();
  return checkpoint?.parts && { epoch, known: head, purgedThrough, from: 0, since: 0, count: 0, checkpoint: { ...checkpoint, staged: 0 } };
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
      const { date: wholeFrom, blocks } = readPart(bytes);
      for (const { stage, packed } of blocks) await stagePacked(tx, TURN_OF_STAGE[stage], packed);
      pull = { ...pull, count: pull.count + sumBy(blocks, 'count'), checkpoint: { ...pull.checkpoint, wholeFrom, staged: part + 1 } };
      await writeStagedPull(tx, pull);
      if (!part) await movePosition(tx, { lacking: 'items' });
    }, REDOABLE);
    onProgress({ step: 'receiving', done: pull.count, total: Math.round((pull.count * parts) / (part + 1)) });
  }
  return pull;
};

/** Only then is each document here the one that the server holds under its version. */
const isLevel = async (tx) => (await tx.get('SELECT NOT EXISTS (SELECT 1 FROM changeLog) AND NOT EXISTS (SELECT 1 FROM keptAside) AS level')).level;

// A case lies together, which is how its rows are indexed, with the later hearing of a chain before the earlier.
const KEYS_OF_STAGE = `${WITH_PAST}
  SELECT json_group_array(key) AS keys FROM (
    SELECT key FROM records WHERE deletedAt IS NULL AND ${STAGE} = ?
    ORDER BY coalesce(parentId, id), parentId, entity, sortKey DESC, key)`;

const requireLevel = async (tx) => {
  if (!(await isLevel(tx))) throw new CloudError('stopped');
};

const readRows = async (tx, keys) => {
  await requireLevel(tx);
  return tx.all('SELECT records.id, entity, version, document AS text FROM json_each(?) CROSS JOIN records ON records.key = value', [
    JSON.stringify(keys),
  ]);
};

/** Tombstones are left out, as the server could not purge them from it. A new device pulls them as rows. */
export const uploadCheckpoint = async (store, wire, { epoch, head: through, now }, live) => {
  const checkpoint = { id: uuid(), epoch, through, live };
  const wholeFrom = firstCurrentDay(now);
  let [frames, part, sent] = [[], 0, undefined];
  const send = async (last) => {
    await Promise.all([sent?.reply, letOthersRun()]);
    sent = await sendAhead(wire.sendPart(checkpoint, part++, toPart(wholeFrom, frames), last));
    frames = [];
  };

  for (const stage of TURN_OF_STAGE.keys()) {
    const { keys } = await store.transaction((tx) => tx.get(KEYS_OF_STAGE, [wholeFrom, stage]));
    for (const some of chunk(JSON.parse(keys), ROWS_A_BLOCK)) {
      for (const rows of inBlocks(await store.transaction((tx) => readRows(tx, some)), ({ text }) => text.length)) {
        if (sumBy(frames, 'length') >= BYTES_A_PART) await send(false);
        frames.push(await toFrame(rows, stage));
      }
    }
  }
  await store.transaction(requireLevel);
  await send(true);
  await sent.reply;
};

/**
 * For the end of a sync, in the same turn, with the server's `now` that it gave. It looks once an hour at most. A failure costs a
 * new device only time, so none is reported.
 */
export const leaveCheckpointIfDue = async (store, session, { now, signal, worthwhile = WORTH_A_CHECKPOINT }) => {
  const [{ epoch, since }, lastLook] = [await readPosition(store), await readMeta(store, LAST_LOOK)];
  if (lastLook && (lastLook.since === since || Math.abs(now - lastLook.now) < HOUR_MS)) return;
  const live = await store.transaction(async (tx) => (await isLevel(tx)) && sum(Object.values(await countRecords(tx))));
  if (!live || live < worthwhile) return;

  await store.transaction((tx) => writeMeta(tx, LAST_LOOK, { now, since }));
  try {
    const wire = await openWire(session, { signal, now: store.now });
    const state = await wire.describeCheckpoint();
    const isDue = !state.checkpoint || state.behind >= clamp(live / 5, worthwhile, MOST_BEHIND);
    if (isDue && state.head === since) await uploadCheckpoint(store, wire, { ...state, epoch }, live);
  } catch (error) {
    if (!(error instanceof CloudError)) throw error;
  }
};
