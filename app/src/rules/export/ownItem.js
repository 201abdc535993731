// An exported event also carries its item whole, in a property that other calendars pass over, so that it imports as it was.
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import { describeEntity } from '../entities';
import { checkValues } from '../entities/checkValues';
import { IMPORT_VALUES } from '../entities/parts/importable';
import { ITEM_KINDS } from '../items';

export const OWN_ITEM = 'x-planner-item';

// The diary has no contacts.
const LEFT_BEHIND = [...IMPORT_VALUES, 'attendeeIds', 'invitationSequence', 'invitedTo', 'invited'];

const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** The property's line. It is all ASCII, so that it can be folded anywhere. */
export const writeOwnItem = (item) => {
  const own = { entity: item.entity, caseId: item.caseId };
  for (const name in describeEntity(item.entity).fields) if (!LEFT_BEHIND.includes(name)) own[name] = item[name];
  const text = JSON.stringify(own)
    .replace(/[^ -~]/g, escaped)
    .replace(/[\\;,]/g, '\\$&');
  return `${`${OWN_ITEM.toUpperCase()};VALUE=TEXT:${text}`.match(/.{1,74}/g).join('\r\n ')}\r\n`;
};

/** { entity, caseId, values }, or nothing where the text is no item of the planner's. Its event is then read like any other. */
export const readOwnItem = (text) => {
  try {
    const { entity, caseId, ...values } = JSON.parse(text);
    if (!Object.keys(ITEM_KINDS).includes(entity)) return undefined;
    return { entity, caseId: String(caseId ?? ''), values: omitBy(checkValues(entity, omit(values, LEFT_BEHIND)), (value) => value === null) };
  } catch {
    return undefined;
  }
};
