import max from 'lodash/max';
import { useController, useWatch } from 'react-hook-form';
import Button from '../../components/controls/Button';
import MomentField from '../../components/form/MomentField';
import SideBySide from '../../components/form/SideBySide';
import WeeksLater from '../../components/form/WeeksLater';
import Stack from '../../components/layout/Stack';
import DiaryCalendar from '../../components/records/DiaryCalendar';
import Text from '../../components/Text';
import { useToday } from '../../state/core/today';
import { useDayCount, useMovedLastDay } from '../../state/hearings';

/**
 * The fields `date` and `time` of what follows `hearing`, with the diary's calendar. With `moves`, all its days go there. An
 * `optional` date is mostly tapped, so its calendar comes first.
 */
const NewDateFields = ({ hearing, label = 'Date', optional, moves, startAt }) => {
  const { field } = useController({ name: 'date' });
  const time = useWatch({ name: 'time' });
  const today = useToday();
  const { id, caseId, room, durationMin } = hearing;
  const dayCount = useDayCount(id);
  const lastDate = useMovedLastDay(moves && dayCount ? id : null, field.value);
  const diary = { caseId, exceptId: id, startAt: startAt ?? max([today, hearing.date]) };
  const fields = (
    <SideBySide>
      <MomentField name="date" label={label} hint={moves && dayCount && `Its ${dayCount} days move together.`} {...diary} />
      <MomentField name="time" label="Time" mode="time" optional />
    </SideBySide>
  );
  return (
    <Stack gap={optional ? 0 : 4}>
      {optional ? <Text variant="label">{label}, if there is one</Text> : fields}
      <Stack>
        <DiaryCalendar
          entity="hearing"
          value={field.value}
          onChange={field.onChange}
          time={time}
          room={room}
          durationMin={moves ? durationMin : undefined}
          lastDate={lastDate}
          {...diary}
        />
        {!startAt && <WeeksLater name="date" from={hearing.date} />}
        {optional && fields}
        {optional && Boolean(field.value) && <Button compact kind="plain" icon="close" label="No date" onPress={() => field.onChange('')} />}
      </Stack>
    </Stack>
  );
};

export default NewDateFields;
