import fc from 'fast-check';
import { editDocument, hasSeen, mergeDocuments, newDocument } from './document';
import { documentFromText, documentToText } from './documentText';

const device = fc.nat(2);
const edit = fc.record({ device, fields: fc.subarray(['title', 'court', 'deleted'], { minLength: 1 }), knowingly: fc.boolean(), at: fc.nat(5) });
const merge = fc.record({ device, from: device });

/** One record on three devices, after they have edited it and merged each other's copies at random. */
const copies = fc.array(fc.oneof(edit, merge), { maxLength: 30, size: 'max' }).map((steps) => {
  const documents = Array(3).fill(newDocument('parent', 0));
  steps.forEach((step, index) => {
    const own = documents[step.device];
    const values = Object.fromEntries((step.fields ?? []).map((field) => [field, index]));
    const stamp = { by: `device ${step.device}`, seq: index + 1, at: step.at };
    documents[step.device] = step.fields
      ? editDocument(own, stamp, values, (other) => step.knowingly && hasSeen(own.seen, other))
      : mergeDocuments(documents[step.from], own);
  });
  return documents;
});

const contentOf = ({ seen, edits }) => ({
  seen,
  values: edits.flatMap(({ by, seq, at, values }) => Object.entries(values).map((pair) => [by, seq, at, ...pair].join())).sort(),
});

const holdsAlways = (check) => fc.assert(fc.property(copies, check), { seed: 1, numRuns: 500 });

test('a document reads back from its text as it was', () =>
  holdsAlways(([a]) => {
    expect(documentFromText(documentToText(a))).toEqual(a);
  }));

describe('Invariant 3: on its set of values, merge', () => {
  test('is commutative', () =>
    holdsAlways(([a, b]) => {
      expect(contentOf(mergeDocuments(a, b))).toEqual(contentOf(mergeDocuments(b, a)));
    }));

  test('is associative', () =>
    holdsAlways(([a, b, c]) => {
      expect(contentOf(mergeDocuments(mergeDocuments(a, b), c))).toEqual(contentOf(mergeDocuments(a, mergeDocuments(b, c))));
    }));

  test('is idempotent, and gives the remote copy itself when there is nothing to add', () =>
    holdsAlways(([a, b]) => {
      const merged = mergeDocuments(a, b);
      for (const again of [a, b, merged]) expect(mergeDocuments(merged, again)).toBe(merged);
    }));
});
