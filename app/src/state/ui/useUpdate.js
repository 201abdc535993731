import { useEffect, useState } from 'react';
import { closeUnasked } from '../../services/platform/launch';
import { onUpdateReady } from '../../services/platform/updates';
import { keepFormsNow } from './unsavedForms';

/** `update` is there once a later build of the browser's planner is ready, until it is put off to the next launch. */
export const useUpdate = () => {
  const [ready, setReady] = useState();
  const [isPutOff, setPutOff] = useState(false);
  useEffect(() => onUpdateReady((change) => setReady({ change })), []);
  const update = async () => {
    await keepFormsNow();
    closeUnasked();
    await ready.change();
  };
  return { update: ready && !isPutOff && update, putOff: () => setPutOff(true) };
};
