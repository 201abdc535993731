import { useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAtomNow } from '../../state/core/useAtomNow';
import { lastTapAtom } from '../../state/ui/tapShield';

const DOUBLE_TAP_MS = 400;
// How far a second tap strays from the first.
const REACH = 32;

const take = () => true;

/**
 * Lies for a moment where a control was tapped, and takes the second tap of a double tap, which would otherwise press whatever the
 * first has brought under the finger. Every window has one, on top: the app's own, and each popup.
 */
const TapShield = () => {
  const tap = useAtomNow(lastTapAtom);
  const setTap = useSetAtom(lastTapAtom);
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setTap(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap, setTap]);
  return (
    tap && (
      <View
        testID="tap-shield"
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={take}
        style={[styles.shield, { left: tap.x, top: tap.y }]}
      />
    )
  );
};

const styles = StyleSheet.create({ shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, margin: -REACH, userSelect: 'none' } });

export default TapShield;
