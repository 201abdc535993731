import { useFormContext, useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import { z } from 'zod';
import Touchable from '../../components/controls/Touchable';
import TextField from '../../components/form/TextField';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { optional } from '../../rules/entities/fields';
import { withPhrase } from '../../rules/hearings/phrases';
import { lastDayOf } from '../../rules/items/days';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import { useLargeText } from '../../state/ui/useLargeText';
import NewDateFields from './NewDateFields';
import StepForm from './StepForm';
import { cancel, hold, postpone } from './steps';

const FATES = { held: 'Held', postponed: 'Postponed', cancelled: 'Cancelled' };

// The box for the outcome is one line high until its text needs more, so that the calendar is in view under it.
const ONE_LINE = { rows: 1, style: { minHeight: 48 } };
const FITS_ONE_LINE = /^.{0,30}$/;

const { fields } = describeEntity('hearing');
const schema = z.object({
  state: z.enum(Object.keys(FATES)),
  said: fields.outcome,
  date: optional(fields.date),
  time: fields.time,
  purpose: fields.purpose,
});

const Option = ({ label, checked, isFate, ...props }) => (
  <Cell
    role="radio"
    aria-label={label}
    aria-checked={checked}
    $isFate={isFate}
    $fill={checked ? (isFate ? 'accent' : 'accentTint') : isFate && 'card'}
    {...props}>
    <Text variant={isFate ? 'label' : 'detail'} tone={checked ? (isFate ? 'onAccent' : 'accent') : 'text'} numberOfLines={2} centered>
      {label}
    </Text>
  </Cell>
);

/** Each fate over its usual phrases, so that one tap on a phrase says both. */
const FateChoices = ({ hearing, phrases }) => {
  const { setValue, getValues } = useFormContext();
  const [state, said] = useWatch({ name: ['state', 'said'] });
  const stacked = useLargeText();
  const offered = Object.values(phrases).flat();

  const choose = (fate, phrase) => {
    const set = (name, value) => setValue(name, value, { shouldDirty: true });
    const carried = fate !== state && said === hearing.outcome ? '' : said;
    if (phrase || fate !== state) set('said', withPhrase(carried || (fate === 'held' && hearing.outcome) || '', phrase, offered));
    // A next hearing that was recorded before is no date to postpone to.
    if (fate !== 'held' && getValues('date') === hearing.nextHearing?.date) set('date', '');
    set('state', fate);
  };

  return (
    <Columns role="radiogroup" aria-label="What happened?" $stacked={stacked}>
      {Object.entries(FATES).map(([fate, label]) => (
        <Column key={fate} $chosen={fate === state} $stacked={stacked}>
          <Option isFate label={label} checked={fate === state} onPress={() => choose(fate)} />
          {(!stacked || fate === state) &&
            phrases[fate].map((phrase) => (
              <Option key={phrase} label={phrase} checked={fate === state && said.includes(phrase)} onPress={() => choose(fate, phrase)} />
            ))}
        </Column>
      ))}
    </Columns>
  );
};

const Fields = ({ hearing, phrases }) => {
  const formats = useFormats();
  const today = useToday();
  const [state, said, date] = useWatch({ name: ['state', 'said', 'date'] });
  const isHeld = state === 'held';
  const early = hearing.date > today ? 'This hearing’s day has not come yet.' : `This hearing sits until ${formats.date(lastDayOf(hearing))}.`;
  return (
    <>
      <FateChoices hearing={hearing} phrases={phrases} />
      <TextField name="said" label={isHeld ? 'Outcome' : 'Reason'} multiline {...(FITS_ONE_LINE.test(said) && ONE_LINE)} />
      {state !== 'cancelled' && <NewDateFields optional hearing={hearing} label="Next date" moves={!isHeld} />}
      {isHeld && Boolean(date) && <TextField name="purpose" label="Purpose of the next hearing" suggest />}
      {state === 'postponed' && !date && <Notice message="With no next date, it waits in Needs attention until you set one." />}
      {isHeld && lastDayOf(hearing) > today && <Notice tone="warning" message={`${early} Check that you mean to mark it held.`} />}
    </>
  );
};

const initial = ({ outcome = '', time, nextHearing }) => ({
  state: 'held',
  said: outcome,
  date: nextHearing?.date ?? '',
  time: (nextHearing ?? { time }).time,
});

/** The result sheet: what became of a hearing, in a few words, and its next date. */
const HearingResult = ({ route }) => {
  const formats = useFormats();
  const save = (hearing, { state, said, ...next }) =>
    state === 'held'
      ? hold(hearing, { outcome: said, ...next }, formats)
      : { postponed: postpone, cancelled: cancel }[state](hearing, { reason: said, ...next }, formats);
  return (
    <StepForm id={route.params.id} title="What happened?" schema={schema} initial={initial} onSave={save}>
      {(hearing, phrases) => <Fields hearing={hearing} phrases={phrases} />}
    </StepForm>
  );
};

const Columns = styled.View`
  flex-direction: ${({ $stacked }) => ($stacked ? 'column' : 'row')};
  gap: 6px;
`;

const Column = styled(Stack).attrs({ gap: 0 })`
  ${({ $stacked }) => ($stacked ? '' : 'flex: 1;')}
  overflow: hidden;
  border-radius: 12px;
  border: 1px solid ${({ theme, $chosen }) => theme.colors[$chosen ? 'accent' : 'outline']};
`;

const Cell = styled(Touchable)`
  justify-content: center;
  padding: 2px 4px;
  border-top-width: ${({ $isFate }) => ($isFate ? 0 : 1)}px;
  border-color: ${({ theme }) => theme.colors.card};
  background-color: ${({ theme, $fill }) => theme.colors[$fill || 'sheet']};
`;

export default HearingResult;
