import { t } from '@lingui/core/macro';
import xor from 'lodash/xor';
import { useController, useWatch } from 'react-hook-form';
import Chip from '../../components/controls/Chip';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { addDays } from '../../rules/calendar/dates';
import { weekendFault, weekendOf } from '../../rules/counting/court.js';
import { METHODS } from '../../rules/counting/methods/index.js';
import { addFault } from '../../rules/deadlines/form';
import { describeFault } from '../../rules/deadlines/words/faults';
import { describeEntity } from '../../rules/entities';
import { PREFERENCES_ID, weekdayNames } from '../../rules/entities/preferences';
import { saveCourtPreferences } from '../../state/closedDays';
import { useFormats } from '../../state/core/locale';
import { useShownRecord } from '../../state/core/records';
import { useReviewAfter } from '../../state/ties';
import { useResumedForm } from '../../state/ui/unsavedForms';
import CourtRuleFields from './CourtRuleFields';

const schema = describeEntity('preferences')
  .schema.pick({ countingMethod: true, countingRegion: true, weekend: true })
  .superRefine(({ countingMethod, weekend }, context) =>
    addFault(context, { field: 'weekend', message: describeFault(weekendFault(weekend, METHODS[countingMethod])) })
  );

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const A_SUNDAY = '2023-01-01';

const WorkingWeek = () => {
  const formats = useFormats();
  const { field, fieldState } = useController({ name: 'weekend' });
  const method = METHODS[useWatch({ name: 'countingMethod' })];
  const weekend = field.value ?? weekendOf(method);
  return (
    <Field
      label={t`Working week`}
      hint={t`The days on which your court is open. Where the rules name a weekend, it still holds.`}
      error={fieldState.error}>
      <Stack row role="group" aria-label={t`Working week`}>
        {MONDAY_FIRST.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={formats.weekday(addDays(A_SUNDAY, day))}
            aria-label={weekdayNames()[day]}
            checked={!weekend.includes(day)}
            repeats
            onPress={() => field.onChange(xor(weekend, [day]).sort())}
          />
        ))}
      </Stack>
    </Field>
  );
};

/** The usual rules, region and working week. */
const CountingRules = () => {
  const stored = useShownRecord(PREFERENCES_ID);
  const shown = useResumedForm()?.shown ?? stored;
  const saving = useReviewAfter((values) => saveCourtPreferences(shown, values));
  if (shown === undefined) return <Screen title={t`Counting rules`} />;
  return (
    <FormScreen
      title={t`Counting rules`}
      schema={schema}
      shown={shown}
      initial={{ countingMethod: 'plain', countingRegion: null, weekend: null, ...shown }}
      {...saving}>
      <CourtRuleFields label={t`Rules`} mayBeUsual={false} />
      <WorkingWeek />
      <Text
        variant="detail"
        tone="muted">{t`A case can have other rules, under More in its form. No lawyer has reviewed these rules, so read the working of each count. Changing them moves no deadline: you are asked about each.`}</Text>
    </FormScreen>
  );
};

export default CountingRules;
