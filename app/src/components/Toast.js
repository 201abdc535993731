import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useShownToast } from '../state/ui/feedback';
import Strip from './layout/Strip';

/** Shows what `useToast` says. `open(route, params)` opens a screen in the tab on show. */
const Toast = ({ open }) => {
  const [toast, dismiss] = useShownToast();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const { message, label, onPress, also } = toast;
  const offer = (name, act) =>
    name && {
      label: name,
      onPress: () => {
        dismiss();
        return act();
      },
    };
  const offers = [offer(also?.label, () => open(also.route, also.params)), offer(label, onPress)];
  return <Strip message={message} offers={offers.filter(Boolean)} onDismiss={dismiss} />;
};

export default Toast;
