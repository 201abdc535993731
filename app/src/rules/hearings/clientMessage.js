// What a client is told of a hearing. Its outcome, reasons and notes are the lawyer's own, and stay out.
import { isUndated, roomOf } from './index';
import { isCutShort, isPartHeard } from './trials';

const describeWhen = ({ date, time, lastDate }, formats) =>
  [formats.longDate(date), time && ` at ${formats.time(time)}`, lastDate > date && `, until ${formats.longDate(lastDate)}`].filter(Boolean).join('');

const describeNews = ({ hearing, earlier, sooner }, formats) => {
  const theOneOf = ({ date }) => `The hearing of ${formats.longDate(date)}`;
  if (isPartHeard(hearing)) return `${theOneOf(hearing)} has begun, and will go on at a later date. There is no date yet.`;
  if (isUndated(hearing)) return `${theOneOf(hearing)} has been postponed. There is no new date yet.`;
  if (hearing.state === 'cancelled' && isCutShort(hearing)) return `${theOneOf(hearing)} has begun, and its remaining days have been cancelled.`;
  if (hearing.state === 'cancelled') return `${theOneOf(hearing)} has been cancelled.`;
  if (hearing.state === 'held') return `${theOneOf(hearing)} has taken place.`;
  const when = describeWhen(hearing, formats);
  if (earlier && isPartHeard(earlier)) return `${theOneOf(earlier)} will go on from ${when}.`;
  if (earlier) return `${theOneOf(earlier)} has been ${hearing.date > earlier.date ? 'postponed' : 'moved'} to ${when}.`;
  if (sooner) return `There is a further hearing on ${when}.`;
  return `The ${hearing.afterId ? 'next ' : ''}hearing is on ${when}.`;
};

/** { subject, text }, from what `readClientNews` gives. */
export const writeToClient = ({ hearing, earlier, sooner, legalCase, header }, formats) => {
  const caption = legalCase.number ? `${legalCase.title} (${legalCase.number})` : legalCase.title;
  const toAttend = hearing.state === 'scheduled' && [
    legalCase.court && `Court: ${legalCase.court}`,
    hearing.room && `Room: ${roomOf(hearing)}`,
    !hearing.time && 'There is no time yet.',
  ];
  const paragraphs = [
    [caption],
    ...(sooner ? [[`The next hearing is on ${describeWhen(sooner, formats)}.`]] : []),
    [describeNews({ hearing, earlier, sooner }, formats), ...(toAttend || [])],
    [header?.name, header?.practiceName],
  ];
  return {
    subject: `Hearing: ${caption}`,
    text: paragraphs
      .map((lines) => lines.filter(Boolean).join('\n'))
      .join('\n\n')
      .trim(),
  };
};
