import { t } from '@lingui/core/macro';
import { useState } from 'react';
import PeriodPopup from '../../components/calendar/PeriodPopup';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import { addDays } from '../../rules/calendar/dates';
import { describePeriod } from '../../rules/calendar/periods';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import PaperScreen from './PaperScreen';

const spans = () => [
  { value: 1, label: t`Today` },
  { value: 7, label: t`Last 7 days` },
  { value: 30, label: t`Last 30 days` },
  { value: 365, label: t`Last 365 days` },
];

const lastDays = (days, today) => ({ from: addDays(today, 1 - days), to: today });

/** Of the planner, or with `{ caseId }` of one case. */
const Changes = ({ route }) => {
  const caseId = route.params?.caseId;
  const today = useToday();
  const [period, setPeriod] = useState(lastDays(caseId ? 365 : 7, today));
  const [choosing, setChoosing] = useState(false);
  const label = describePeriod(period, useFormats());
  const span = spans().find(({ value }) => period.to === today && period.from === lastDays(value, today).from);
  const choose = (chosen) => {
    setChoosing(false);
    setPeriod(chosen);
  };
  const band = (
    <>
      <Button
        compact
        kind="onBand"
        icon="calendar-range"
        label={label}
        name={t({ message: `Period: ${{ days: label }}`, context: 'range of dates' })}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <PeriodPopup title={t({ message: 'Period', context: 'range of dates' })} period={period} onChoose={choose} onClose={() => setChoosing(false)}>
          <Choices name={t`Up to today`} options={spans()} value={span?.value} onChange={(days) => choose(lastDays(days, today))} />
        </PeriodPopup>
      )}
    </>
  );
  return <PaperScreen title={t`Changes`} asked={{ kind: 'changes', caseId, period }} band={band} />;
};

export default Changes;
