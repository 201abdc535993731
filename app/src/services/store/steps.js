// Long work goes a block of rows at a time, which is little enough that a phone's screen stays alive and that its garbage is collected
// young. A step is the blocks of one transaction, and ends early when a save waits.

export const ROWS_A_BLOCK = 200;
const CHARACTERS_A_BLOCK = 80000;

export const inBlocks = (rows, lengthOf, pace = 1) => {
  const blocks = [];
  let characters = Infinity;
  for (const row of rows) {
    if (characters >= CHARACTERS_A_BLOCK * pace || blocks[blocks.length - 1].length === ROWS_A_BLOCK * pace) {
      blocks.push([]);
      characters = 0;
    }
    blocks[blocks.length - 1].push(row);
    characters += lengthOf(row);
  }
  return blocks;
};

/** The options of a transaction whose work would simply be done again if it were lost. */
export const REDOABLE = { canBeRedone: true };

// A longer step would write fewer pages twice, but a save would wait longer for its commit.
const STEP_MS = 500;

/** Gives `isOver()` for a step that starts now. */
export const startStep = (tx) => {
  const start = Date.now();
  return () => tx.isAwaited() || Math.abs(Date.now() - start) > STEP_MS;
};
