import { StyleSheet, View } from 'react-native';
import { useLooks } from './looks';

// A day with only a deadline takes no time, and must still show.
const LEAST = 0.2;

/** How full a day is, by its length, and of which kinds, by their colours. On an `inked` ground it is all one colour. */
const LoadBar = ({ counts, fullness, inked, style }) => {
  const { fill } = useLooks();
  if (!counts.length) return null;
  return (
    <View style={[styles.track, inked ? null : fill.line, style]}>
      <View style={[styles.bar, { width: `${100 * Math.max(fullness, LEAST * counts.length)}%` }]}>
        {counts.map(({ entity, count }) => (
          <View key={entity} style={[styles.part, fill[inked ? 'onAccent' : entity], { flexGrow: count }]} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2 },
  bar: { flexDirection: 'row', gap: 1 },
  part: { height: 4, minWidth: 4, borderRadius: 2 },
});

export default LoadBar;
