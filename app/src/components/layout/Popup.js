import { t } from '@lingui/core/macro';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useShieldTap } from '../../state/ui/tapShield';
import Button from '../controls/Button';
import TapShield from '../controls/TapShield';
import Text from '../Text';
import AboveKeyboard from './AboveKeyboard';
import Stack from './Stack';

const ORIENTATIONS = ['portrait', 'landscape'];

/** A sheet at the foot of the screen, within a thumb's reach. Its last button closes it. */
const Popup = ({ title, onClose, closeLabel = t`Cancel`, children }) => {
  const shieldTap = useShieldTap();
  const { bottom } = useSafeAreaInsets();
  const tapOutside = (event) => {
    shieldTap(event);
    onClose();
  };
  return (
    <Modal transparent statusBarTranslucent aria-label={title} supportedOrientations={ORIENTATIONS} onRequestClose={onClose}>
      <Scrim>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={tapOutside} />
        <Panel $bottom={bottom}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Content gap={10}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {children}
              <Button kind="plain" label={closeLabel} onPress={onClose} />
            </Content>
          </ScrollView>
        </Panel>
      </Scrim>
      <TapShield />
    </Modal>
  );
};

const Scrim = styled(AboveKeyboard)`
  flex: 1;
  justify-content: flex-end;
  align-items: center;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Panel = styled.View`
  width: 100%;
  max-width: 480px;
  max-height: 90%;
  padding-bottom: ${({ $bottom }) => $bottom}px;
  border-top-left-radius: 16px;
  border-top-right-radius: 16px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;

const Content = styled(Stack)`
  padding: 20px 16px 10px;
`;

export default Popup;
