import { select, t } from '@lingui/core/macro';
import { NavigationContext } from '@react-navigation/native';
import { memo, useContext, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CalendarPopup from '../../components/calendar/CalendarPopup';
import DateInput from '../../components/calendar/DateInput';
import { useLooks } from '../../components/calendar/looks';
import IconButton from '../../components/controls/IconButton';
import { useScreenFocus } from '../../components/controls/keyboard';
import Segments from '../../components/controls/Segments';
import Touchable from '../../components/controls/Touchable';
import Icon from '../../components/Icon';
import SyncDot from '../../components/SyncDot';
import Text from '../../components/Text';
import { daysBetween } from '../../rules/calendar/dates';
import { letterheadOf } from '../../rules/sheet/letterhead';
import { isDate, useAgendaMoves, useAgendaPlace } from '../../state/agenda';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useHeader } from '../../state/header';
import { useLargeText } from '../../state/ui/useLargeText';
import { useReadAhead } from './useReadAhead';

const viewNames = () => ({ day: t`Day`, week: t`Week`, month: t`Month` });
const neighbourNames = () => ({ '-1': t`Yesterday`, 1: t`Tomorrow` });

/** { words, inFull, near } for a page. */
const titleOf = ({ view, date, from, to }, today, formats) => {
  if (view === 'month') return { words: formats.monthAndYear(from) };
  if (view === 'week') {
    const until = (format) => `${formats.dayAndMonth(from)} – ${format(to)}`;
    return { words: until(to.slice(0, 4) === today.slice(0, 4) ? formats.dayAndMonth : formats.date), inFull: until(formats.date) };
  }
  const near = neighbourNames()[daysBetween(today, date)];
  return { words: (near || date === today ? formats.weekdayAndDate : formats.shortDate)(date), inFull: formats.longDate(date), near };
};

/** The page's date under the owner's name, as a paper diary prints them. It opens the calendar. */
const Title = ({ page, narrow }) => {
  const formats = useFormats();
  const today = useToday();
  const { fill } = useLooks();
  const largeText = useLargeText();
  const { heading, under, logo } = letterheadOf(useHeader());
  const { date, view } = useAgendaPlace();
  const { goTo } = useAgendaMoves();
  const [choosing, setChoosing] = useState(false);
  // A date that is being typed passes through values that are no date. They last only while the page stays where it is.
  const [unfinished, setUnfinished] = useState(null);
  if (unfinished && unfinished.on !== date) setUnfinished(null);

  const type = (typed) => {
    setUnfinished(isDate(typed) ? null : { typed, on: date });
    goTo(typed);
  };
  const { words = viewNames()[view], inFull = words, near } = page ? titleOf(page, today, formats) : {};
  return (
    <View style={styles.title}>
      {logo && !narrow && (
        <Image accessible role="img" aria-label={t`Logo`} source={{ uri: logo }} resizeMode="contain" style={[styles.logo, fill.paper]} />
      )}
      <View role="heading" aria-label={inFull} style={styles.shrinks}>
        <DateInput name={t`Go to date`} value={unfinished?.typed ?? date} onChange={type} onOpen={() => setChoosing(true)}>
          {Boolean(heading || under) && (
            <Text variant="caption" tone="onBand" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              <Text variant="caption" tone="onBand">
                {heading}
              </Text>
              {under && `${heading ? ' · ' : ''}${under}`}
            </Text>
          )}
          <View style={[styles.date, !page && styles.unseen]}>
            <Text variant={largeText ? 'label' : 'heading'} tone="onBand" style={!narrow && !largeText && styles.large}>
              {words}
            </Text>
            <Icon name="menu-down" tone="onBand" />
            {Boolean(near) && !largeText && (
              <Text variant="label" tone="onBand" numberOfLines={1} style={styles.near}>
                {near}
              </Text>
            )}
          </View>
        </DateInput>
      </View>
      {choosing && <CalendarPopup closesOnChoice title={t`Go to a date`} value={date} onChoose={goTo} onClose={() => setChoosing(false)} />}
    </View>
  );
};

// Memoised, as these stay the same from page to page.
const Views = memo(({ view, wide }) => {
  const { show, dateAfter } = useAgendaMoves();
  const readAhead = useReadAhead(wide);
  return (
    <Segments
      tight
      name={t({ message: 'View', context: 'day, week or month' })}
      options={viewNames()}
      value={view}
      onTouch={(touched) => readAhead(touched, dateAfter(0))}
      onChange={show}
      style={wide ? styles.widePill : styles.pill}
    />
  );
});

/** "Today" is lit while today is the day on show. */
const Turns = memo(({ view, isToday, wide }) => {
  const today = useToday();
  const { fill } = useLooks();
  const { goTo, turn, dateAfter } = useAgendaMoves();
  const readAhead = useReadAhead(wide);
  const turning = (pages) => ({ onPressIn: () => readAhead(view, dateAfter(pages)), onPress: () => turn(pages) });
  return (
    <View style={styles.turns}>
      <IconButton
        repeats
        icon="chevron-left"
        name={select(view, { day: 'Previous day', week: 'Previous week', other: 'Previous month' })}
        tone="onBand"
        {...turning(-1)}
      />
      <Touchable
        repeats
        aria-label={t`Today`}
        aria-current={isToday ? 'date' : undefined}
        style={styles.today}
        onPressIn={() => readAhead(view, today)}
        onPress={() => goTo(today)}>
        <View style={[styles.lamp, isToday && fill.onBand]}>
          <Text variant="label" tone={isToday ? 'pill' : 'onBand'} centered>{t`Today`}</Text>
        </View>
      </Touchable>
      <IconButton
        repeats
        icon="chevron-right"
        name={select(view, { day: 'Next day', week: 'Next week', other: 'Next month' })}
        tone="onBand"
        {...turning(1)}
      />
    </View>
  );
});

const Tools = memo(() => {
  const go = useGo();
  return (
    <>
      <SyncDot />
      <IconButton icon="magnify" name={t`Search cases`} tone="onBand" onPress={() => go.open('Search')} />
    </>
  );
});

/** The Agenda's band: two lines, or one where it is `wide`. */
const Head = ({ page, wide, narrow }) => {
  const { top } = useSafeAreaInsets();
  const { view } = useAgendaPlace();
  const today = useToday();
  const name = useRef();
  useScreenFocus(name, useContext(NavigationContext), true);

  const views = <Views view={view} wide={wide} />;
  const turns = <Turns view={view} wide={wide} isToday={page?.view === 'day' && page.date === today} />;
  return (
    <View style={[styles.band, { paddingTop: top + (wide ? 10 : 6) }, wide && styles.wideBand]}>
      <Text ref={name} role="heading" tone="onBand" style={styles.spoken}>{t`Agenda`}</Text>
      <View style={styles.line}>
        <Title page={page} narrow={narrow} />
        {wide && turns}
        {wide && views}
        <Tools />
      </View>
      {!wide && (
        <View style={[styles.line, styles.wraps]}>
          {views}
          {turns}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  band: { paddingLeft: 16, paddingRight: 6, paddingBottom: 8, gap: 4 },
  wideBand: { paddingBottom: 12 },
  line: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  spoken: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  shrinks: { flexShrink: 1 },
  logo: { width: 36, height: 36, borderRadius: 8 },
  date: { flexDirection: 'row', alignItems: 'center' },
  large: { fontSize: 22, lineHeight: 27 },
  near: { flexShrink: 100 },
  unseen: { opacity: 0 },
  pill: { flexGrow: 1, maxWidth: 300 },
  widePill: { minWidth: 210, marginHorizontal: 8 },
  turns: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  today: { justifyContent: 'center' },
  lamp: { paddingHorizontal: 6, paddingVertical: 3, borderRadius: 12 },
});

export default Head;
