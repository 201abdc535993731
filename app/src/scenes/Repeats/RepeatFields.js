import { plural, t } from '@lingui/core/macro';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import Field from '../../components/form/Field';
import MomentField from '../../components/form/MomentField';
import Notice from '../../components/Notice';
import { addMonths } from '../../rules/calendar/dates';
import { faultOfRepeat, planRepeat, REPEATS, repeatSchema } from '../../rules/calendar/repeats';
import { date as dateRule } from '../../rules/entities/fields';
import { useFormats } from '../../state/core/locale';
import { useLimit } from '../../state/core/records';
import { useAbsences } from '../../state/personalEntries';

export const REPEAT_FIELDS = ['repeat', 'repeatUntil'];

const USUAL_MONTHS = 3;
const MOST_NAMED = 3;

const DatesAway = ({ dates }) => {
  const formats = useFormats();
  const absences = useAbsences({ from: dates[0], to: dates[dates.length - 1] }) ?? [];
  const away = dates.filter((day) => absences.some(({ date, lastDate }) => date <= day && day <= lastDate));
  const [limit, showMore] = useLimit(MOST_NAMED, Infinity);
  if (!away.length) return null;
  return (
    <Notice tone="warning" message={t`You are away on ${{ dates: away.slice(0, limit).map(formats.date).join(', ') }}. You can still save.`}>
      {away.length > limit && <Button compact label={t`and ${{ count: away.length - limit }} more`} onPress={showMore} />}
    </Notice>
  );
};

const describePlan = ({ add, change, remove, leftOut }, formats) => {
  const moved = change.filter(({ item, values }) => values.date && values.date !== item.date);
  const name = (items) => {
    const dates = items.map(({ date }) => formats.date(date));
    return dates.length > MOST_NAMED ? `${dates[0]} – ${dates[dates.length - 1]}` : dates.join(', ');
  };
  const [added, shifted, deleted] = [add.length, moved.length, remove.length];
  const lastDate = added > 0 && formats.date(add[added - 1].values.date);
  const deletedDates = name(remove);
  return [
    added > 0 && plural(added, { one: `Adds # later date, up to ${lastDate}.`, other: `Adds # later dates, up to ${lastDate}.` }),
    leftOut.length > 0 && t`Leaves out what you deleted: ${{ dates: name(leftOut) }}.`,
    shifted > 0 && plural(shifted, { one: 'Moves # later date.', other: 'Moves # later dates.' }),
    deleted > 0 && plural(deleted, { one: `Deletes # later date: ${deletedDates}.`, other: `Deletes # later dates: ${deletedDates}.` }),
  ]
    .filter(Boolean)
    .join(' ');
};

/** How often `item` repeats and until when, with what that would do to its `series`. A form's own date comes before the item's. */
const RepeatFields = ({ item: stored, series = {} }) => {
  const formats = useFormats();
  const { setValue } = useFormContext();
  const { field, fieldState } = useController({ name: 'repeat' });
  const [typedDate = stored.date, repeatUntil] = useWatch({ name: ['date', 'repeatUntil'] });
  const item = { ...stored, date: dateRule.safeParse(typedDate).data, lastDate: undefined };
  const rule = repeatSchema.safeParse({ repeat: field.value, repeatUntil }).data;
  const plan = item.date && rule && !faultOfRepeat(item, rule) && planRepeat(item, series, rule);
  const outcome = plan && describePlan(plan, formats);

  const options = [
    { value: null, label: item.seriesId ? t({ message: 'No more', comment: 'It stops repeating' }) : t`Never` },
    ...Object.entries(REPEATS).map(([value, { name }]) => ({ value, label: name() })),
  ];
  const choose = (repeat) => {
    field.onChange(repeat);
    if (!repeat && !item.seriesId) setValue('repeatUntil', null);
    if (repeat && !repeatUntil && item.date) setValue('repeatUntil', addMonths(item.date, USUAL_MONTHS));
  };
  return (
    <>
      <Field label={t`Repeat`} hint={!field.value && outcome} error={fieldState.error}>
        <Choices name={t`Repeat`} options={options} value={field.value ?? null} onChange={choose} />
      </Field>
      {Boolean(field.value) && <MomentField name="repeatUntil" label={t`Until`} hint={outcome} />}
      {plan?.add?.length > 0 && <DatesAway dates={plan.add.map(({ values }) => values.date)} />}
    </>
  );
};

export default RepeatFields;
