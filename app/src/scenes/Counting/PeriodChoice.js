import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import Button from '../../components/controls/Button';
import SearchPopup from '../../components/controls/SearchPopup';
import Row from '../../components/layout/Row';
import Stack from '../../components/layout/Stack';
import { describeNamed, descriptionFor, FIELDS_OF_OWN, fieldsOfChoice, findPeriods } from '../../rules/deadlines/namedPeriods';
import { useToday } from '../../state/core/today';

const MOST_SUGGESTED = 5;

/** `choose(period)` fills a deadline's form for a named period, or with none for one of the user's own. */
const useChoosePeriod = (hearings) => {
  const today = useToday();
  const { getValues, setValue, clearErrors } = useFormContext();
  return (period) => {
    Keyboard.dismiss();
    const values = getValues();
    const fields = period ? { ...fieldsOfChoice(period, values, { hearings, today }), description: descriptionFor(period, values) } : FIELDS_OF_OWN;
    for (const [name, value] of Object.entries(fields)) setValue(name, value, { shouldDirty: true });
    clearErrors();
  };
};

const PeriodPopup = ({ method, ...props }) => {
  const useOptions = (search) => [
    ...(search ? [] : [{ key: 'other', title: t`Other period`, detail: t`A length of your own` }]),
    ...findPeriods(method, search).map((period) => ({ key: period.id, value: period, title: period.name, detail: describeNamed(period) })),
  ];
  return (
    <SearchPopup
      title={t({ message: 'Period', context: 'a legal time limit' })}
      searchName={t`Search periods`}
      useOptions={useOptions}
      none={t`No period of these rules has that name.`}
      {...props}
    />
  );
};

/** Opens all the periods of the rules. It is labelled with the one `chosen`, if any. */
export const PeriodButton = ({ method, hearings, chosen }) => {
  const choose = useChoosePeriod(hearings);
  const [choosing, setChoosing] = useState(false);
  const label = chosen ? describeNamed(chosen) : t`Choose a named period`;
  return (
    <Stack row>
      <Button
        compact
        icon="scale-balance"
        label={label}
        name={chosen ? t`Change period: ${{ period: label }}` : label}
        onPress={() => setChoosing(true)}
      />
      {choosing && <PeriodPopup method={method} onChoose={choose} onClose={() => setChoosing(false)} />}
    </Stack>
  );
};

/** Under a deadline's description: the named periods that suit what was typed. */
export const PeriodSuggestions = ({ method, hearings }) => {
  const choose = useChoosePeriod(hearings);
  const [description, period, isCounted] = useWatch({ name: ['description', 'period', 'isCounted'] });
  const { defaultValues } = useFormState({ name: 'description' });
  const [declined, setDeclined] = useState(defaultValues.description);
  if (!method.periods.length || (isCounted && period) || description === declined || description.trim().length < 2) return null;
  const found = findPeriods(method, description).slice(0, MOST_SUGGESTED);
  if (isCounted && !found.length) return null;
  const chooseOwn = () => {
    setDeclined(description);
    choose();
  };
  return (
    <Stack role="group" aria-label={t`Named periods`} gap={6}>
      {found.map((each) => (
        <Row key={each.id} title={each.name} detail={describeNamed(each)} onPress={() => choose(each)} />
      ))}
      <Stack row>
        <Button compact label={t`Other period`} onPress={chooseOwn} />
      </Stack>
    </Stack>
  );
};
