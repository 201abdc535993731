import { t } from '@lingui/core/macro';
import { useController, useWatch } from 'react-hook-form';
import Chip from '../../components/controls/Chip';
import TextField from '../../components/form/TextField';
import Row from '../../components/layout/Row';
import Stack from '../../components/layout/Stack';
import { advanceDateOf } from '../../rules/deadlines/ticklers';
import { advanceDays as leadRule, date as dateRule } from '../../rules/entities/fields';
import { useCourt } from '../../state/closedDays';
import { useFormats } from '../../state/core/locale';
import { useUsualAdvanceDays } from '../../state/ticklers';
import AdvanceBox from './AdvanceBox';

const NAME = 'advanceDays';

/** For the screen of a deadline that has one. */
export const AdvanceDateRow = ({ deadline, canChange }) => {
  const formats = useFormats();
  const court = useCourt(deadline.caseId);
  return (
    <Row
      icon="calendar-range"
      title={t`Advance date`}
      detail={court ? formats.longDate(advanceDateOf(deadline, court)) : ' '}
      trailing={canChange && !deadline.done && <AdvanceBox deadline={deadline} />}
    />
  );
};

/** For a deadline's form. Switched on, it takes the lead from Settings, and shows the day that this gives. */
export const AdvanceDateField = ({ caseId }) => {
  const formats = useFormats();
  const court = useCourt(caseId);
  const usual = useUsualAdvanceDays();
  const { field } = useController({ name: NAME });
  const typedDate = useWatch({ name: 'date' });
  const isOn = (field.value ?? null) !== null;
  const [advanceDays, date] = [leadRule.safeParse(field.value).data, dateRule.safeParse(typedDate).data];
  const hint =
    court && advanceDays && date ? formats.longDate(advanceDateOf({ date, advanceDays }, court)) : t`It needs a number of days, and a due date.`;
  return (
    <Stack>
      <Stack row>
        <Chip role="switch" label={t`Advance date`} checked={isOn} onPress={() => field.onChange(isOn ? null : usual)} />
      </Stack>
      {isOn && <TextField name={NAME} label={t`Days in advance`} inputMode="numeric" hint={hint} selectTextOnFocus />}
    </Stack>
  );
};
