// What a client is told of a hearing. Its outcome, reasons and notes are the lawyer's own, and stay out.
import { t } from '@lingui/core/macro';
import { describeRange } from '../words/spans';
import { fillWording, PLANNERS_WORDING } from './clientWording';
import { isUndated, roomOf } from './index';
import { isCutShort, isPartHeard } from './trials';

const describeWhen = ({ date, time, lastDate }, formats) => {
  const day = formats.longDate(date);
  const start = time ? t`${day} at ${{ time: formats.time(time) }}` : day;
  return lastDate > date ? t`${start}, until ${{ lastDay: formats.longDate(lastDate) }}` : start;
};

const describeNews = ({ hearing, isPast, earlier, sooner }, formats) => {
  const day = formats.longDate(hearing.date);
  if (isPartHeard(hearing)) return t`The hearing of ${day} has begun, and will go on at a later date. There is no date yet.`;
  if (isUndated(hearing)) return t`The hearing of ${day} has been postponed. There is no new date yet.`;
  if (hearing.state === 'cancelled' && isCutShort(hearing)) return t`The hearing of ${day} has begun, and its remaining days have been cancelled.`;
  if (hearing.state === 'cancelled') return t`The hearing of ${day} has been cancelled.`;
  if (hearing.state === 'held') return t`The hearing of ${day} has taken place.`;
  if (isPast) return t`The hearing was listed for ${day}.`;
  const dayAndTime = describeWhen(hearing, formats);
  if (earlier) {
    const earlierDay = formats.longDate(earlier.date);
    if (isPartHeard(earlier)) return t`The hearing of ${earlierDay} will go on from ${dayAndTime}.`;
    if (hearing.date > earlier.date) return t`The hearing of ${earlierDay} has been postponed to ${dayAndTime}.`;
    return t`The hearing of ${earlierDay} has been moved to ${dayAndTime}.`;
  }
  if (sooner) return t`There is a further hearing on ${dayAndTime}.`;
  return hearing.afterId ? t`The next hearing is on ${dayAndTime}.` : t`The hearing is on ${dayAndTime}.`;
};

const onLines = (...lines) => lines.filter(Boolean).join('\n');

const whereToBe = (hearing, { court }, formats) => ({
  date: describeRange(formats.longDate(hearing.date), hearing.lastDate > hearing.date && formats.longDate(hearing.lastDate)),
  time: hearing.time && formats.time(hearing.time),
  court,
  room: hearing.room && roomOf(hearing),
});

/**
 * { subject, text, isWordingUnfit }, from what `readClientNews` gives. The user's own `wording` gives way to the planner's where it
 * would not tell this news.
 */
export const writeToClient = ({ hearing, isPast, earlier, sooner, legalCase, header }, formats, { recipient, wording } = {}) => {
  const caption = legalCase.number ? `${legalCase.title} (${legalCase.number})` : legalCase.title;
  const isAhead = hearing.state === 'scheduled' && !isPast;
  const { date, time, court, room } = isAhead ? whereToBe(hearing, legalCase, formats) : {};
  const news = onLines(
    sooner && `${t`The next hearing is on ${{ dayAndTime: describeWhen(sooner, formats) }}.`}\n`,
    describeNews({ hearing, isPast, earlier, sooner }, formats),
    court && t`Court: ${court}`,
    room && t`Room: ${room}`,
    isAhead && !time && t`There is no time yet.`
  );
  const signature = onLines(header?.name, header?.practiceName);
  const values = { recipient: recipient?.name ?? legalCase.client, case: caption, news, date, time, court, room, signature };
  const own = wording && fillWording(wording, values, !sooner);
  return { subject: t`Hearing: ${caption}`, text: own || fillWording(PLANNERS_WORDING, values), isWordingUnfit: Boolean(wording && !own) };
};
