import { StyleSheet, View } from 'react-native';
import Touchable from '../controls/Touchable';
import { groundOf, useLooks } from './looks';
import Picture from './Picture';

/**
 * A `day` of `readLoads` as a target in a grid. Its border keeps it apart from its neighbours, or is a `ring`; `inked` fills it.
 * `inside` lays out its children.
 */
const DayButton = ({ day, name, ring, inked, style, inside, children, ...props }) => {
  const { fill, border } = useLooks();
  const ground = inked ? 'accent' : groundOf(day);
  return (
    <Touchable style={[styles.day, fill[ground], border[ring ? 'accent' : 'sheet'], style]} {...props}>
      {ground === 'sheet' && !ring && <View style={[styles.outline, border.line]} />}
      <Picture name={name} style={[styles.inside, inside]}>
        {children}
      </Picture>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  day: { borderRadius: 10, borderWidth: 1.5 },
  inside: { flexGrow: 1 },
  outline: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: 9, borderWidth: 1, opacity: 0.6 },
});

export default DayButton;
