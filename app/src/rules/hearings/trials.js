// A trial is a hearing of several days. One that stops early ends on the last day sat, and remembers the day that it was `listedUntil`.
import { t } from '@lingui/core/macro';
import { Refusal } from '../refusal';

export const isCutShort = ({ state, date, lastDate = date, listedUntil }) => state !== 'scheduled' && listedUntil >= lastDate;

export const isPartHeard = (hearing) => hearing.state === 'postponed' && isCutShort(hearing);

/** The values that end a trial on the day that it `satUntil`. With no such day, it keeps all its days. */
export const cutShort = (hearing, satUntil) => {
  if (!satUntil) return { listedUntil: null };
  if (!(hearing.date <= satUntil && satUntil <= hearing.lastDate)) throw new Refusal(t`Choose one of the trial’s days.`, 'satUntil');
  return { lastDate: satUntil === hearing.date ? null : satUntil, listedUntil: hearing.lastDate };
};

/** A hearing as it will be once it is postponed, having `satUntil` one of its days or none. */
export const asPostponed = (hearing, satUntil) =>
  satUntil ? { ...hearing, state: 'postponed', lastDate: satUntil, listedUntil: hearing.lastDate } : hearing;

/** The values that put a hearing back in the diary, with all the days that it was listed for. */
export const backOnItsDays = (hearing) => ({ state: 'scheduled', listedUntil: null, ...(isCutShort(hearing) && { lastDate: hearing.listedUntil }) });

export const GOES_ON = 'goesOn';
const NONE = '';
const MOST_OFFERED = 10;

/** The `options` for the last day sat of a trial's sitting `days`, once it has begun, and the `usual` one. */
export const daysSatChoices = (days, state, { today, formats }) => {
  const sat = days.filter((day) => day <= today);
  if (!sat.length) return { options: [] };
  const nameOf = (day) => `${formats.weekday(day)} ${formats.dayAndMonth(day)}`;
  const next = days[sat.length];
  const offered = (state === 'cancelled' && !next ? sat.slice(0, -1) : sat).slice(-MOST_OFFERED).reverse();
  if (state === 'held') {
    const endings = offered.map((day) => ({ value: day, label: t`Ended ${{ day: nameOf(day) }}` }));
    const options = next ? [{ value: GOES_ON, label: t`Goes on ${{ day: nameOf(next) }}` }, ...endings] : endings;
    return { options, usual: options[0].value };
  }
  const isUnderWay = days[0] < today && today <= days[days.length - 1];
  return {
    options: [...offered.map((day) => ({ value: day, label: nameOf(day) })), { value: NONE, label: t`It never began` }],
    usual: isUnderWay ? offered[0] : NONE,
  };
};
