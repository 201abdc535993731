import findLast from 'lodash/findLast';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

const fillsOf = memoize((colors) => StyleSheet.create(mapValues(colors, (backgroundColor) => ({ backgroundColor }))));
const bordersOf = memoize((colors) => StyleSheet.create(mapValues(colors, (borderColor) => ({ borderColor }))));

/** { fill, border }, each with a style for every colour of the theme: for what is drawn by the dozen, and so is no styled component. */
export const useLooks = () => {
  const { colors } = useTheme();
  return { fill: fillsOf(colors), border: bordersOf(colors) };
};

/** The colour that a day of a calendar lies on. An absence outweighs a holiday, and a weekend recedes. */
export const groundOf = ({ remarks, isWeekend }) => {
  const remark = findLast(remarks, ({ isTickler }) => !isTickler);
  return remark ? `${remark.tone}Tint` : isWeekend ? 'sheet' : 'card';
};
