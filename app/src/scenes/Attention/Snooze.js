import { t } from '@lingui/core/macro';
import { z } from 'zod';
import FormScreen from '../../components/form/FormScreen';
import MomentField from '../../components/form/MomentField';
import WeeksLater from '../../components/form/WeeksLater';
import Text from '../../components/Text';
import { addDays } from '../../rules/calendar/dates';
import { date } from '../../rules/entities/fields';
import { useSnooze } from '../../state/attention';
import { useToday } from '../../state/core/today';

const Snooze = ({ route }) => {
  const { ids, subject } = route.params;
  const snoozeUntil = useSnooze();
  const today = useToday();
  const schema = z.object({ until: date.refine((day) => day > today, t`Choose a day after today.`) });
  return (
    <FormScreen
      title={t`Put off`}
      schema={schema}
      initial={{ until: addDays(today, 7) }}
      askOnLeave={false}
      onSave={({ until }) => snoozeUntil(ids, until)}>
      <Text variant="strong">{subject}</Text>
      <MomentField name="until" label={t`Until`} hint={t`It comes back to Needs attention on that day. No hearing or deadline moves.`} />
      <WeeksLater name="until" from={today} />
    </FormScreen>
  );
};

export default Snooze;
