import { useRoute } from '@react-navigation/native';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import omit from 'lodash/omit';
import throttle from 'lodash/throttle';
import without from 'lodash/without';
import { useEffect, useRef, useState } from 'react';
import { v7 as uuid } from 'uuid';
import * as forms from '../../services/planner/unsavedForms';
import { queryHook, withStore } from '../core/queries';
import { nameSubject } from '../core/records';

const KEPT_EVERY_MS = 250;

const openKeysAtom = atom([]);
const keepers = new Set();

// A full disk is reported when the form is saved. Until then, typing must go on.
const keepForm = (form) => withStore(forms.keepForm)(form).catch(() => {});

export const dropForm = withStore(forms.dropForm);

/** Resolves once all that has been typed is stored. */
export const keepFormsNow = () => Promise.all([...keepers].map((keep) => keep.flush()));

const useKept = queryHook(
  async (store, openKeys) => {
    const left = (await forms.listForms(store)).filter(({ key }) => !openKeys.includes(key));
    return Promise.all(left.map(async (form) => ({ form, subject: await nameSubject(form.route.params) })));
  },
  { reads: [forms.UNSAVED_FORMS_TOPIC] }
);

/** [{ form, subject }] for the forms that were neither saved nor discarded, and are no longer open. */
export const useLeftForms = () => useKept(useAtomValue(openKeysAtom));

/** In a form that was opened again from `useLeftForms`, what was kept of it. */
export const useResumedForm = () => useRoute().params?.resumed;

/** Keeps the values of a react-hook-form `form` while it is `changed`. Gives the function that drops them for good. */
export const useKeepTyping = ({ form, changed, title, shown }) => {
  const { name, params } = useRoute();
  const [key] = useState(() => params?.resumed?.key ?? uuid());
  const setOpenKeys = useSetAtom(openKeysAtom);
  const stop = useRef();

  useEffect(() => {
    if (!changed) return;
    const route = { name, params: omit(params, 'resumed') };
    const keep = throttle(() => keepForm({ key, title, route, shown, values: form.getValues() }), KEPT_EVERY_MS);
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: keep });
    stop.current = () => {
      unsubscribe();
      keep.cancel();
      keepers.delete(keep);
    };
    keepers.add(keep);
    setOpenKeys((keys) => [...keys, key]);
    keep();
    return () => {
      keep.flush();
      stop.current();
      setOpenKeys((keys) => without(keys, key));
    };
  }, [changed, form, key, name, params, setOpenKeys, shown, title]);

  // Typing that is taken back leaves nothing to offer.
  useEffect(() => {
    if (!changed && stop.current) dropForm(key).catch(() => {});
  }, [changed, key]);

  return async () => {
    if (!stop.current) return;
    stop.current();
    await dropForm(key).catch(() => {});
  };
};
