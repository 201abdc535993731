import { i18n } from '@lingui/core';
import { generateMessageId } from '@lingui/message-utils/generateMessageId';
import mapKeys from 'lodash/mapKeys';

/** Runs `work` with the planner in another language, of which `words` gives some messages by their English. */
export const speaking = async (language, words, work) => {
  i18n.load(
    language,
    mapKeys(words, (_, english) => generateMessageId(english))
  );
  i18n.activate(language);
  try {
    return await work();
  } finally {
    i18n.activate('en');
  }
};
