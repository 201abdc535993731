import { StyleSheet, View } from 'react-native';
import { useLooks } from './looks';

// A day with only a deadline takes no time, and must still show.
const DOT = 5;

/**
 * How full a day is, by its length. Its first kind colours it, and any other adds a dot unless it is `plain`. On an `inked` ground
 * all is one colour.
 */
const LoadBar = ({ counts, fullness, plain, inked, style }) => {
  const { fill } = useLooks();
  if (!counts.length) return null;
  return (
    <View style={[styles.track, !inked && fill.line, style]}>
      {inked && <View style={[styles.faint, fill.onAccent]} />}
      {counts.slice(0, plain ? 1 : undefined).map(({ entity }, index) => (
        <View key={index} style={[styles.part, fill[inked ? 'onAccent' : entity], index === 0 && { width: `${100 * fullness}%` }]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 1, height: 4, borderRadius: 2 },
  faint: { position: 'absolute', left: 0, right: 0, height: 4, borderRadius: 2, opacity: 0.3 },
  part: { flexShrink: 1, minWidth: DOT, borderRadius: 2 },
});

export default LoadBar;
