import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { momentKey, wallClockAt } from '../../rules/calendar/dates';
import { HEADER_ID } from '../../rules/entities/header';
import { PREFERENCES_ID } from '../../rules/entities/preferences';
import { writeToClient } from '../../rules/hearings/clientMessage';
import { PLANNERS_WORDING } from '../../rules/hearings/clientWording';
import { lastDayOf } from '../../rules/items/days';
import { loadLanguage } from '../../rules/words/languages';
import { languageOfReader, writeIn } from '../../rules/words/readers';
import { isClientRole } from '../../rules/words/roles';
import { squash } from '../../rules/words/text';
import { getNextItem } from '../planner/cases';
import { listCaseContacts } from '../planner/contacts';
import { savePreferences } from '../planner/preferences';
import { getRecord } from '../planner/records';

/**
 * The contact that was chosen as a case's client, while it is still the case's. With none chosen, its only one of that name or,
 * where none has the name, its only one whose role is Client. Or null.
 */
export const findClientContact = async (db, caseId) => {
  const [legalCase, contacts] = await Promise.all([getRecord(db, caseId), listCaseContacts(db, caseId)]);
  const { clientContactId, client } = legalCase ?? {};
  const found = contacts.filter(({ id, name }) => (clientContactId ? id === clientContactId : client && squash(name) === squash(client)));
  const candidates = clientContactId || found.length ? found : contacts.filter(({ role }) => isClientRole(role));
  return candidates.length === 1 ? candidates[0] : null;
};

/** What became of a hearing in the end. Even a damaged store that links hearings in a ring gives an answer. */
const followOn = async (db, hearing, passed = new Set()) => {
  const next = await getRecord(db, hearing.postponedToId ?? hearing.nextHearing?.id);
  return next && !passed.has(next.id) ? followOn(db, next, passed.add(hearing.id)) : hearing;
};

/** The case's next hearing, where that is another than `hearing` and comes first. */
const findSooner = async (db, hearing, today) => {
  const next = (await getNextItem(db, { caseId: hearing.caseId, today, entity: 'hearing' }))?.item;
  return next && next.id !== hearing.id && (hearing.state !== 'scheduled' || momentKey(next) < momentKey(hearing)) ? next : null;
};

/** { hearing, isPast, earlier, sooner, legalCase, clientContact, header }, where `earlier` was postponed to `hearing`; null when it or its case is gone. */
export const readClientNews = async (db, hearingId, today = wallClockAt(db.now()).date) => {
  const asked = await getRecord(db, hearingId);
  const legalCase = asked && (await getRecord(db, asked.caseId));
  if (!legalCase) return null;
  const hearing = await followOn(db, asked);
  return {
    hearing,
    legalCase,
    isPast: lastDayOf(hearing) < today,
    earlier: await getRecord(db, hearing.previousId),
    sooner: await findSooner(db, hearing, today),
    clientContact: await findClientContact(db, legalCase.id),
    header: await getRecord(db, HEADER_ID),
  };
};

/** What `writeToClient` gives, with its `language`, which is the recipient's unless given. */
export const wordClientNews = async (db, news, { locale, recipient, language = languageOfReader(recipient) }) => {
  const [preferences] = await Promise.all([getRecord(db, PREFERENCES_ID), loadLanguage(language)]);
  const wording = preferences?.clientWordings?.[language];
  return { language, ...writeIn(language, locale, (formats) => writeToClient(news, formats, { recipient, wording })) };
};

/** `shown` is the record of preferences. No wording, or the planner's, leaves that language none of its own. */
export const saveClientWording = (draft, shown, { language, wording }) => {
  const wordings = pickBy({ ...shown?.clientWordings, [language]: wording !== PLANNERS_WORDING && wording });
  return savePreferences(draft, shown, { clientWordings: isEmpty(wordings) ? null : wordings });
};
