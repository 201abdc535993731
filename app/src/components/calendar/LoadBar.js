import { StyleSheet, View } from 'react-native';
import { useLooks } from './looks';

// A day with only a deadline takes no time, and must still show.
const DOT = 5;

/** How full a day is, by its length. Its first kind colours it, and any other adds a dot. On an `inked` ground all is one colour. */
const LoadBar = ({ counts, fullness, inked, style }) => {
  const { fill } = useLooks();
  if (!counts.length) return null;
  return (
    <View style={[styles.track, !inked && fill.line, style]}>
      {inked && <View style={[styles.faint, fill.onAccent]} />}
      <View style={[styles.bar, { width: `${100 * fullness}%`, minWidth: counts.length * (DOT + 1) }]}>
        {counts.map(({ entity }, index) => (
          <View key={entity} style={[styles.part, fill[inked ? 'onAccent' : entity], index === 0 && styles.first]} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2 },
  faint: { position: 'absolute', left: 0, right: 0, height: 4, borderRadius: 2, opacity: 0.3 },
  bar: { flexDirection: 'row', gap: 1 },
  part: { height: 4, width: DOT, borderRadius: 2 },
  first: { flexGrow: 1 },
});

export default LoadBar;
