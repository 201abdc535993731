import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { onSettingChange, readSetting, writeSetting } from '../../services/platform/settings';
import { cache } from './cache';

const keyOf = (name) => ['setting', name];

// Settings are few and small, and a screen that finds its own at hand draws once instead of twice.
cache.setQueryDefaults(['setting'], { gcTime: Infinity });

onSettingChange((name, value) => {
  // A read that is under way would bring the old value back.
  cache.cancelQueries({ queryKey: keyOf(name) });
  cache.setQueryData(keyOf(name), value);
});

/** One of this device's own settings: [value, save]. The value is undefined while loading, and null when never set. */
export const useSetting = (name) => {
  const { data } = useQuery({ queryKey: keyOf(name), queryFn: () => readSetting(name) }, cache);
  return [data, useCallback((next) => writeSetting(name, next), [name])];
};
