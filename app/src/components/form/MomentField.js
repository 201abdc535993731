import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { isDate } from '../../state/agenda';
import { useToday } from '../../state/core/today';
import CalendarPopup from '../calendar/CalendarPopup';
import DateInput from '../calendar/DateInput';
import IconButton from '../controls/IconButton';
import MomentInput from '../controls/MomentInput';
import Stack from '../layout/Stack';
import { readCalendarAhead } from '../records/DiaryCalendar';
import Field from './Field';

/**
 * A date, or with `mode="time"` a time. An `optional` one can be cleared. A date opens the diary's calendar, to which
 * `caseId`, `exceptId` and `startAt` are passed.
 */
const MomentField = ({ name, label, hint, mode = 'date', optional, ...calendar }) => {
  const { field, fieldState } = useController({ name });
  const [choosing, setChoosing] = useState(false);
  const today = useToday();
  const readAhead = () => readCalendarAhead({ ...calendar, startAt: [field.value, calendar.startAt].find(isDate) ?? today });
  const input = { ref: field.ref, name: label, value: field.value, onChange: field.onChange, invalid: fieldState.invalid };
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Line>
        <Stack fill>
          {mode === 'date' ? <DateInput {...input} onTouch={readAhead} onOpen={() => setChoosing(true)} /> : <MomentInput mode={mode} {...input} />}
        </Stack>
        {optional && Boolean(field.value) && <IconButton icon="close" name={t`Clear`} tone="muted" onPress={() => field.onChange('')} />}
      </Line>
      {choosing && <CalendarPopup title={label} value={field.value} onChoose={field.onChange} onClose={() => setChoosing(false)} {...calendar} />}
    </Field>
  );
};

const Line = styled.View`
  flex-direction: row;
  align-items: center;
`;

export default MomentField;
