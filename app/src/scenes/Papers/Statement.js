import { useState } from 'react';
import PeriodButton from '../Accounts/PeriodButton';
import PaperScreen from './PaperScreen';

const Statement = ({ route }) => {
  const { caseId } = route.params;
  const [period, setPeriod] = useState(route.params.period);
  return (
    <PaperScreen
      title="Statement"
      asked={{ kind: 'statement', caseId, period }}
      band={<PeriodButton kind="onBand" period={period} onChange={setPeriod} />}
    />
  );
};

export default Statement;
