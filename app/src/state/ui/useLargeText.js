import { useWindowDimensions } from 'react-native';
import { useLocale } from '../core/locale';

const LARGE = 1.3;

/** Whether the user's text size leaves room for only one thing on a line. */
export const useLargeText = () => useWindowDimensions().fontScale * useLocale().textScale > LARGE;
