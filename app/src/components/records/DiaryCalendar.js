import { t } from '@lingui/core/macro';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { addMonths, FIRST_DATE, LAST_DATE, monthBounds } from '../../rules/calendar/dates';
import { isDate, useLoads } from '../../state/agenda';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import DayButton from '../calendar/DayButton';
import Doubts from '../calendar/Doubts';
import GridText from '../calendar/GridText';
import LoadBar from '../calendar/LoadBar';
import MonthGrid from '../calendar/MonthGrid';
import Remarks from '../calendar/Remarks';
import IconButton from '../controls/IconButton';
import Icon from '../Icon';
import Stack from '../layout/Stack';
import Text from '../Text';
import DayHolds from './DayHolds';

const CELL_HEIGHT = 44;
const MONTH_HEIGHT = 64 + 6 * CELL_HEIGHT;
const HOLDINGS_HEIGHT = 132;
const REMARKS_HEIGHT = 58;
// A lower screen has no room to keep for the remarks as well.
const TALL_SCREEN = 720;

const Cell = ({ date, marking: day, onPress }) => {
  const { name, isChosen, isToday, isWeekend, remarks, repeats } = day;
  return (
    <DayButton
      day={day}
      ring={isToday}
      inked={isChosen}
      repeats={repeats}
      name={name}
      aria-current={isChosen ? 'date' : undefined}
      style={styles.cell}
      inside={styles.inside}
      onPress={() => onPress(date)}>
      <GridText size={15} tone={isChosen ? 'onAccent' : isWeekend ? 'muted' : 'text'} centered>
        {date.day}
      </GridText>
      {day.counts.length > 0 && (
        <View style={styles.load}>
          <LoadBar counts={day.counts} fullness={day.fullness} inked={isChosen} style={styles.bar} />
          <GridText size={11} tone={isChosen ? 'onAccent' : day.counts[0].entity} style={styles.count}>
            {sumBy(day.counts, 'count')}
          </GridText>
        </View>
      )}
      {remarks.length > 0 && (
        <View style={styles.mark}>
          <Icon name={remarks[remarks.length - 1].icon} size={10} tone={isChosen ? 'onAccent' : remarks[remarks.length - 1].tone} />
        </View>
      )}
    </DayButton>
  );
};

/**
 * The calendar that dates are chosen in. It shows each day's load, holidays and absences, and what the chosen day holds, for which
 * it takes the props of DayHolds. While it has no `value` it opens on `startAt`, or today. `closesOnChoice` says that a tap ends it.
 * `steady` keeps its height, for a popup, which grows upwards and would move the days from under the finger.
 */
const DiaryCalendar = ({ value, onChange, startAt, steady, closesOnChoice, ...item }) => {
  const formats = useFormats();
  const today = useToday();
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  const chosen = isDate(value) ? value : undefined;
  const [page, setPage] = useState({ chosen, month: chosen ?? (isDate(startAt) ? startAt : today) });
  // A date that is set from outside turns the page to it.
  if (chosen !== page.chosen) setPage({ chosen, month: chosen ?? page.month });
  const [from, to] = monthBounds(page.month);
  const { days, gap } = useLoads({ from, to, caseId: item.caseId, exceptId: item.exceptId }) ?? {};

  const turn = (months) => setPage({ chosen, month: addMonths(from, months) });
  const under = closesOnChoice ? REMARKS_HEIGHT : HOLDINGS_HEIGHT + (isTall ? REMARKS_HEIGHT : 0);
  const height = { minHeight: MONTH_HEIGHT + (steady ? under : 0) };
  if (!days) return <View style={height} />;
  return (
    <Stack role="group" aria-label={t`Calendar`} style={steady && height}>
      <View style={styles.month}>
        <View style={styles.head}>
          <Text variant="strong" aria-live="polite" style={styles.title}>
            {formats.monthAndYear(days[0].date)}
          </Text>
          <IconButton repeats icon="chevron-left" name={t`Earlier month`} disabled={from <= FIRST_DATE} onPress={() => turn(-1)} />
          <IconButton repeats icon="chevron-right" name={t`Later month`} disabled={to >= LAST_DATE} onPress={() => turn(1)} />
        </View>
        <MonthGrid days={days} chosen={chosen} Cell={Cell} shared={{ repeats: !closesOnChoice }} onChoose={onChange} />
      </View>
      {!closesOnChoice && <DayHolds date={chosen} {...item} />}
      <Remarks days={days} />
      <Doubts from={from} gap={gap} />
    </Stack>
  );
};

export const readCalendarAhead = ({ startAt, caseId, exceptId }) => {
  const [from, to] = monthBounds(startAt);
  return useLoads.readAhead({ from, to, caseId, exceptId });
};

const styles = StyleSheet.create({
  // Seven targets of 44 points need nearly all of a 320-point screen.
  month: { marginHorizontal: -10 },
  head: { flexDirection: 'row', alignItems: 'center', minHeight: 44, paddingLeft: 10 },
  title: { flex: 1 },
  cell: { height: CELL_HEIGHT },
  inside: { paddingTop: 4 },
  load: { flexDirection: 'row', alignItems: 'center', gap: 2, marginHorizontal: 4 },
  bar: { flex: 1, overflow: 'hidden' },
  count: { flexShrink: 0 },
  mark: { position: 'absolute', top: 2, right: 2 },
});

export default DiaryCalendar;
