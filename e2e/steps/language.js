const { i18n, setupI18n } = require('@lingui/core');
const { generateMessageId } = require('@lingui/message-utils/generateMessageId');

/** A device's tag for each translation. */
const LOCALES = { de: 'de-DE', es: 'es-ES', fr: 'fr-FR', it: 'it-IT' };

/** As the build compiled it. */
const catalogueOf = (language) => require(`../../app/locales/${language}.json`).messages;

/** Gives `say(message, { context, ...values })`, the catalogue's text for an English message. */
const speakerOf = (language, messages = catalogueOf(language)) => {
  const translator = setupI18n({ locale: language, messages: { [language]: messages } });
  return (message, { context, ...values } = {}) => {
    const id = generateMessageId(message, context);
    if (!messages[id]) throw new Error(`The catalogue has no message “${message}”`);
    return translator._(id, values);
  };
};

/** What the app's code gives under Node with these messages. `write` must not wait for anything. */
const withCatalogue = (language, messages, write) => {
  i18n.loadAndActivate({ locale: language, messages });
  try {
    return write();
  } finally {
    i18n.activate('en');
  }
};

/** Has the planner start as if English had been chosen in Settings, whatever the device's language. */
const keepEnglish = (page) => page.addInitScript(() => window === window.top && localStorage.setItem('language', '"en"'));

module.exports = { LOCALES, catalogueOf, keepEnglish, speakerOf, withCatalogue };
