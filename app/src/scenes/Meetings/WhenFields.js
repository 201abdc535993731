import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import MomentField from '../../components/form/MomentField';
import SideBySide from '../../components/form/SideBySide';
import TextField from '../../components/form/TextField';
import DayHolds from '../../components/records/DayHolds';
import { endOf, whenSchema } from '../../rules/meetings';
import { useFormats } from '../../state/core/locale';

/** A meeting's date, time and length, with what that day already holds. */
const WhenFields = ({ id, caseId }) => {
  const formats = useFormats();
  const names = ['date', 'time', 'durationMin'];
  const [date, time, durationMin] = useWatch({ name: names }).map((typed, index) => whenSchema.shape[names[index]].safeParse(typed).data);
  const end = date && time && durationMin && endOf({ date, time, durationMin });
  const endTime = end && formats.time(end.time);
  const withEnd = end && (end.date === date ? t`In minutes. Ends at ${endTime}.` : t`In minutes. Ends at ${endTime} the next day.`);
  return (
    <>
      <SideBySide>
        <MomentField name="date" label={t`Date`} caseId={caseId} exceptId={id} />
        <MomentField name="time" label={t`Time`} mode="time" />
      </SideBySide>
      <TextField name="durationMin" label={t`Duration`} hint={withEnd || t`In minutes.`} inputMode="numeric" selectTextOnFocus />
      {date && <DayHolds entity="meeting" caseId={caseId} date={date} time={time} durationMin={durationMin} exceptId={id} />}
    </>
  );
};

export default WhenFields;
