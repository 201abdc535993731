import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Screen from '../../components/layout/Screen';
import { useAppLock } from '../../state/appLock';

/** Lies over the screens and over any popup or system sheet that is open. On iOS a Modal cannot open over another. */
const OverEverything = ({ children }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );

const Locked = ({ onUnlock }) => (
  <Empty icon="lock-outline" title={t`The planner is locked`} message={t`Open it with this phone’s biometrics or passcode.`}>
    <Button kind="primary" label={t`Unlock`} onPress={onUnlock} />
  </Empty>
);

/** The screens stay as they are beneath it, with whatever was being typed. */
const AppLock = ({ language }) => {
  const { state, unlock } = useAppLock();
  useEffect(() => {
    if (state === 'locked') Keyboard.dismiss();
  }, [state]);
  if (state === 'open') return null;
  return (
    <OverEverything>
      <Cover testID="cover">
        <Screen title={t`Legal Case Planner`}>{state === 'locked' && <Locked key={language} onUnlock={unlock} />}</Screen>
      </Cover>
    </OverEverything>
  );
};

const Cover = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.band};
`;

export default AppLock;
