import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { atom, useAtomValue } from 'jotai';
import { Platform, useWindowDimensions } from 'react-native';
import Empty from './components/Empty';
import ListBesideDetail from './components/layout/ListBesideDetail';
import Screen from './components/layout/Screen';
import ScreenGuard from './components/layout/ScreenGuard';
import TabBar from './components/layout/TabBar';
import screens from './scenes';
import { agendaSpreadsAtom } from './state/agenda';

const TABLET_WIDTH = 740;

const TABS = [
  { title: 'Agenda', icon: 'calendar-blank-outline', prompt: 'Choose an item', spreadsAtom: agendaSpreadsAtom },
  { title: 'Cases', icon: 'briefcase-outline', prompt: 'Choose a case' },
  { title: 'Contacts', icon: 'account-outline', prompt: 'Choose a contact' },
  { title: 'Accounts', icon: 'cash-multiple', prompt: 'Choose a case to see its ledger' },
  { title: 'Settings', icon: 'cog-outline', prompt: 'Choose a setting' },
];

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// In the browser a detached screen has no size, so its list would lose its place and draw every row. page.css hides it instead.
const DETACH = Platform.OS !== 'web';

const guard = ({ children }) => <ScreenGuard>{children}</ScreenGuard>;

// Every stack can show every screen, so that following a link never leaves the tab.
const pushedScreens = Object.entries(screens)
  .filter(([name]) => !TABS.some(({ title }) => title === name))
  .map(([name, component]) => <Stack.Screen key={name} name={name} component={component} />);

const NEVER = atom(false);

const TabStack = ({ title, icon, prompt, spreadsAtom = NEVER }) => {
  const isTablet = useWindowDimensions().width >= TABLET_WIDTH;
  const spreads = useAtomValue(isTablet ? spreadsAtom : NEVER);
  const Root = screens[title];
  const nothingChosen = !spreads && (
    <Screen>
      <Empty icon={icon} title={prompt} />
    </Screen>
  );
  return (
    <Stack.Navigator
      detachInactiveScreens={DETACH}
      screenOptions={STACK_OPTIONS}
      screenLayout={guard}
      layout={(props) => <ListBesideDetail {...props} List={isTablet && Root} spreads={spreads} />}>
      <Stack.Screen name={title}>{() => (isTablet ? nothingChosen : <Root />)}</Stack.Screen>
      {pushedScreens}
    </Stack.Navigator>
  );
};

const AppRoutes = () => (
  <Tabs.Navigator detachInactiveScreens={DETACH} screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    {TABS.map((tab) => (
      <Tabs.Screen key={tab.title} name={`${tab.title}Tab`} options={{ title: tab.title, icon: tab.icon }}>
        {() => <TabStack {...tab} />}
      </Tabs.Screen>
    ))}
  </Tabs.Navigator>
);

export default AppRoutes;
