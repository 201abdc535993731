// The days of the month's grid, with the props that MonthGrid gives them.
import { StyleSheet, View } from 'react-native';
import DayButton from '../../components/calendar/DayButton';
import GridText from '../../components/calendar/GridText';
import LoadBar from '../../components/calendar/LoadBar';
import { useLooks } from '../../components/calendar/looks';
import Icon from '../../components/Icon';
import { KINDS } from '../../components/records/kinds';
import { Strip } from './Glance';

/** How many lines a TitlesCell of this height has room for. */
export const stripsIn = (height) => Math.floor((height - 33) / 18);

const Ground = ({ date, marking: day, onPress, style, children }) => (
  <DayButton
    day={day}
    ring={day.isChosen}
    name={day.name}
    style={[styles.cell, { minHeight: day.height }]}
    inside={style}
    onPress={() => onPress(date)}>
    {children}
  </DayButton>
);

const DayNumber = ({ date, marking: { isToday, isWeekend } }) => {
  const { fill } = useLooks();
  return (
    <GridText size={15} tone={isToday ? 'onAccent' : isWeekend ? 'muted' : 'text'} centered style={[styles.number, isToday && fill.accent]}>
      {date.day}
    </GridText>
  );
};

export const CountsCell = (props) => {
  const { counts, fullness, remarks } = props.marking;
  return (
    <Ground {...props} style={styles.narrow}>
      <DayNumber {...props} />
      {remarks.map(({ icon, tone }, index) => (
        <Icon key={index} name={icon} size={14} tone={tone} />
      ))}
      {counts.map(({ entity, count }) => (
        <GridText key={entity} tone={entity}>
          <Icon name={KINDS[entity].icon} size={13} tone={entity} />
          {` ${count}`}
        </GridText>
      ))}
      <LoadBar plain counts={counts} fullness={fullness} style={styles.foot} />
    </Ground>
  );
};

export const TitlesCell = (props) => {
  const { counts, fullness, remarks, strips, hidden } = props.marking;
  return (
    <Ground {...props} style={styles.wide}>
      <View style={styles.head}>
        <DayNumber {...props} />
        <LoadBar counts={counts} fullness={fullness} style={styles.beside} />
        {hidden > 0 && <GridText tone="accent">+{hidden}</GridText>}
      </View>
      {remarks.map(({ label, ...remark }, index) => (
        <Strip key={index} title={label} {...remark} />
      ))}
      {strips.map((strip, index) => (
        <Strip key={index} {...strip} />
      ))}
    </Ground>
  );
};

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  narrow: { alignItems: 'center', paddingTop: 2, paddingBottom: 12 },
  wide: { gap: 1, padding: 3 },
  number: { flexShrink: 0, minWidth: 25, overflow: 'hidden', paddingVertical: 2, borderRadius: 12 },
  foot: { position: 'absolute', left: 6, right: 6, bottom: 5 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingRight: 3 },
  beside: { flex: 1 },
});
