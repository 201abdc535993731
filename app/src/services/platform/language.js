import { i18n } from '@lingui/core';
import { languageFor, loadLanguage } from '../../rules/words/languages';
import { declareLanguage, readLocale } from './locale';
import { readSetting } from './settings';

export const LANGUAGE = 'language';

/** Makes the planner speak the language that was chosen on this device, or else the device's own, and gives it. */
export const speakLanguage = async () => {
  const chosen = await readSetting(LANGUAGE).catch(() => null);
  const language = languageFor(chosen ? [chosen] : readLocale().tags);
  await loadLanguage(language);
  i18n.activate(language);
  declareLanguage(language);
  return language;
};
