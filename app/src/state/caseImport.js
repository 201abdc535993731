import { useRef, useState } from 'react';
import { explain } from '../rules/refusal';
import { withPickedFile } from '../services/platform/files';
import { withStore } from './core/queries';

// The CSV reader and the rules of importing are loaded only by those who import.
const loadImport = () => import('../services/transfer/caseImport');

const pickTable = () =>
  withPickedFile({ maxBytes: Infinity }, async ({ name, size, read }) => {
    const { checkFile, readTable } = await import('../rules/import/table');
    checkFile({ name, size });
    return readTable({ name, bytes: await read(0, size) });
  });

const previewImport = withStore(async (...args) => (await loadImport()).previewImport(...args));
const importCases = withStore(async (...args) => (await loadImport()).importCases(...args));

/**
 * An import from start to end: { table, choices, preview, progress, added, failure }, and the steps `pick()`, `choose(changes)` and
 * `run()`. `busy` is set while the preview does not yet answer the choices, or the import is under way.
 */
export const useCaseImport = () => {
  const [state, setState] = useState({});
  const latest = useRef();
  const update = (changes) => setState((before) => ({ ...before, ...changes }));

  const step =
    (work) =>
    async (...args) => {
      try {
        await work(...args);
      } catch (error) {
        setState({ failure: explain(error) });
      }
    };

  const show = async (table, choices) => {
    latest.current = choices;
    const preview = await previewImport(table, choices);
    if (latest.current === choices) setState({ table, choices, preview });
  };

  const pick = step(async () => {
    const table = await pickTable();
    if (table) await show(table, (await loadImport()).firstChoices(table));
  });

  const choose = step((changes) => {
    const choices = { ...state.choices, ...changes };
    update({ choices, busy: true });
    return show(state.table, choices);
  });

  const run = async () => {
    update({ busy: true, progress: 0, failure: undefined });
    try {
      const added = await importCases(state.preview, (progress) => update({ progress }));
      update({ added, busy: false, progress: undefined });
    } catch (error) {
      update({ busy: false, progress: undefined, failure: `Nothing was imported. ${explain(error)}` });
    }
  };

  return { ...state, pick, choose, run };
};
