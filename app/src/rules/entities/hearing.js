// Beside its own fields, a hearing's record is given what hangs on its leader and followers (services/derived/hearingLinks.js):
//   chainId                     the first date of its chain, if that is another
//   room, purpose, durationMin  those of the hearing that was postponed to it, unless it has its own; and always that one's case
//   formerLeader                the id of what it followed, while that is no hearing
//   replacedById                on a withdrawn date, the one that has taken its place
//   postponedToId, postponedTo  its successor, which makes it postponed whatever its own `state` says
//   nextHearing                 { id, date, time } of the hearing that the court set at this one
//   dispute                     while devices tell different stories of it: their `endings`, its own `sittings` in them, whether
//                               it `isAtStake` (missing from one), and whether they leave nothing else to ask (`isAllAsked`)
//   conflicts.fate              those stories, on the hearing at which they part
import { plural, t } from '@lingui/core/macro';
import { z } from 'zod';
import { momentKey } from '../calendar/dates';
import { isUndated, SAID_IN } from '../hearings';
import { leaderIdOf, SETTING } from '../hearings/links';
import { date, duration, LIMITS, optional, text, time } from './fields';
import { phrasesOf } from './parts/phrases';

// Anything longer was written for one hearing, and is not offered for others.
const LONGEST_PHRASE = 60;

const mark = optional(z.boolean());

export default {
  name: () => t`Hearing`,
  counted: (count) => plural(count, { one: '# hearing', other: '# hearings' }),
  fields: {
    date,
    time: optional(time),
    lastDate: optional(date),
    durationMin: optional(duration),
    listNumber: text(12),
    room: text(),
    purpose: text(),
    // The colleague who appears on this date.
    coveredById: optional(z.uuid()),
    outcome: text(LIMITS.paragraph),
    // A date is withdrawn when the step that made it is taken back. It stays in its chain, and is on no day.
    state: z.enum(['scheduled', 'held', 'postponed', 'cancelled', 'withdrawn']).default('scheduled'),
    postponeReason: text(LIMITS.paragraph),
    cancelReason: text(LIMITS.paragraph),
    // Cancelled while it waited for a date, so that reopening it does not bring back the old one.
    wasUndated: mark,
    // The hearing that was postponed to this one, or else the one at which this one was set.
    previousId: optional(z.uuid()),
    afterId: optional(z.uuid()),
    // Its date was set after a postponement with no date, and so need not be the later one.
    relisted: mark,
    // What the user has emptied on this date, although its leader has it.
    notInherited: optional(z.array(z.enum(SETTING))),
    // See hearings/trials.js.
    listedUntil: optional(date),
    snoozedUntil: optional(date),
  },
  groups: { startsAt: ['date', 'time'] },
  dateField: 'startsAt',
  quiet: ['snoozedUntil', 'wasUndated', 'previousId', 'afterId', 'relisted', 'notInherited', 'listedUntil'],
  words: () => ({
    lastDate: t`Last day`,
    room: t`Court room`,
    coveredById: { label: t`Covered by`, write: ({ coveredById }, { related }) => related[coveredById]?.name ?? t`One that is deleted` },
    outcome: { isProse: true },
    postponeReason: { isProse: true },
    cancelReason: { isProse: true },
  }),
  title: (record) => record.purpose ?? t`Hearing`,
  status: (record) => (isUndated(record) ? 'undated' : record.state),
  sortKey: momentKey,
  searchText: (record) => [record.purpose, record.outcome, record.postponeReason, record.cancelReason, record.room, record.listNumber].join(' '),
  lookups: (record) => [
    ['follows', leaderIdOf(record) ?? record.formerLeader],
    ['chain', record.chainId],
    ['coveredBy', record.coveredById],
  ],
  tallies: (record) => phrasesOf(record, 'purpose', 'room', ...Object.values(SAID_IN).filter((name) => record[name]?.length <= LONGEST_PHRASE)),
};
