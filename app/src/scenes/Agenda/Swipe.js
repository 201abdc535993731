import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { endDrag } from '../../components/calendar/endDrag';

const SIDEWAYS = [-16, 16];
const SCROLLING = [-12, 12];
const TURNS_AT = 50;
const FOLLOWS_BY = 0.3;

/** The style of what scrolls inside a Swipe. Without it a browser keeps sideways drags, and takes one to the right as Back. */
export const SCROLLS_ONLY_DOWN = { touchAction: 'pan-y pinch-zoom' };

/** Turns the page on a sideways drag: `onTurn(1)` to the left, `onTurn(-1)` to the right. */
const Swipe = ({ onTurn, children }) => {
  const [shift] = useState(() => new Animated.Value(0));
  const pan = usePanGesture({
    testID: 'swipe',
    activeOffsetX: SIDEWAYS,
    failOffsetY: SCROLLING,
    onUpdate: ({ translationX }) => shift.setValue(translationX * FOLLOWS_BY),
    onDeactivate: ({ translationX, canceled }) => {
      shift.setValue(0);
      endDrag();
      if (!canceled && Math.abs(translationX) > TURNS_AT) onTurn(-Math.sign(translationX));
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction={SCROLLS_ONLY_DOWN.touchAction}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, { transform: [{ translateX: shift }] }]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Swipe;
