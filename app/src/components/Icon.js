import memoize from 'lodash/memoize';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import glyphs from './glyphs.json';

const lookOf = memoize(
  (fontSize, color) => StyleSheet.create({ look: { fontFamily: 'MaterialDesignIcons', fontSize, color, userSelect: 'none' } }).look,
  (...look) => look.join()
);

/** Decoration only: the control or text beside it carries the name. `name` is Material Design's; see scripts/icons.js. */
const Icon = ({ name, size = 22, tone = 'text' }) => (
  <Text aria-hidden allowFontScaling={false} style={lookOf(size, useTheme().colors[tone])}>
    {glyphs[name] && String.fromCodePoint(glyphs[name])}
  </Text>
);

export default memo(Icon);
