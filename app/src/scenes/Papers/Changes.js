import { t } from '@lingui/core/macro';
import { useState } from 'react';
import PeriodChooser from '../../components/calendar/PeriodChooser';
import Choices from '../../components/controls/Choices';
import { addDays } from '../../rules/calendar/dates';
import { useToday } from '../../state/core/today';
import PaperScreen from './PaperScreen';

const spans = () => [
  { value: 1, label: t`Today` },
  { value: 7, label: t`Last 7 days` },
  { value: 30, label: t`Last 30 days` },
  { value: 365, label: t`Last 365 days` },
];

const lastDays = (days, today) => ({ from: addDays(today, 1 - days), to: today });

const UpToToday = ({ period, onChoose }) => {
  const today = useToday();
  const span = spans().find(({ value }) => period.to === today && period.from === lastDays(value, today).from);
  return <Choices name={t`Up to today`} options={spans()} value={span?.value} onChange={(days) => onChoose(lastDays(days, today))} />;
};

/** Of the planner, or with `{ caseId }` of one case. */
const Changes = ({ route }) => {
  const caseId = route.params?.caseId;
  const today = useToday();
  const [period, setPeriod] = useState(lastDays(caseId ? 365 : 7, today));
  const band = <PeriodChooser kind="onBand" period={period} onChange={setPeriod} Shortcuts={UpToToday} />;
  return <PaperScreen title={t`Changes`} asked={{ kind: 'changes', caseId, period }} band={band} />;
};

export default Changes;
