import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { describePeriod } from '../../rules/calendar/periods';
import { useFormats } from '../../state/core/locale';
import Button from '../controls/Button';
import PeriodPopup from './PeriodPopup';

/** Shows a period, and changes it to two dates or to one that `Shortcuts` offers. */
const PeriodChooser = ({ period, onChange, kind, Shortcuts }) => {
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
          <Shortcuts period={period} onChoose={choose} />
        </PeriodPopup>
      )}
    </>
  );
};

export default PeriodChooser;
