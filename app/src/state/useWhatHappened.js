import { describeEntity } from '../rules/entities';
import { joinParts } from '../rules/words/text';
import { useFormats } from './core/locale';
import { useGo } from './core/navigation';
import { useAsk } from './ui/feedback';

const ANSWERS = [
  { label: 'Held', icon: 'check', value: { screen: 'HearingHeld' } },
  { label: 'Postponed to a date', icon: 'calendar-arrow-right', value: { screen: 'PostponeHearing' } },
  { label: 'Postponed, no date yet', icon: 'calendar-question', value: { screen: 'PostponeHearing', undated: true } },
  { label: 'Cancelled or not called', icon: 'calendar-remove', value: { screen: 'CancelHearing' } },
];

/** Asks, at the foot of the screen, what became of a scheduled hearing, and opens the short form for the answer. */
export const useWhatHappened = () => {
  const go = useGo();
  const ask = useAsk();
  const formats = useFormats();
  return async (hearing) => {
    const message = joinParts(describeEntity('hearing').title(hearing), formats.moment(hearing));
    const answer = await ask({ title: 'What happened?', message, choices: ANSWERS });
    if (answer) go.open(answer.screen, { id: hearing.id, undated: answer.undated });
  };
};
