import { Pressable } from 'react-native';
import { useHandler } from '../../state/ui/feedback';
import { useShieldTap } from '../../state/ui/tapShield';

const PRESSED = { opacity: 0.6 };
const DISABLED = { opacity: 0.45 };
const TARGET = { minWidth: 44, minHeight: 44 };

/**
 * The base of every control. `onPress` may be async: see `useHandler`. `children` may be a function of whether it is busy. A double
 * tap counts as one, unless the control `repeats`.
 */
const Touchable = ({ onPress, style, disabled, repeats, children, role = 'button', ...props }) => {
  const [press, busy] = useHandler(onPress);
  const shieldTap = useShieldTap();
  const tap = (event) => {
    if (!repeats) shieldTap(event);
    press();
  };
  // The browser build presses only buttons with the space bar.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={tap}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [TARGET, style, pressed && PRESSED, disabled && DISABLED]}
      {...props}>
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
};

export default Touchable;
