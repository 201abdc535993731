import memoize from 'lodash/memoize';
import { StyleSheet, View } from 'react-native';

const spacedBy = memoize((gap) => StyleSheet.create({ spaced: { gap } }).spaced);

/** Children in a column, or with `row` in a row that wraps, `gap` points apart. `fill` takes the room that is left. */
const Stack = ({ row, gap = 8, fill, style, ...props }) => <View style={[spacedBy(gap), row && styles.row, fill && styles.fill, style]} {...props} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  fill: { flex: 1 },
});

export default Stack;
