import { getRecords } from '../planner/records';

/** Keeps the language that was chosen for these contacts. One chosen for several is a compromise, and replaces nobody's own. */
export const rememberLanguage = async (draft, contactIds, language) => {
  for (const contact of Object.values(await getRecords(draft, contactIds))) {
    if (contactIds.length === 1 || !contact.language) await draft.update(contact, { language });
  }
};
