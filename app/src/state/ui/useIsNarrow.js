import { useWindowDimensions } from 'react-native';

/** Whether the window is as narrow as the smallest phones. */
export const useIsNarrow = () => useWindowDimensions().width < 360;
