import { t } from '@lingui/core/macro';
import { useEffect, useRef } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { questionsOf, tryCount } from '../../rules/deadlines/courts';
import { countFrom, isCountOf, withFirstHearing } from '../../rules/deadlines/form';
import { companionsOf } from '../../rules/deadlines/namedPeriods';
import { namedIn } from '../../rules/deadlines/period';
import { startOf } from '../../rules/deadlines/ties';
import { describeAmountFault, describeFault } from '../../rules/deadlines/words/faults';
import { date as dateRule } from '../../rules/entities/fields';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { AlsoCorrectedField, CompanionsField } from './AlsoFields';
import NamedPeriodFields from './NamedPeriodFields';
import { PeriodButton } from './PeriodChoice';
import PeriodFields from './PeriodFields';
import QuestionField from './QuestionField';
import StartFields from './StartFields';
import useDueInWords from './useDueInWords';
import Working from './Working';

/**
 * Gives the due date the count's whenever the count changes, and takes it back while a named period `lacksTrigger`. Opening the form,
 * or switching Count off and on, moves nothing.
 */
const useFollowCount = (count, countedDate, lacksTrigger) => {
  const { getValues, setValue } = useFormContext();
  const said = JSON.stringify(count);
  const followed = useRef({ said });
  useEffect(() => {
    const { said: lastSaid, date = countedDate } = followed.current;
    if (lacksTrigger && date === getValues('date')) setValue('date', '', { shouldDirty: true });
    if (!countedDate || (said === lastSaid && date === countedDate && getValues('date'))) return;
    followed.current = { said, date: countedDate };
    setValue('date', countedDate, { shouldDirty: true, shouldValidate: true });
  }, [said, countedDate, lacksTrigger, getValues, setValue]);
};

const describeNoStart = ({ from }) =>
  from === 'hearing'
    ? t`That hearing has no date to count from, so the due date stays as it is.`
    : t`That deadline has no date to count from, so the due date stays as it is.`;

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
          {t`The due date is ${{ date: formats.shortDate(date) }} instead.`}
        </Text>
      )}
      <Stack row>
        <Button
          compact
          label={t`Use ${{ date: formats.shortDate(working.date) }}`}
          onPress={() => setValue('date', working.date, { shouldDirty: true, shouldValidate: true })}
        />
      </Stack>
    </>
  );
};

/**
 * The count of a deadline's form, with its working. `starts` is what `useStarts` gives. The children are the due date's fields: a named
 * period's few inputs come before them, and the many of one's own after the `switches`. Its start `isCarried` from an earlier form.
 */
const CountFields = ({ caseId, court, starts: { shown, siblings, anchor, hearings, deadlines }, isCarried, switches, children }) => {
  const go = useGo();
  const { errors } = useFormState();
  const values = useWatch();
  const { method } = court;
  const typed = countFrom(values);
  const count = withFirstHearing(isCountOf(typed, shown, anchor) ? { ...typed, method: shown.count.method } : typed, shown);
  const from = count?.from === 'date' && count.fromId ? anchor : [...hearings, ...deadlines].find(({ id }) => id === count?.fromId);
  const start = count && startOf(count, from);
  const { working, error } = start ? tryCount(count, start, court, from) : {};
  useDueInWords(values, { method, isNew: !shown, isCarried });
  const named = values.isCounted && namedIn(values);
  useFollowCount(typed, working?.date, Boolean(named) && !typed);

  const companions = working && !shown ? companionsOf(count, method).map((line) => ({ line, ...tryCount(line, start, court) })) : [];
  const saved = [working, ...companions.filter(({ line }) => values.companions.includes(line.period)).map((each) => each.working)];
  const fault = values.isCounted && (describeFault(error) ?? (values.amount && describeAmountFault(values.amount, values.unit)));
  const hasNoRules = method.id === 'plain' && !court.calendar.region && !count?.method;
  const question = <QuestionField about="answer" method={method} isNeeded={saved.flatMap(questionsOf).includes('answer')} />;
  return (
    <>
      {named && (
        <Stack gap={10}>
          <PeriodButton method={method} hearings={hearings} chosen={named} />
          <NamedPeriodFields period={named} method={method} caseId={caseId} hearings={hearings} deadlines={deadlines} />
          {question}
        </Stack>
      )}
      {children}
      {!named && switches}
      {values.isCounted && !named && (
        <>
          {method.periods.length > 0 && <PeriodButton method={method} hearings={hearings} />}
          <QuestionField about="kind" method={method} isNeeded={!count?.method} />
          <StartFields caseId={caseId} hearings={hearings} deadlines={deadlines} />
          <PeriodFields method={method} />
          {question}
        </>
      )}
      {Boolean(fault) && !errors.amount && !errors.copyReady && <Notice tone="danger" message={fault} />}
      {count && !start && <Notice tone="warning" message={describeNoStart(count)} />}
      <AlsoCorrectedField others={siblings} was={shown?.count} count={typed} />
      {working && (
        <Working working={working}>
          <Overruled working={working} />
          {hasNoRules && (
            <Stack row>
              <Button compact label={t`Choose your court’s rules`} onPress={() => go.open('CountingRules')} />
            </Stack>
          )}
        </Working>
      )}
      <CompanionsField companions={companions} />
      {named && switches}
    </>
  );
};

export default CountFields;
