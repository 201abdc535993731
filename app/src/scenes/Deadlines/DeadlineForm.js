import { t } from '@lingui/core/macro';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import Chip from '../../components/controls/Chip';
import CaseTitle from '../../components/form/CaseTitle';
import FormScreen from '../../components/form/FormScreen';
import MomentField from '../../components/form/MomentField';
import NotesField from '../../components/form/NotesField';
import ReminderField from '../../components/form/ReminderField';
import SideBySide from '../../components/form/SideBySide';
import TextField from '../../components/form/TextField';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { MINUTES_A_DAY } from '../../rules/calendar/dates';
import { explainWarnings } from '../../rules/deadlines/critical';
import { carriedOver, countFrom, deadlineFormSchema, startingValues } from '../../rules/deadlines/form';
import { date as dateRule } from '../../rules/entities/fields';
import { useCourt } from '../../state/closedDays';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { nameRecord } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { saveDeadline } from '../../state/deadlines';
import { useStarts, watchingTies } from '../../state/ties';
import { useToast } from '../../state/ui/feedback';
import { useResumedForm } from '../../state/ui/unsavedForms';
import CountFields from '../Counting/CountFields';
import { PeriodSuggestions } from '../Counting/PeriodChoice';
import { AdvanceDateField } from '../Ticklers/AdvanceDate';
import DueDateNotices from './DueDateNotices';

const examples = () =>
  t({
    message: 'Appeal, Reply in 3 weeks',
    comment: 'Two descriptions, in 32 characters at most. The second must end in its length, which the planner reads',
  });

const REMINDERS = [0, 1, 3, 7, 14].map((days) => days * MINUTES_A_DAY);

const DateNotices = ({ caseId }) => {
  const { setValue } = useFormContext();
  const { date, done, ...values } = useWatch();
  if (done || !dateRule.safeParse(date).success) return null;
  return (
    <DueDateNotices
      date={date}
      description={values.description}
      caseId={caseId}
      count={countFrom(values)}
      onChoose={(day) => setValue('date', day, { shouldDirty: true })}
    />
  );
};

const Switch = ({ name, label }) => {
  const { field } = useController({ name });
  return <Chip role="switch" label={label} checked={Boolean(field.value)} onPress={() => field.onChange(!field.value)} />;
};

const Switches = () => (
  <Stack>
    <Stack row>
      <Switch name="isCounted" label={t({ message: 'Count', context: 'switch: calculate the due date' })} />
      <Switch name="critical" label={t`Critical`} />
      <Switch name="done" label={t`Done`} />
    </Stack>
    {useWatch({ name: 'critical' }) && (
      <Text variant="detail" tone="muted">
        {explainWarnings()}
      </Text>
    )}
  </Stack>
);

const Form = ({ starts, court, caseId, date, carried, added, toReview }) => {
  const go = useGo();
  const toast = useToast();
  const formats = useFormats();
  const today = useToday();
  const shown = useResumedForm()?.shown ?? starts.shown;

  const save = (values) =>
    watchingTies(async () => {
      const name = await nameRecord(await saveDeadline({ shown, caseId }, values));
      const more = values.count ? values.companions?.length : 0;
      const day = formats.moment(values);
      return {
        count: values.count,
        message: more ? t`Deadline added for ${day}, with ${more} more: ${name}` : t`Deadline added for ${day}: ${name}`,
      };
    });
  const leave = ({ result, areMore }) => {
    // The screen that the form returns to may not show it.
    if (!shown) toast(result.message);
    if (areMore || toReview) go.replace('TiedDeadlines', toReview ?? {});
    else go.back();
  };
  const addAnother = ({ result: { count, message } }) => {
    // A fixed date among an order's periods does not lose their trigger.
    const next = count ? carriedOver(count, court.method) : carried && { ...carried, isOff: true };
    go.replace('DeadlineForm', { caseId, carried: next, added: message, toReview });
  };
  return (
    <FormScreen
      title={shown ? t`Edit deadline` : t`New deadline`}
      schema={deadlineFormSchema}
      shown={shown}
      initial={startingValues(starts, { date, carried, method: court.method, today })}
      onSave={save}
      onSaved={leave}
      leadsOn={({ areMore }) => areMore}
      otherSave={!shown && { label: t`Save and add another`, onSaved: addAnother }}>
      {added ? <Notice message={added} /> : <CaseTitle caseId={caseId} />}
      <TextField name="description" label={t`Description`} placeholder={examples()} autoFocus={Boolean(added)} />
      <PeriodSuggestions method={court.method} hearings={starts.hearings} />
      <CountFields caseId={caseId} court={court} starts={{ ...starts, shown }} isCarried={Boolean(carried)} switches={<Switches />}>
        <SideBySide>
          <MomentField name="date" label={t`Due date`} caseId={caseId} exceptId={shown?.id} />
          <MomentField name="time" label={t`Time`} mode="time" optional />
        </SideBySide>
      </CountFields>
      <DateNotices caseId={caseId} />
      <AdvanceDateField caseId={caseId} />
      <ReminderField choices={REMINDERS} mayBeUntimed />
      <NotesField />
    </FormScreen>
  );
};

const WithCourt = (props) => <Loaded record={useCourt(props.caseId)}>{(court) => <Form court={court} {...props} />}</Loaded>;

/**
 * `{ id }` edits a deadline; `{ caseId, date?, hearingId? }` adds one. That may start with part of a count, `carried` over, and with
 * word of the deadline just `added`. `toReview` leads on to a hearing's tied deadlines.
 */
const DeadlineForm = ({ route }) => {
  const { id, caseId, hearingId, ...params } = route.params;
  return (
    <Loaded record={useStarts({ id, caseId, anchorId: hearingId ?? params.carried?.fromId })}>
      {(starts) => <WithCourt starts={starts} caseId={starts.shown?.caseId ?? caseId} {...params} />}
    </Loaded>
  );
};

DeadlineForm.readAhead = ({ caseId }) => {
  useStarts.readAhead({ caseId });
  useCourt.readAhead(caseId);
};

export default DeadlineForm;
