// The words and values that both imports share.
import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import truncate from 'lodash/truncate';
import { MINUTES_A_DAY } from '../calendar/dates';
import { describeEntity } from '../entities';
import { quoted as inQuotes } from '../words/phrases';
import { squash } from '../words/text';

/** An imported deadline reminds as a typed one does. */
export const DEADLINE_REMINDER_MIN = MINUTES_A_DAY;

const SHORTEST_LIMIT = 50;

export const brief = (text) => truncate(text, { length: 60, omission: '…' });

export const quoted = (text) => inQuotes(brief(text));

export const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

export const checksum = (text) => crc32(utf8fromStringLoose(text)).toString(36);

/** A few characters that stand for these texts, however they are spelled. */
export const sumOf = (texts) => (texts.some(Boolean) ? checksum(squash(texts.join(' '))) : '');

/** { value, maximum }. Text that is too long for a field is cut to its `maximum`. */
export const fitText = (entity, field, text) => {
  const { maximum } = (text.length > SHORTEST_LIMIT && describeEntity(entity).fields[field].safeParse(text).error?.issues[0]) || {};
  return { value: maximum ? `${text.slice(0, maximum - 1).replace(/[\ud800-\udbff]$/, '')}…` : text, maximum };
};
