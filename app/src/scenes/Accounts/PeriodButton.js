import { t } from '@lingui/core/macro';
import { useState } from 'react';
import PeriodPopup from '../../components/calendar/PeriodPopup';
import Button from '../../components/controls/Button';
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
const PeriodButton = ({ period, onChange, kind }) => {
  const [choosing, setChoosing] = useState(false);
  const label = describePeriod(period, useFormats());
  const choose = (chosen) => {
    setChoosing(false);
    onChange(chosen);
  };
  return (
    <>
      <Button
        compact
        kind={kind}
        icon="calendar-range"
        label={label}
        name={t({ message: `Period: ${{ days: label }}`, context: 'range of dates' })}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <PeriodPopup title={t({ message: 'Period', context: 'range of dates' })} period={period} onChoose={choose} onClose={() => setChoosing(false)}>
          <WholePeriods period={period} onChoose={choose} />
        </PeriodPopup>
      )}
    </>
  );
};

export default PeriodButton;
