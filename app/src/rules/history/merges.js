// A merge changes no item. Its line is kept by the case that was merged away, and the items that lay there read it as theirs.
import { winnerOf } from '../documents/document';

const caseIdIn = ({ id, document }) => winnerOf(document, 'merge')?.[0] ?? id;

/** [event, changes] for a case, as two slots, or nothing if it was neither merged nor parted again. */
export const compareCase = (before, after) => {
  const [was, is] = [before, after].map(caseIdIn);
  return was === is || !before.document.edits.length ? undefined : [is === after.id ? 'unmerged' : 'merged', { caseId: [is, was] }];
};

/** Of `lines` in order, each with its `item`, those of items, and those of the cases that held them at the time. `document` is the first item's. */
export const keepOwnMerges = (lines, document) => {
  const mergedInto = {};
  let caseId = document?.parent;
  return lines.filter(({ item, at, changes }) => {
    if (item.entity !== 'case') {
      caseId = changes.caseId ? changes.caseId[0] : caseId;
      return true;
    }
    mergedInto[item.id] = changes.caseId[0];
    const holders = new Set([caseId]);
    for (const id of holders) holders.add(mergedInto[id]);
    return holders.has(item.id) && at >= document.createdAt;
  });
};
