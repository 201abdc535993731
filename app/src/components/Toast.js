import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useShownToast } from '../state/ui/feedback';
import Strip from './layout/Strip';

/** Shows what `useToast` says. */
const Toast = () => {
  const [toast, dismiss] = useShownToast();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const accept = () => {
    dismiss();
    return toast.onPress();
  };
  return <Strip message={toast.message} label={toast.label} onPress={accept} onDismiss={dismiss} />;
};

export default Toast;
