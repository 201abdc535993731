import { useEffect, useRef } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { amountFault } from '../../rules/counting/checkCount.js';
import { needsAnswer, tryCount } from '../../rules/deadlines/courts';
import { countFrom, isCountOf } from '../../rules/deadlines/form';
import { startOf } from '../../rules/deadlines/ties';
import { date as dateRule } from '../../rules/entities/fields';
import { useCourt } from '../../state/closedDays';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import PeriodFields from './PeriodFields';
import StartFields, { AnswerField } from './StartFields';
import Working from './Working';

const FIELDS = ['isCounted', 'from', 'start', 'hearingId', 'deadlineId', 'amount', 'unit', 'direction', 'service', 'answer'];

const useCountValues = () => {
  const values = useWatch({ name: FIELDS });
  return Object.fromEntries(FIELDS.map((name, index) => [name, values[index]]));
};

/** Gives the due date the count's, but only once the user has changed the count: opening and saving the form moves nothing. */
const useFollowCount = (count, countedDate) => {
  const { setValue } = useFormContext();
  const said = JSON.stringify(count);
  const opened = useRef({ said, isChanged: false });
  useEffect(() => {
    if (said !== opened.current.said) opened.current.isChanged = true;
    if (opened.current.isChanged && countedDate) setValue('date', countedDate, { shouldDirty: true, shouldValidate: true });
  }, [said, countedDate, setValue]);
};

/** Says so when the due date is not the count's. */
const Overruled = ({ working }) => {
  const formats = useFormats();
  const { setValue } = useFormContext();
  const date = dateRule.safeParse(useWatch({ name: 'date' })).data;
  if (date === working.date) return null;
  return (
    <>
      {date && (
        <Text variant="detail" tone="warning">
          The due date is {formats.shortDate(date)} instead.
        </Text>
      )}
      <Stack row>
        <Button
          compact
          label={`Use ${formats.shortDate(working.date)}`}
          onPress={() => setValue('date', working.date, { shouldDirty: true, shouldValidate: true })}
        />
      </Stack>
    </>
  );
};

/** The count of a deadline's form, with its working. `starts` is what `useStarts` gives. */
const CountFields = ({ caseId, starts: { shown, anchor, hearings, deadlines } }) => {
  const go = useGo();
  const court = useCourt(caseId);
  const { errors } = useFormState({ name: 'amount' });
  const values = useCountValues();
  const count = countFrom(values);
  const method = isCountOf(count, shown, anchor) ? shown.count.method : undefined;
  const start =
    count &&
    startOf(
      count,
      [...hearings, ...deadlines].find(({ id }) => id === count.fromId)
    );
  const { working, error } = start && court ? tryCount({ ...count, method }, start, court) : {};
  useFollowCount(count, working?.date);
  if (!values.isCounted || !court) return null;

  const fault = error?.message ?? (values.amount && amountFault(values.amount, values.unit));
  const hasNoRules = court.method.id === 'plain' && !court.calendar.region;
  return (
    <>
      <StartFields caseId={caseId} hearings={hearings} deadlines={deadlines} />
      <PeriodFields method={court.method} />
      <AnswerField method={court.method} isNeeded={working && needsAnswer(working)} />
      {Boolean(fault) && !errors.amount && <Notice tone="danger" message={fault} />}
      {count && !start && <Notice tone="warning" message={`That ${count.from} has no date to count from, so the due date stays as it is.`} />}
      {working && (
        <Working working={working}>
          <Overruled working={working} />
          {hasNoRules && !method && (
            <Stack row>
              <Button compact label="Choose your court’s rules" onPress={() => go.open('CountingRules')} />
            </Stack>
          )}
        </Working>
      )}
    </>
  );
};

export default CountFields;
