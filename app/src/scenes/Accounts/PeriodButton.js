import { t } from '@lingui/core/macro';
import PeriodChooser from '../../components/calendar/PeriodChooser';
import Choices from '../../components/controls/Choices';
import { describePeriod, yearPeriod } from '../../rules/calendar/periods';
import { useFormats } from '../../state/core/locale';
import { useLedgerYears } from '../../state/ledger';

const WholePeriods = ({ period, onChoose }) => {
  const formats = useFormats();
  const periods = [null, ...(useLedgerYears() ?? []).map(yearPeriod)];
  return (
    <Choices
      name={t({ message: 'Whole periods', comment: 'All time, or a whole year' })}
      options={periods.map((value) => ({ value, label: describePeriod(value, formats) }))}
      value={periods.find((each) => each?.from === period?.from && each?.to === period?.to)}
      onChange={onChoose}
    />
  );
};

/** Shows a period, and changes it: all time (null), a year, or two dates. */
const PeriodButton = (props) => <PeriodChooser {...props} Shortcuts={WholePeriods} />;

export default PeriodButton;
