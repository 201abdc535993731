import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';
import isEqual from 'lodash/isEqual';
import { getWeekStartByRegion } from 'weekstart';
import { createFormats } from '../../rules/words/formats';
import { currentLanguage, tagIn } from '../../rules/words/languages';
import { onForeground } from '../../services/platform/foreground';
import { readLocale } from '../../services/platform/locale';
import { languageAtom } from './language';
import { useAtomNow } from './useAtomNow';

const currentLocale = () => {
  const locale = readLocale();
  return { ...locale, firstWeekday: getWeekStartByRegion(locale.region ?? '') };
};

const localeAtom = atomWithLazy(currentLocale);
localeAtom.onMount = (set) =>
  onForeground(() => {
    const locale = currentLocale();
    set((known) => (isEqual(known, locale) ? known : locale));
  });

const formatsAtom = atom((get) => {
  const locale = get(localeAtom);
  return createFormats({ ...locale, tag: tagIn(get(languageAtom) ?? currentLanguage(), locale) });
});

/** { tag, region, hour12, timeZone, decimalSeparator, currency, firstWeekday, textScale } */
export const useLocale = () => useAtomNow(localeAtom);

export const useFormats = () => useAtomNow(formatsAtom);
