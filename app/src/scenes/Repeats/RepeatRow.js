import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import Row from '../../components/layout/Row';
import { momentKey } from '../../rules/calendar/dates';
import { REPEATS } from '../../rules/calendar/repeats';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useMembers } from '../../state/series';

/** Where an item stands in its series. It leads to changing how that goes on. */
const RepeatRow = ({ item, canChange = true }) => {
  const go = useGo();
  const formats = useFormats();
  const series = sortBy(useMembers(item.seriesId), momentKey);
  const place = series.findIndex(({ id }) => id === item.id) + 1;
  if (!place) return null;
  return (
    <Row
      icon="repeat"
      title={REPEATS[item.repeat]?.name() ?? t`Repeats`}
      detail={t`${place} of ${{ count: series.length }}, until ${{ date: formats.date(series[series.length - 1].date) }}`}
      onPress={canChange ? () => go.open('ChangeRepeat', { id: item.id }) : undefined}
    />
  );
};

export default RepeatRow;
