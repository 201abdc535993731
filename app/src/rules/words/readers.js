// What goes to someone else is written in that reader's language.
import uniq from 'lodash/uniq';
import { createFormats } from './formats';
import { currentLanguage, inLanguage, LANGUAGES, tagIn } from './languages';

/** The `language` of a contact, or of a sheet's options. Without one that this release speaks, it is the planner's. */
export const languageOfReader = (reader) => (Object.keys(LANGUAGES).includes(reader?.language) ? reader.language : currentLanguage());

/** Those whom a mail to these contacts is for. When none has an address the user types one, which may be anyone's. */
export const readersOfMail = (contacts) => (contacts.some(({ email }) => email) ? contacts.filter(({ email }) => email) : contacts);

/** The language that a mail's readers share, or else the planner's. */
export const languageOfMail = (contacts) => {
  const languages = uniq(readersOfMail(contacts).map(languageOfReader));
  return languages.length === 1 ? languages[0] : currentLanguage();
};

/** What `write(formats)` gives in a language that is loaded, on a device with this `locale`. */
export const writeIn = (language, locale, write) => inLanguage(language, () => write(createFormats({ ...locale, tag: tagIn(language, locale) })));
