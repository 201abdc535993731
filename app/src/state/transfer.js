// The readers and writers of files are loaded only by those who import or export.
import { t } from '@lingui/core/macro';
import isEmpty from 'lodash/isEmpty';
import { useEffect, useRef, useState } from 'react';
import { explain } from '../rules/refusal';
import { saveFile, withPickedFile } from '../services/platform/files';
import { IMPORTS_TOPIC, listImports } from '../services/transfer/pastImports';
import { useLocale } from './core/locale';
import { queryHook, withStore } from './core/queries';
import { useToday } from './core/today';

const IMPORTS = {
  cases: () => import('../services/transfer/caseImport'),
  calendar: () => import('../services/transfer/calendarImport'),
};

const pickFile = (kind) => withPickedFile({ maxBytes: Infinity }, async (picked) => (await IMPORTS[kind]()).openFile(picked));
const previewImport = withStore(async (store, kind, ...args) => (await IMPORTS[kind]()).previewImport(store, ...args));
const runImport = withStore(async (store, kind, ...args) => {
  const added = await (await IMPORTS[kind]()).runImport(store, ...args);
  return { added, importId: !isEmpty(added) && (await listImports(store))[0].id };
});

const loadUndo = () => import('../services/transfer/undoImport');

export const usePastImports = queryHook(listImports, { reads: [IMPORTS_TOPIC] });
export const previewUndo = withStore(async (store, id) => ({ id, ...(await (await loadUndo()).previewUndo(store, id)) }));
export const undoImport = withStore(async (store, id) => (await loadUndo()).undoImport(store, id));

/** Progress in steps that are worth drawing. */
const inSteps = (onProgress) => {
  let told = 0;
  return (share) => share - told >= 0.04 && onProgress((told = share));
};

/**
 * An import of 'cases' or a 'calendar' from start to end: { file, choices, preview, progress, added, importId, failure }, and the steps
 * `pick()`, `choose(changes)`, `run()` and `startAgain()`. `busy` is set while the preview does not yet answer the choices.
 */
export const useImport = (kind) => {
  const { tag: language, timeZone } = useLocale();
  const [state, setState] = useState({});
  const latest = useRef();
  const update = (changes) => setState((before) => ({ ...before, ...changes }));

  const pick = () =>
    pickFile(kind)
      .then(async (file) => {
        if (!file) return;
        const choices = (latest.current = { language, timeZone });
        setState({ file, choices, previewed: choices, preview: await previewImport(kind, file, choices) });
      })
      .catch((error) => setState({ failure: explain(error) }));

  /** A choice that the file cannot be read by is taken back. */
  const choose = (changes) => {
    const choices = (latest.current = { ...state.choices, ...changes });
    const settle = (outcome) => latest.current === choices && update({ busy: false, ...outcome });
    update({ choices, busy: true, failure: undefined });
    return previewImport(kind, state.file, choices).then(
      (preview) => settle({ preview, previewed: choices }),
      (error) => settle({ choices: state.previewed, failure: explain(error) })
    );
  };

  const run = () => {
    update({ progress: 0, failure: undefined });
    const onProgress = inSteps((progress) => update({ progress }));
    return runImport(kind, state.file, state.choices, onProgress).then(
      (result) => update({ ...result, progress: undefined }),
      (error) => update({ progress: undefined, failure: t`Nothing was imported. ${{ cause: explain(error) }}` })
    );
  };

  return { ...state, pick, choose, run, startAgain: () => setState({}) };
};

const loadZones = () => import('../rules/import/calendar/zoneSearch');

/** The time zones that `search` finds or, until something is typed, that `hint` points to. Undefined while they load. */
export const useZones = (search, hint) => {
  const [zones, setZones] = useState();
  useEffect(() => {
    loadZones().then(setZones);
  }, []);
  return zones?.searchZones(search, hint);
};

const saveExport = withStore(async (store, name, onProgress) => {
  const { exportEverything } = await import('../services/transfer/exportEverything');
  let lacking;
  const fill = async (append) => (lacking = await exportEverything(store, append, onProgress));
  return (await saveFile({ name, type: 'application/zip', fill })) ? { savedAs: name, lacking } : {};
});

/** { progress, savedAs, lacking, failure, run } */
export const useExport = () => {
  const name = `Planner-export-${useToday()}.zip`;
  const [state, setState] = useState({});
  const run = () => {
    setState({ progress: 0 });
    const onProgress = inSteps((progress) => setState({ progress }));
    return saveExport(name, onProgress).then(setState, (error) => setState({ failure: t`Nothing was exported. ${{ cause: explain(error) }}` }));
  };
  return { ...state, run };
};
