import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder, StyleSheet } from 'react-native';

const STARTS_AT = 16;
const TURNS_AT = 60;
const FOLLOWS_BY = 0.3;

/** The style of what scrolls inside a Swipe. Without it a browser keeps sideways drags, and takes one to the right as Back. */
export const SCROLLS_ONLY_DOWN = { touchAction: 'pan-y pinch-zoom' };

/** Turns the page on a sideways drag: `onTurn(1)` to the left, `onTurn(-1)` to the right. */
const Swipe = ({ onTurn, children }) => {
  const [dragging, setDragging] = useState(false);
  const [shift] = useState(() => new Animated.Value(0));
  const turn = useRef();
  useEffect(() => {
    turn.current = onTurn;
  });

  const [responder] = useState(() => {
    const end = () => {
      shift.setValue(0);
      setDragging(false);
    };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dx) > Math.max(STARTS_AT, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setDragging(true),
      onPanResponderMove: (_, { dx }) => shift.setValue(dx * FOLLOWS_BY),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: end,
      onPanResponderRelease: (_, { dx }) => {
        end();
        if (Math.abs(dx) > TURNS_AT) turn.current(-Math.sign(dx));
      },
    });
  });

  return (
    <Animated.View style={styles.fill} {...responder.panHandlers}>
      <Animated.View style={[styles.fill, dragging && styles.untouchable, { transform: [{ translateX: shift }] }]}>{children}</Animated.View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A drag with a mouse would otherwise end in a click on the row under it.
  untouchable: { pointerEvents: 'none' },
});

export default Swipe;
