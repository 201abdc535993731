import { i18n } from '@lingui/core';

/** Each under its own name. `npm run translations` compiles the catalogues. */
export const LANGUAGES = {
  de: { name: 'Deutsch', load: () => import('../../../locales/de.json') },
  en: { name: 'English', load: () => import('../../../locales/en.json') },
  es: { name: 'Español', load: () => import('../../../locales/es.json') },
  fr: { name: 'Français', load: () => import('../../../locales/fr.json') },
  it: { name: 'Italiano', load: () => import('../../../locales/it.json') },
};

const languageOf = (tag) => tag.split('-')[0];

/** The first of a device's language tags that the planner speaks, whatever its region. */
export const languageFor = (tags) => tags.map(languageOf).find((language) => language in LANGUAGES) ?? 'en';

export const currentLanguage = () => i18n.locale;

/** The tag that names months and days in a language, and writes dates as the device's region does. */
export const tagIn = (language, { tag, region }) => (languageFor([tag]) === language ? tag : [language, region].filter(Boolean).join('-'));

export const loadLanguage = async (language) => i18n.load(language, (await LANGUAGES[language].load()).default.messages);

/** What `write` gives in another language, which must be loaded. It must not wait for anything. */
export const inLanguage = (language, write) => {
  const { locale } = i18n;
  i18n.activate(language);
  try {
    return write();
  } finally {
    i18n.activate(locale);
  }
};

/** What `write` gives in each language, to recognise a name that the planner gave in any of them. */
export const inEveryLanguage = async (write) => {
  const languages = Object.keys(LANGUAGES);
  await Promise.all(languages.map(loadLanguage));
  return languages.map((language) => inLanguage(language, write));
};
