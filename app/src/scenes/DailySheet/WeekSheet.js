import { t } from '@lingui/core/macro';
import { useState } from 'react';
import PeriodPopup from '../../components/calendar/PeriodPopup';
import Button from '../../components/controls/Button';
import { weekBounds } from '../../rules/calendar/dates';
import { describePeriod } from '../../rules/calendar/periods';
import { MOST_SHEET_DAYS } from '../../rules/sheet/week';
import { useFormats, useLocale } from '../../state/core/locale';
import PaperScreen from '../Papers/PaperScreen';
import RecipientsRow from './RecipientsRow';

/** The week of `date`, or other days that are chosen while it is that week. */
const WeekSheet = ({ route }) => {
  const [from, to] = weekBounds(route.params.date, useLocale().firstWeekday);
  const [chosen, setChosen] = useState();
  const [choosing, setChoosing] = useState(false);
  const period = chosen?.inWeekOf === from ? chosen.period : { from, to };
  const label = describePeriod(period, useFormats());

  const choose = (days) => {
    setChoosing(false);
    setChosen({ inWeekOf: from, period: days });
  };

  const band = (
    <>
      <Button compact kind="onBand" icon="calendar-range" label={label} name={t`Days: ${{ days: label }}`} onPress={() => setChoosing(true)} />
      {choosing && (
        <PeriodPopup title={t`Days on the sheet`} period={period} mostDays={MOST_SHEET_DAYS} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </>
  );
  return (
    <PaperScreen title={t`Week sheet`} asked={{ kind: 'week', ...period }} band={band} renderOptions={(props) => <RecipientsRow {...props} />} />
  );
};

export default WeekSheet;
