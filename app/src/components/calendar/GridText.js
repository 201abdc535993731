import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';
import Text from '../Text';

const sized = memoize((size) => StyleSheet.create({ text: { fontSize: size, lineHeight: size + 4 } }).text);

/** One line of text in a grid, whose seven columns leave it little room to grow. */
const GridText = ({ size = 12, style, ...props }) => (
  <Text variant="caption" maxFontSizeMultiplier={1.2} numberOfLines={1} style={[sized(size), style]} {...props} />
);

export default GridText;
