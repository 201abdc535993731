import { useCallback, useEffect, useState } from 'react';
import { onSettingChange, readSetting, writeSetting } from '../../services/platform/settings';

/** One of this device's own settings: [value, save]. The value is undefined while loading, and null when never set. */
export const useSetting = (name) => {
  const [{ value, error }, setResult] = useState({});
  useEffect(() => {
    readSetting(name).then(
      (stored) => setResult((known) => ('value' in known ? known : { value: stored })),
      (failure) => setResult({ error: failure })
    );
    return onSettingChange((changed, next) => changed === name && setResult({ value: next }));
  }, [name]);
  const save = useCallback((next) => writeSetting(name, next), [name]);
  if (error) throw error;
  return [value, save];
};
