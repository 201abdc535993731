import { Pressable } from 'react-native';
import { useTap } from '../../state/ui/tapShield';

const PRESSED = { opacity: 0.6 };
const DISABLED = { opacity: 0.45 };
const TARGET = { minWidth: 44, minHeight: 44 };

/** As on a phone. The browser build would wait 50 ms, which is most of a tap. */
export const PRESSED_AT_ONCE = { delayPressIn: 0 };

/** The base of every control; `onPress` and `repeats` are those of `useTap`. `children` may be a function of whether it is slow to finish. */
const Touchable = ({ onPress, style, disabled, repeats, children, role = 'button', ...props }) => {
  const [tap, busy] = useTap(onPress, repeats);
  // The browser build presses only buttons with the space bar.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    tap();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      aria-busy={Boolean(busy) || undefined}
      {...PRESSED_AT_ONCE}
      onPress={tap}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [TARGET, style, pressed && PRESSED, disabled && DISABLED]}
      {...props}>
      {typeof children === 'function' ? children(busy === 'slow') : children}
    </Pressable>
  );
};

export default Touchable;
