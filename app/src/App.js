import { NavigationContainer } from '@react-navigation/native';
import { Provider as AtomProvider } from 'jotai';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import styled, { ThemeProvider } from 'styled-components/native';
import AppRoutes from './AppRoutes';
import TapShield from './components/controls/TapShield';
import ScreenGuard from './components/layout/ScreenGuard';
import Question from './components/Question';
import StoreFailure from './scenes/Launch/StoreFailure';
import Upgrading from './scenes/Launch/Upgrading';
import AppLock from './scenes/Lock/AppLock';
import { useDeviceSync } from './state/background/useDeviceSync';
import { useHeaderMirror } from './state/background/useHeaderMirror';
import { useOutgoingCleanup } from './state/background/useOutgoingCleanup';
import { useSyncSchedule } from './state/background/useSyncSchedule';
import { useTransfers } from './state/background/useTransfers';
import { whenAnswered } from './state/core/cache';
import { useLanguage } from './state/core/language';
import { useLocale } from './state/core/locale';
import { useLaunch } from './state/core/useLaunch';
import { DownloadProvider } from './state/download';
import { createTheme } from './utils/theme';

const SIDES = ['left', 'right'];
const NO_DOCUMENT_TITLE = { enabled: false };

const CloudWork = () => {
  useSyncSchedule();
  useTransfers();
  return null;
};

const BackgroundWork = () => {
  useDeviceSync();
  useHeaderMirror();
  useOutgoingCleanup();
  const [isAgendaShown, setAgendaShown] = useState(false);
  useEffect(() => whenAnswered(() => setAgendaShown(true)), []);
  return isAgendaShown && <CloudWork />;
};

/** The React Compiler keeps each text for a component's life, so another language draws all anew, on the same screen. */
const Screens = ({ language, theme }) => {
  'use no memo';
  const place = useRef();
  return (
    <NavigationContainer
      key={language}
      initialState={place.current}
      onStateChange={(state) => (place.current = state)}
      theme={theme}
      documentTitle={NO_DOCUMENT_TITLE}>
      <AppRoutes />
      <BackgroundWork />
    </NavigationContainer>
  );
};

const Planner = () => {
  const isDark = useColorScheme() === 'dark';
  const { textScale } = useLocale();
  const theme = useMemo(() => createTheme(isDark, textScale), [isDark, textScale]);
  const launch = useLaunch();
  const language = useLanguage();
  if (!language) return null;
  return (
    <ThemeProvider theme={theme}>
      <PaperProvider theme={theme.paper}>
        <StatusBar barStyle="light-content" />
        <Frame edges={SIDES}>
          {launch.progress && <Upgrading {...launch.progress} />}
          {launch.error && <StoreFailure {...launch} />}
          {launch.ready && (
            <ScreenGuard>
              <DownloadProvider>
                <Screens language={language} theme={theme.navigation} />
              </DownloadProvider>
            </ScreenGuard>
          )}
        </Frame>
        <TapShield />
        <Question />
        <AppLock language={language} />
      </PaperProvider>
    </ThemeProvider>
  );
};

const App = () => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <AtomProvider>
        <Planner />
      </AtomProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const Frame = styled(SafeAreaView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.band};
`;

export default App;
