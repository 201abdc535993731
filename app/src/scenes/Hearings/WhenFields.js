import { useWatch } from 'react-hook-form';
import MomentField from '../../components/form/MomentField';
import SideBySide from '../../components/form/SideBySide';
import WeeksLater from '../../components/form/WeeksLater';
import DayHolds from '../../components/records/DayHolds';

/** A hearing's "Date" and "Time", with what that day already holds. `weeksFrom` offers dates some weeks after it. */
const WhenFields = ({ exceptId, weeksFrom }) => {
  const [date, time, durationMin] = useWatch({ name: ['date', 'time', 'durationMin'] });
  return (
    <>
      <SideBySide>
        <MomentField name="date" label="Date" />
        <MomentField name="time" label="Time" mode="time" optional />
      </SideBySide>
      {weeksFrom && <WeeksLater name="date" from={weeksFrom} />}
      <DayHolds date={date} time={time} durationMin={durationMin} exceptId={exceptId} />
    </>
  );
};

export default WhenFields;
