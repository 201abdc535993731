import max from 'lodash/max';
import { useController, useWatch } from 'react-hook-form';
import MomentField from '../../components/form/MomentField';
import SideBySide from '../../components/form/SideBySide';
import WeeksLater from '../../components/form/WeeksLater';
import Stack from '../../components/layout/Stack';
import DiaryCalendar from '../../components/records/DiaryCalendar';
import Text from '../../components/Text';
import { useToday } from '../../state/core/today';
import { useDayCount, useMovedLastDay } from '../../state/hearings';

/** The fields `date` and `time` of what follows `hearing`, over the diary's calendar. With `moves`, all its days go there. */
const NewDateFields = ({ hearing, label = 'Date', optional, moves, startAt }) => {
  const { field } = useController({ name: 'date' });
  const time = useWatch({ name: 'time' });
  const today = useToday();
  const { id, caseId, room, durationMin } = hearing;
  const dayCount = useDayCount(id);
  const lastDate = useMovedLastDay(moves && dayCount ? id : null, field.value);
  const diary = { caseId, exceptId: id, startAt: startAt ?? max([today, hearing.date]) };
  return (
    <Stack gap={4}>
      <SideBySide>
        <MomentField name="date" label={label} optional={optional} {...diary} />
        <MomentField name="time" label="Time" mode="time" optional />
      </SideBySide>
      {Boolean(moves && dayCount) && (
        <Text variant="detail" tone="muted">
          All its {dayCount} days move together.
        </Text>
      )}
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
    </Stack>
  );
};

export default NewDateFields;
