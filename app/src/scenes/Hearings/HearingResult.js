import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { z } from 'zod';
import TextField from '../../components/form/TextField';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { optional } from '../../rules/entities/fields';
import { GOES_ON } from '../../rules/hearings/trials';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import { useLargeText } from '../../state/ui/useLargeText';
import AttachOrder from '../Attachments/AttachOrder';
import DaysSatField, { satUntilRule } from './DaysSatField';
import FateChoices, { FATES } from './FateChoices';
import NewDateFields, { ChosenDate, NextPurposeField, readNewDateAhead } from './NewDateFields';
import StepForm from './StepForm';
import { cancel, goOn, hold, postpone } from './steps';

// The box for the outcome is half a line until its text needs more, so that the calendar is in view under it.
const ONE_LINE = { rows: 1, style: { minHeight: 48, paddingRight: 0 } };
const FITS_ONE_LINE = /^.{0,20}$/;
const NARROW = 375;

const takesDate = (state, satUntil) => state !== 'cancelled' && satUntil !== GOES_ON;

const { fields } = describeEntity('hearing');
const schema = z
  .object({
    state: z.enum(FATES),
    said: fields.outcome,
    date: optional(fields.date),
    time: fields.time,
    purpose: fields.purpose,
    satUntil: satUntilRule,
  })
  .refine(({ state, satUntil, date, purpose }) => !purpose || date || !takesDate(state, satUntil), {
    path: ['purpose'],
    error: () => t`Choose the next date, or leave this empty.`,
  });

const Fields = ({ hearing, phrases, days }) => {
  const [state, said, satUntil] = useWatch({ name: ['state', 'said', 'satUntil'] });
  const isNarrow = useWindowDimensions().width < NARROW;
  const isBrief = !useLargeText() && !isNarrow && FITS_ONE_LINE.test(said);
  const hasNext = takesDate(state, satUntil);
  const isHeld = state === 'held';
  return (
    <>
      <FateChoices hearing={hearing} phrases={phrases} />
      <DaysSatField days={days} state={state} />
      <Stack gap={0}>
        <Words $inLine={isBrief}>
          <Stack fill={isBrief}>
            <TextField name="said" label={isHeld ? t`Outcome` : t`Reason`} multiline {...(isBrief && ONE_LINE)} />
          </Stack>
          {hasNext && (
            <Stack fill={isBrief}>
              <NextPurposeField inherited={isHeld ? undefined : hearing.purpose} />
            </Stack>
          )}
        </Words>
        {hasNext && <NewDateFields optional hearing={hearing} label={t`Next date`} moves={!isHeld} />}
      </Stack>
      <AttachOrder hearing={hearing} />
    </>
  );
};

/** What saving will do that the user may not mean. */
const Warnings = ({ hearing }) => {
  const today = useToday();
  const formats = useFormats();
  const [state, date, satUntil] = useWatch({ name: ['state', 'date', 'satUntil'] });
  if (!takesDate(state, satUntil)) return null;
  const isHeld = state === 'held';
  const when = hearing.nextHearing && formats.moment(hearing.nextHearing);
  const warnings = [
    isHeld && hearing.date > today && t`This hearing’s day has not come yet. Check that you mean to mark it held.`,
    isHeld && !date && when && t`With no next date, the hearing of ${when} is withdrawn.`,
    !isHeld && when && date !== hearing.nextHearing.date && t`The hearing of ${when} stays in the diary too.`,
    !isHeld && !date && t`With no next date, it waits in Needs attention.`,
  ];
  return (
    <>
      {warnings.filter(Boolean).map((warning) => (
        <Text key={warning} variant="detail" tone="warning">
          {warning}
        </Text>
      ))}
      <ChosenDate hearing={hearing} label={t`Next date`} moves={!isHeld} />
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
      ? (next.satUntil === GOES_ON ? goOn : hold)(hearing, { outcome: said, ...next }, formats)
      : { postponed: postpone, cancelled: cancel }[state](hearing, { reason: said, ...next }, formats);
  return (
    <StepForm id={route.params.id} title={t`What happened?`} schema={schema} initial={initial} onSave={save} OverSave={Warnings} setsDeadlines>
      {(start) => <Fields {...start} />}
    </StepForm>
  );
};

const Words = styled.View`
  flex-direction: ${({ $inLine }) => ($inLine ? 'row' : 'column')};
  gap: 8px;
`;

HearingResult.readAhead = readNewDateAhead;

export default HearingResult;
