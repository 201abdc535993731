import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { isTooLateToRemind, UNTIMED_DEADLINE_AT } from '../../rules/calendar/reminders';
import { date as dateRule, reminderOffset, time as timeRule } from '../../rules/entities/fields';
import { describeReminder } from '../../rules/words/spans';
import { useFormats } from '../../state/core/locale';
import { ON_PHONE } from '../../state/device';
import Choices from '../controls/Choices';
import Notice from '../Notice';
import Field from './Field';
import NotificationsNotice from './NotificationsNotice';
import TextField from './TextField';

const NAME = 'reminderOffsetMin';
const OTHER = 'other';

/** Says when none will come, and why. */
const ReminderNotice = ({ date, time, offsetMin }) => {
  if (!ON_PHONE) return <Notice message={t`No reminder will come in the browser. It comes in the phone app, once that has synced.`} />;
  if (isTooLateToRemind({ date, time }, offsetMin)) return <Notice tone="warning" message={t`That time has passed, so no reminder will come.`} />;
  return <NotificationsNotice askFirstTime />;
};

/** One of a few `choices` of minutes, none, or any number typed. With `mayBeUntimed`, it says what an item with no time counts from. */
const ReminderField = ({ choices, mayBeUntimed }) => {
  const formats = useFormats();
  const { field } = useController({ name: NAME });
  const offered = [null, ...choices];
  const [typing, setTyping] = useState(!offered.includes(field.value ?? null));
  const offsetMin = reminderOffset.safeParse(field.value).data ?? null;
  const date = dateRule.safeParse(useWatch({ name: 'date' })).data;
  const time = timeRule.safeParse(useWatch({ name: 'time' })).data;
  const isChosen = offsetMin !== null;

  const options = [...offered.map((value) => ({ value, label: describeReminder(value) })), { value: OTHER, label: t`Other` }];
  const choose = (value) => {
    setTyping(value === OTHER);
    if (value !== OTHER) field.onChange(value);
  };
  return (
    <>
      <Field
        label={t`Reminder`}
        hint={mayBeUntimed && isChosen && !time && t`With no time, it counts from ${{ time: formats.time(UNTIMED_DEADLINE_AT) }}.`}>
        <Choices name={t`Reminder`} options={options} value={typing ? OTHER : offsetMin} onChange={choose} />
      </Field>
      {typing && <TextField name={NAME} label={t`Minutes before`} inputMode="numeric" hint={describeReminder(offsetMin)} selectTextOnFocus />}
      {isChosen && date && <ReminderNotice date={date} time={time} offsetMin={offsetMin} />}
    </>
  );
};

export default ReminderField;
