import { AppState } from 'react-native';

/** Calls `listener` on each return to the foreground, until the function that it returns is called. */
export const onForeground = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
};
