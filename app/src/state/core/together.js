// A screen asks the store a dozen things at once. Given one by one, each answer would be drawn and laid out by itself.

// A slow read holds the others back no longer than this.
const LONGEST_WAIT_MS = 200;

let underWay = 0;
let timer;
const waiting = [];

const release = () => {
  clearTimeout(timer);
  for (const resume of waiting.splice(0)) resume();
};

/** What `read()` gives, at the same moment as the other reads that are under way. */
export const together = async (read) => {
  underWay++;
  try {
    return await read();
  } finally {
    underWay--;
    await new Promise((resume) => {
      waiting.push(resume);
      if (!underWay) release();
      else if (waiting.length === 1) timer = setTimeout(release, LONGEST_WAIT_MS);
    });
  }
};
