import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { useContext } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import DayButton from '../../components/calendar/DayButton';
import GridText from '../../components/calendar/GridText';
import LoadBar from '../../components/calendar/LoadBar';
import { useLooks } from '../../components/calendar/looks';
import Picture from '../../components/calendar/Picture';
import Touchable from '../../components/controls/Touchable';
import { OpenBeside } from '../../components/layout/Card';
import { KINDS } from '../../components/records/kinds';
import { nameOfDay } from '../../rules/calendar/load';
import { firstFew, glanceAt, hoursAround, intoLanes, splitByHours, withCover } from '../../rules/calendar/spread';
import { andMore } from '../../rules/words/phrases';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { Mark, Strip } from './Glance';
import { SCROLLS_ONLY_DOWN } from './Swipe';

// An hour's height is the window's, less what lies around the hours, shared among an office day's.
const HOUR = { around: 310, hours: 10, least: 48, most: 90 };
const GUTTER = 68;
const LINE_HEIGHT = 16;
const STRIP_HEIGHT = 18;
const LEAST_HEIGHT = 45;
const LEAST_LANE_WIDTH = 64;
const MOST_UNTIMED = 2;
const MOST_STRIPS = 12;

const ItemBlock = ({ listing, height, view, style }) => {
  const go = useGo();
  const { fill, border } = useLooks();
  const { item } = listing;
  const isOpenBeside = useContext(OpenBeside) === item.id;
  const { title, subtitle, part, time, ...mark } = glanceAt(listing, view);
  const more = joinParts(mark.covered, part, subtitle);
  const lines = Math.floor((height - 6) / LINE_HEIGHT) - 1;
  return (
    <Touchable
      aria-current={isOpenBeside || undefined}
      style={[styles.block, fill[`${mark.tone}Tint`] ?? fill.card, border[mark.tone], isOpenBeside && styles.open, { height }, style]}
      onPress={() => go.open(KINDS[item.entity].screen, { id: item.id })}>
      <Picture name={joinParts(view.formats.weekdayAndDate(listing.date), time, title, more, mark.warning)}>
        <View style={styles.line}>
          <Mark entity={item.entity} {...mark} />
          <GridText tone={mark.tone}>{time ?? title}</GridText>
        </View>
        <GridText numberOfLines={Math.min(lines, 3)} tone={mark.tone === 'muted' ? 'muted' : 'text'}>
          {time ? title : more}
        </GridText>
        {Boolean(time && more) && lines > 4 && (
          <GridText tone="muted" numberOfLines={2}>
            {more}
          </GridText>
        )}
      </Picture>
    </Touchable>
  );
};

/** More items than can lie side by side. It names the first, and opens their day. */
const CrowdBlock = ({ listings, height, view, roomy, style, onOpenDay }) => {
  const { fill, border } = useLooks();
  const [{ date }] = listings;
  const room = Math.min(MOST_STRIPS, Math.floor((height - 6) / STRIP_HEIGHT));
  const shown = firstFew(listings, listings.length > room ? room - 1 : room);
  return (
    <Touchable style={[styles.crowd, fill.card, border.line, { height }, style]} onPress={() => onOpenDay(date)}>
      {shown.map((listing) => {
        const { time, title, tone, warning, covered } = glanceAt(listing, view);
        return (
          <Strip
            key={listing.item.id}
            entity={listing.item.entity}
            title={roomy && time ? `${time} ${title}` : title}
            tone={tone}
            warning={warning}
            covered={covered}
          />
        );
      })}
      {listings.length > shown.length && <GridText tone="accent"> {andMore(listings.length - shown.length)}</GridText>}
    </Touchable>
  );
};

const Block = ({ listings, ...props }) =>
  listings.length > 1 ? <CrowdBlock listings={listings} {...props} /> : <ItemBlock listing={listings[0]} {...props} />;

const DayHead = ({ day, isChosen, view, onOpenDay }) => {
  const { date, counts, fullness, remarks } = withCover(day);
  const isToday = date === view.today;
  return (
    <DayButton
      day={day}
      ring={isChosen}
      inked={isToday}
      name={nameOfDay({ ...day, remarks }, view)}
      style={styles.column}
      inside={styles.dayHead}
      onPress={() => onOpenDay(date)}>
      <GridText size={15} tone={isToday ? 'onAccent' : day.isWeekend ? 'muted' : 'text'} centered>
        {view.formats.weekday(date)} {Number(date.slice(8))}
      </GridText>
      {remarks.map(({ label, tone }, index) => (
        <GridText key={index} tone={isToday ? 'onAccent' : tone} numberOfLines={2} centered>
          {label}
        </GridText>
      ))}
      <LoadBar counts={counts} fullness={fullness} inked={isToday} style={styles.load} />
    </DayButton>
  );
};

/** The week on a tablet: seven columns with hours, under what has no hour. */
const WeekColumns = ({ page: { days }, width, chosen, top, onOpenDay }) => {
  const { fill, border } = useLooks();
  const mostLanes = Math.max(1, Math.floor((width - GUTTER) / 7 / LEAST_LANE_WIDTH));
  const shared = { view: { formats: useFormats(), today: useToday() }, roomy: mostLanes > 1, onOpenDay };
  const hourHeight = clamp(Math.floor((useWindowDimensions().height - HOUR.around) / HOUR.hours), HOUR.least, HOUR.most);
  const heightOf = (minutes) => (minutes * hourHeight) / 60;
  const parts = days.map(({ listings }) => splitByHours(listings, (LEAST_HEIGHT * 60) / hourHeight));
  const { from, to } = hoursAround(parts.flatMap(([spans]) => spans));
  return (
    <ScrollView tabIndex={0} style={SCROLLS_ONLY_DOWN} stickyHeaderIndices={[1]}>
      <View style={styles.top}>{top}</View>
      <View style={fill.sheet}>
        <View style={[styles.week, styles.heads]}>
          {days.map((day, index) => (
            <DayHead key={index} day={day} isChosen={day.date === chosen} {...shared} />
          ))}
        </View>
      </View>
      <View style={styles.week}>
        {parts.map(([, untimed], index) => (
          <View key={index} style={[styles.column, styles.untimed]}>
            {(untimed.length > MOST_UNTIMED ? [untimed] : untimed.map((listing) => [listing])).map((listings) => (
              <Block key={listings[0].item.id} listings={listings} height={LEAST_HEIGHT * Math.min(listings.length, MOST_UNTIMED)} {...shared} />
            ))}
          </View>
        ))}
      </View>
      <View style={[styles.week, styles.hours, { height: (to - from) * hourHeight }]}>
        {range(from, to).map((hour) => (
          <View key={hour} aria-hidden style={[styles.hour, border.line, { top: (hour - from) * hourHeight }]}>
            <GridText tone="muted">{shared.view.formats.time(`${String(hour % 24).padStart(2, '0')}:00`)}</GridText>
          </View>
        ))}
        {parts.map(([spans], index) => (
          <View key={index} style={[styles.column, styles.ruled, border.line]}>
            {intoLanes(spans, mostLanes).map(({ listings, start, end, lane, lanes }) => (
              <Block
                key={listings[0].item.id}
                listings={listings}
                height={heightOf(end - start) - 1}
                style={[styles.placed, { top: heightOf(start - from * 60) + 1, left: `${(100 * lane) / lanes + 1}%`, width: `${100 / lanes - 2}%` }]}
                {...shared}
              />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  top: { gap: 8, paddingHorizontal: 16, paddingTop: 12 },
  week: { flexDirection: 'row', paddingLeft: GUTTER, paddingRight: 8 },
  column: { flex: 1 },
  heads: { paddingVertical: 2 },
  dayHead: { justifyContent: 'center', padding: 3 },
  load: { marginTop: 3, marginHorizontal: '20%' },
  untimed: { gap: 2, paddingHorizontal: 2 },
  hours: { marginTop: 4, marginBottom: 12 },
  hour: { position: 'absolute', left: 8, right: 8, paddingTop: 2, borderTopWidth: 1 },
  ruled: { borderLeftWidth: 1 },
  placed: { position: 'absolute' },
  block: { overflow: 'hidden', paddingTop: 3, paddingHorizontal: 4, borderRadius: 8, borderLeftWidth: 3 },
  open: { borderWidth: 2 },
  crowd: { overflow: 'hidden', gap: 1, padding: 2, borderRadius: 8, borderWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});

export default WeekColumns;
