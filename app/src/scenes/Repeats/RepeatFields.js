import { useController, useFormContext, useWatch } from 'react-hook-form';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import Field from '../../components/form/Field';
import MomentField from '../../components/form/MomentField';
import Notice from '../../components/Notice';
import { addMonths } from '../../rules/calendar/dates';
import { faultOfRepeat, planRepeat, REPEATS, repeatSchema } from '../../rules/calendar/repeats';
import { date as dateRule } from '../../rules/entities/fields';
import { plural } from '../../rules/words/text';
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
    <Notice tone="warning" message={`You are away on ${away.slice(0, limit).map(formats.date).join(', ')}. You can still save.`}>
      {away.length > limit && <Button compact label={`and ${away.length - limit} more`} onPress={showMore} />}
    </Notice>
  );
};

const describePlan = ({ add, change, remove, leftOut }, formats) => {
  const moved = change.filter(({ item, values }) => values.date && values.date !== item.date);
  const name = (items) => {
    const dates = items.map(({ date }) => formats.date(date));
    return dates.length > MOST_NAMED ? `${dates[0]} – ${dates[dates.length - 1]}` : dates.join(', ');
  };
  return [
    add.length > 0 && `Adds ${plural(add.length, 'later date')}, up to ${formats.date(add[add.length - 1].values.date)}.`,
    leftOut.length > 0 && `Leaves out what you deleted: ${name(leftOut)}.`,
    moved.length > 0 && `Moves ${plural(moved.length, 'later date')}.`,
    remove.length > 0 && `Deletes ${plural(remove.length, 'later date')}: ${name(remove)}.`,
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
    { value: null, label: item.seriesId ? 'No more' : 'Never' },
    ...Object.entries(REPEATS).map(([value, { label }]) => ({ value, label })),
  ];
  const choose = (repeat) => {
    field.onChange(repeat);
    if (!repeat && !item.seriesId) setValue('repeatUntil', null);
    if (repeat && !repeatUntil && item.date) setValue('repeatUntil', addMonths(item.date, USUAL_MONTHS));
  };
  return (
    <>
      <Field label="Repeat" hint={!field.value && outcome} error={fieldState.error}>
        <Choices name="Repeat" options={options} value={field.value ?? null} onChange={choose} />
      </Field>
      {Boolean(field.value) && <MomentField name="repeatUntil" label="Until" hint={outcome} />}
      {plan?.add?.length > 0 && <DatesAway dates={plan.add.map(({ values }) => values.date)} />}
    </>
  );
};

export default RepeatFields;
