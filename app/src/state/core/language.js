import { atom } from 'jotai';
import { onForeground } from '../../services/platform/foreground';
import { LANGUAGE, speakLanguage } from '../../services/platform/language';
import { onSettingChange } from '../../services/platform/settings';
import { cache } from './cache';
import { useSetting } from './settings';
import { useAtomNow } from './useAtomNow';

export const languageAtom = atom(undefined);

languageAtom.onMount = (set) => {
  const speak = async () => {
    const language = await speakLanguage();
    set((spoken) => {
      // Some answers are in words.
      if (spoken && spoken !== language) cache.clear();
      return language;
    });
  };
  speak();
  const stops = [onForeground(speak), onSettingChange((name) => name === LANGUAGE && speak())];
  return () => stops.forEach((stop) => stop());
};

/** The planner's language; undefined until its catalogue has loaded. */
export const useLanguage = () => useAtomNow(languageAtom);

/** [chosen, choose], where null follows the device. */
export const useChosenLanguage = () => useSetting(LANGUAGE);
