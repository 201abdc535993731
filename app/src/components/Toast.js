import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { toastAtom } from '../state/ui/feedback';
import Button from './controls/Button';
import IconButton from './controls/IconButton';
import Stack from './layout/Stack';
import Text from './Text';

const SHOWN_MS = 10000;
// Above the tabs and a form's Save or a list's add button, so that it never hides the next thing to press.
const CLEARANCE = 144;

/** Shows what `useToast` says. */
const Toast = () => {
  const [toast, setToast] = useAtom(toastAtom);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) return null;
  const accept = () => {
    setToast(null);
    return toast.offer.onPress();
  };
  return (
    <Place $bottom={bottom + CLEARANCE}>
      <Bar>
        <Stack fill>
          <Text role="alert" variant="detail" tone="sheet">
            {toast.message}
          </Text>
        </Stack>
        {toast.offer && <Button compact label={toast.offer.label} onPress={accept} />}
        <IconButton icon="close" name="Dismiss" tone="sheet" onPress={() => setToast(null)} />
      </Bar>
    </Place>
  );
};

const Place = styled.View`
  position: absolute;
  left: 16px;
  right: 16px;
  bottom: ${({ $bottom }) => $bottom}px;
  align-items: center;
  pointer-events: box-none;
`;

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  width: 100%;
  max-width: 480px;
  gap: 4px;
  padding: 6px 4px 6px 16px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.text};
  pointer-events: auto;
`;

export default Toast;
