// Applies a pull that has come in whole. A large one goes in steps, each a transaction that gives way to a save, in the order of a
// push. Until the last step the position says what is still `lacking`.
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import { toRecord } from '../../../rules/documents/record';
import { writeRulesOf } from '../../derived';
import { letOthersRun } from '../../platform/letOthersRun';
import { passOnLateEdits } from '../../store/lateEdits';
import { passOnSeriesChanges } from '../../store/series';
import { warilyIfNeeded } from '../../store/sql';
import { lastStamp } from '../../store/stamps';
import { REDOABLE, startStep } from '../../store/steps';
import { readRow } from '../keptAside';
import { movePosition, readPosition } from '../position';
import { dropStagedPull, nextTurn, readStagedPull, stageRows, takeStagedRows, TURNS, writeStagedPull } from '../staging';
import { mergeRows } from './merge';
import { confirmRows, doubtAll, settleUnconfirmed } from './missing';
import { spareMovedAway } from './movedAway';
import { vouchForWanted } from './vouching';

/** No case that is here has a later key. */
const lastKey = async (tx) => (await tx.get('SELECT iif(EXISTS (SELECT 1 FROM caseRows), (SELECT max(key) FROM records), 0) AS last')).last;

/** Runs `work(tx, context)`, and if that meets a row that is unfit, once more with a care that costs time. */
const merging = (store, pull, work) =>
  warilyIfNeeded((warily) =>
    store.transaction(async (tx) => {
      const epochChanged = pull.epoch !== (await readPosition(tx)).epoch;
      const now = store.now();
      const lastKeyBefore = pull.lastKeyBefore ?? (await lastKey(tx));
      return work(tx, { now, stamp: await lastStamp(tx, now), lastKeyBefore, epochChanged, warily });
    }, REDOABLE)
  );

const arrive = (tx, { epoch, known, since }) => movePosition(tx, { epoch, known, since, lacking: undefined, wholeFrom: undefined });

/** Settles what only shows between records. It looks around the `merged` slots, or with none given everywhere. */
const reconcile = async (tx, { stamp }, merged) => {
  const caughtUp = await passOnSeriesChanges(tx, stamp, merged);
  const spared = await spareMovedAway(tx, stamp, merged && [...merged, ...caughtUp]);
  await vouchForWanted(tx, stamp, merged && [...merged, ...caughtUp, ...spared]);
  await passOnLateEdits(tx, stamp);
};

/** For a pull of one block, which needs no staging. */
export const applyAtOnce = ({ store }, pull, rows) =>
  merging(store, pull, async (tx, context) => {
    await reconcile(tx, context, await mergeRows(tx, rows.map(readRow), context));
    await arrive(tx, pull);
  });

const isLate = (row) => {
  try {
    return row.document && writeRulesOf(row.entity).isPushedLate?.(toRecord(row));
  } catch {
    return false;
  }
};

/** Gives how many rows it merged. */
const applyBlock = async (tx, turn, pull, context) => {
  const rows = (await takeStagedRows(tx, turn)).map(readRow);
  const [late, due] = turn === TURNS.rows ? partition(rows, isLate) : [[], rows];
  await stageRows(tx, TURNS.lateRows, late);
  context.mayBeOvertaken = turn !== TURNS.rows && !context.epochChanged;
  await mergeRows(tx, due, context);
  if (pull.from === 0) await confirmRows(tx, due);
  return due.length;
};

const finish = async (tx, pull, context) => {
  if (pull.from === 0) await settleUnconfirmed(tx, pull, context);
  await reconcile(tx, context);
  await dropStagedPull(tx);
  await arrive(tx, pull);
};

const lackingAt = (turn, { checkpoint }) => ({
  lacking: turn === TURNS.rest ? 'rest' : 'items',
  wholeFrom: turn === TURNS.past ? checkpoint.wholeFrom : undefined,
});

const applyStep = ({ store, wire, onProgress }, pull) =>
  merging(store, pull, async (tx, context) => {
    const isOver = startStep(tx);
    if (pull.from === 0 && pull.lastKeyBefore === undefined) await doubtAll(tx);
    let { done = 0 } = pull;
    let turn = await nextTurn(tx);
    const lackingBefore = lackingAt(turn, pull);

    while (turn !== undefined) {
      done += await applyBlock(tx, turn, pull, context);
      onProgress({ step: 'saving', done, total: pull.count });
      await letOthersRun();
      turn = await nextTurn(tx);
      if (isOver() || wire?.isStopped() || !isEqual(lackingAt(turn, pull), lackingBefore)) break;
    }

    if (turn === undefined) return finish(tx, pull, context);
    await writeStagedPull(tx, { ...pull, done, lastKeyBefore: context.lastKeyBefore });
    return movePosition(tx, lackingAt(turn, pull));
  });

/** Applies what is left of a staged pull, if that is complete. It needs no network, and without a `wire` is never stopped. */
export const applyStagedPull = async (run) => {
  for (let pull; (pull = await readStagedPull(run.store))?.isComplete;) {
    run.wire?.throwIfStopped();
    await applyStep(run, pull);
  }
};
