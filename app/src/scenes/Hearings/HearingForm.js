import { t } from '@lingui/core/macro';
import pick from 'lodash/pick';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import Button from '../../components/controls/Button';
import CaseTitle from '../../components/form/CaseTitle';
import MomentField from '../../components/form/MomentField';
import More from '../../components/form/More';
import NotesField from '../../components/form/NotesField';
import RecordForm from '../../components/form/RecordForm';
import SideBySide from '../../components/form/SideBySide';
import TextField from '../../components/form/TextField';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/Notice';
import DayHolds from '../../components/records/DayHolds';
import { describeEntity } from '../../rules/entities';
import { flag } from '../../rules/entities/fields';
import { isUndated } from '../../rules/hearings';
import { USUAL_MINUTES } from '../../rules/items/hearing';
import { withNotes } from '../../rules/notes';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { nameRecord } from '../../state/core/records';
import { editHearing, scheduleHearing, useHearingStep, useLastSitting, useMovedLastDay, useTrialDays, useWaiting } from '../../state/hearings';
import { useToast } from '../../state/ui/feedback';
import CoverField from '../Cover/CoverField';
import DaysSatField, { satUntilRule } from './DaysSatField';
import { afterNewDate, afterPostponing } from './steps';

const RARE = ['listNumber', 'lastDate', 'coveredById'];
const { fields } = describeEntity('hearing');
const editable = pick(fields, 'date', 'time', 'room', 'purpose', 'durationMin', 'outcome', 'postponeReason', 'cancelReason', RARE);
const schema = withNotes(z.object({ ...editable, postponing: flag, reason: fields.postponeReason, satUntil: satUntilRule }));

/** Once a new date has been typed, "Postpone" makes this form's Save a postponement to it. */
const Postpone = ({ shown }) => {
  const go = useGo();
  const formats = useFormats();
  const { setValue } = useFormContext();
  const [date, time, postponing] = useWatch({ name: ['date', 'time', 'postponing'] });
  const days = useTrialDays(shown.id) ?? [];
  const setPostponing = (value) => setValue('postponing', value, { shouldDirty: true });
  const isRetyped = date !== shown.date || (time || undefined) !== shown.time;
  if (!postponing) {
    const begin = () => (isRetyped ? setPostponing(true) : go.replace('PostponeHearing', { id: shown.id }));
    return <Button icon="calendar-arrow-right" label={t`Postpone`} onPress={begin} />;
  }
  return (
    <>
      <Notice message={t`Saving postpones it to this date. ${{ when: formats.moment(shown) }} stays in the diary, struck through.`}>
        <Button compact label={t`Only correct the date`} onPress={() => setPostponing(false)} />
      </Notice>
      <DaysSatField days={days} state="postponed" />
      <TextField name="reason" label={t`Reason`} />
    </>
  );
};

const Fields = ({ shown, caseId }) => {
  const formats = useFormats();
  const [date, time, durationMin, typedLastDate, room, coveredById] = useWatch({
    name: ['date', 'time', 'durationMin', 'lastDate', 'room', 'coveredById'],
  });
  const followsDate = Boolean(shown?.lastDate) && typedLastDate === shown.lastDate && date !== shown.date;
  const movedLastDate = useMovedLastDay(followsDate ? shown.id : null, date);
  const diary = { caseId, exceptId: shown?.id };
  return (
    <>
      <CaseTitle caseId={caseId} />
      <SideBySide>
        <MomentField name="date" label={t`Date`} hint={shown && isUndated(shown) && t`A new date here lists it again.`} {...diary} />
        <MomentField name="time" label={t`Time`} mode="time" optional />
      </SideBySide>
      <DayHolds
        entity="hearing"
        {...diary}
        date={date}
        time={time}
        durationMin={durationMin}
        lastDate={movedLastDate || typedLastDate}
        room={room}
        coveredById={coveredById}
      />
      {shown?.state === 'scheduled' && <Postpone shown={shown} />}
      {shown?.state === 'postponed' && <TextField name="postponeReason" label={t`Reason`} />}
      {shown?.state === 'cancelled' && <TextField name="cancelReason" label={t`Reason`} />}
      <TextField name="room" label={t`Court room`} suggest />
      <TextField name="purpose" label={t`Purpose`} suggest />
      <TextField
        name="durationMin"
        label={t`Duration`}
        inputMode="numeric"
        hint={typedLastDate ? t`In minutes. Left empty, it fills each day.` : t`In minutes. Left empty, it counts as ${{ minutes: USUAL_MINUTES }}.`}
      />
      <TextField name="outcome" label={t`Outcome`} multiline />
      <NotesField />
      <More fields={RARE}>
        <TextField name="listNumber" label={t`List number`} hint={t`Its place in the court’s list.`} />
        <MomentField
          optional
          name="lastDate"
          label={t`Last day`}
          hint={movedLastDate ? t`It moves with the date, to ${{ date: formats.date(movedLastDate) }}.` : t`For a trial of several days.`}
          startAt={date}
          {...diary}
        />
        <CoverField />
      </More>
    </>
  );
};

/** The date being added may well be the one that an earlier hearing waits for. */
const WaitingNotice = ({ caseId }) => {
  const go = useGo();
  const formats = useFormats();
  const waiting = useWaiting(caseId);
  if (!waiting) return null;
  return (
    <Notice tone="warning" message={t`This case’s hearing of ${{ date: formats.date(waiting.date) }} is waiting for a new date.`}>
      <Button compact label={t`Set new date`} onPress={() => go.replace('SetNewDate', { id: waiting.id })} />
    </Notice>
  );
};

const NewHearing = ({ caseId, date }) => {
  const formats = useFormats();
  const toast = useToast();
  const last = useLastSitting(caseId);
  if (!last) return <Screen title={t`New hearing`} />;

  const save = async (values) => {
    const id = await scheduleHearing(caseId, values);
    // The day that the form returns to does not show it.
    if (date && values.date !== date) toast(t`Hearing added for ${{ when: formats.moment(values) }}: ${{ name: await nameRecord(id) }}`);
  };
  return (
    <RecordForm entity="hearing" schema={schema} initial={{ date, ...last }} onSave={save}>
      <WaitingNotice caseId={caseId} />
      <Fields caseId={caseId} />
    </RecordForm>
  );
};

const EditHearing = ({ id }) => {
  const formats = useFormats();
  const { announce, leaving } = useHearingStep(id);
  const save = async (values, shown) => {
    const newId = await editHearing(shown, values);
    if (newId) return announce((values.postponing ? afterPostponing : afterNewDate)(shown, values, newId, formats));
    return values.date === shown.date ? undefined : announce();
  };
  return (
    <RecordForm entity="hearing" id={id} schema={schema} onSave={save} {...leaving}>
      {(shown) => <Fields shown={shown} caseId={shown.caseId} />}
    </RecordForm>
  );
};

/** `{ id }` edits a hearing, and `{ caseId, date? }` adds one. */
const HearingForm = ({ route: { params } }) => (params.id ? <EditHearing {...params} /> : <NewHearing {...params} />);

HearingForm.readAhead = ({ caseId }) => useLastSitting.readAhead(caseId);

export default HearingForm;
