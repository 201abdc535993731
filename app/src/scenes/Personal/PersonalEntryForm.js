import { t } from '@lingui/core/macro';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import Toggle from '../../components/controls/Toggle';
import MomentField from '../../components/form/MomentField';
import More from '../../components/form/More';
import RecordForm from '../../components/form/RecordForm';
import ReminderField from '../../components/form/ReminderField';
import SideBySide from '../../components/form/SideBySide';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import DayHolds from '../../components/records/DayHolds';
import { MINUTES_A_DAY } from '../../rules/calendar/dates';
import { withRepeats } from '../../rules/calendar/repeats';
import { describeEntity } from '../../rules/entities';
import { timedOrWholeDays, USUAL_MINUTES } from '../../rules/personalEntries';
import { isDate } from '../../state/agenda';
import { useToday } from '../../state/core/today';
import { savePersonalEntry } from '../../state/personalEntries';
import WhileAway from '../Cover/WhileAway';
import FollowingField from '../Repeats/FollowingField';
import RepeatFields, { REPEAT_FIELDS } from '../Repeats/RepeatFields';
import { useSeriesForm } from '../Repeats/useSeriesForm';

// A field that the form has hidden must not fail it.
const schema = z.preprocess(timedOrWholeDays, withRepeats(describeEntity('personalEntry').schema));

const RARE_FIELDS = ['place', 'details', 'reminderOffsetMin'];
const REMINDERS = [15, 30, 60, MINUTES_A_DAY];

const WhenFields = ({ id }) => {
  const [date, typedTime, typedMinutes, typedLast, away] = useWatch({ name: ['date', 'time', 'durationMin', 'lastDate', 'away'] });
  const when = timedOrWholeDays({ date, time: typedTime, durationMin: typedMinutes, lastDate: typedLast, away });
  return (
    <>
      <SideBySide>
        <MomentField name="date" label={away ? t`First day` : t`Date`} exceptId={id} />
        {!away && <MomentField name="time" label={t`Time`} mode="time" optional hint={!when.time && t`Leave empty for whole days.`} />}
      </SideBySide>
      {when.time ? (
        <TextField
          name="durationMin"
          label={t`Duration`}
          hint={t`In minutes.`}
          placeholder={`${USUAL_MINUTES}`}
          inputMode="numeric"
          selectTextOnFocus
        />
      ) : (
        <MomentField name="lastDate" label={t`Last day`} optional hint={t`Leave empty for a single day.`} startAt={date} exceptId={id} />
      )}
      {away ? (
        isDate(date) && <WhileAway absence={{ id, date, lastDate: isDate(typedLast) ? typedLast : date }} />
      ) : (
        <DayHolds entity="personalEntry" date={date} time={when.time} durationMin={when.durationMin} lastDate={when.lastDate} exceptId={id} />
      )}
    </>
  );
};

const PrivateField = () => {
  const { field } = useController({ name: 'shared' });
  const hint = field.value ? t`Sheets and this device’s calendar show its title and place.` : t`Sheets and this device’s calendar say only “Busy”.`;
  return <Toggle label={t`Private`} hint={hint} value={!field.value} onChange={(isPrivate) => field.onChange(!isPrivate)} />;
};

/** `{ id }` edits a personal entry; `{ date?, away? }` adds one. */
const PersonalEntryForm = ({ route }) => {
  const today = useToday();
  const { id, date = today, away = false } = route.params ?? {};
  const saving = useSeriesForm('personalEntry', (values, shown) => savePersonalEntry(shown, values));
  return (
    <RecordForm
      entity="personalEntry"
      id={id}
      schema={schema}
      initial={{ date, away, shared: false, durationMin: USUAL_MINUTES }}
      {...(away && { title: t`New time away` })}
      {...saving}>
      {(shown) => (
        <>
          {shown && <FollowingField item={shown} />}
          <TextField name="title" label={t`Title`} placeholder={away ? t`Leave, conference…` : t`Dentist, seminar, new client…`} />
          <WhenFields id={id} />
          <ToggleField name="away" label={t`Away`} hint={t`Booking into these days warns you.`} />
          <PrivateField />
          <More fields={shown?.seriesId ? RARE_FIELDS : [...RARE_FIELDS, ...REPEAT_FIELDS]}>
            <TextField name="place" label={t`Place`} suggest />
            <TextField name="details" label={t`Details`} hint={t`Never printed, or copied to the calendar.`} multiline />
            <ReminderField choices={REMINDERS} mayBeUntimed />
            {!shown?.seriesId && <RepeatFields item={{ entity: 'personalEntry' }} />}
          </More>
        </>
      )}
    </RecordForm>
  );
};

export default PersonalEntryForm;
