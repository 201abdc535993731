import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { atom, useAtomValue } from 'jotai';
import { Platform, useWindowDimensions } from 'react-native';
import ListBesideDetail, { TABLET_WIDTH } from './ListBesideDetail';
import ScreenGuard from './ScreenGuard';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// In the browser a detached screen has no size, so its list would lose its place and draw every row. page.css hides it instead.
const DETACH = Platform.OS !== 'web';

const guard = ({ children }) => <ScreenGuard>{children}</ScreenGuard>;

const NEVER = atom(false);

const TabStack = ({ name, Root, spreadsAtom = NEVER, children }) => {
  const isTablet = useWindowDimensions().width >= TABLET_WIDTH;
  const spreads = useAtomValue(isTablet ? spreadsAtom : NEVER);
  return (
    <Stack.Navigator
      detachInactiveScreens={DETACH}
      screenOptions={STACK_OPTIONS}
      screenLayout={guard}
      layout={(props) => <ListBesideDetail {...props} List={isTablet && Root} spreads={spreads} />}>
      <Stack.Screen name={name}>{() => !isTablet && <Root />}</Stack.Screen>
      {children}
    </Stack.Navigator>
  );
};

/** A stack in each of the `tabs`. Every stack can show all of the `screens`, so that following a link never leaves the tab. */
const TabsAndStacks = ({ tabs, screens }) => {
  const pushed = Object.entries(screens).map(([name, component]) => <Stack.Screen key={name} name={name} component={component} />);
  return (
    <Tabs.Navigator detachInactiveScreens={DETACH} screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map((tab) => (
        <Tabs.Screen key={tab.name} name={`${tab.name}Tab`} options={{ title: tab.title(), icon: tab.icon, root: tab.name }}>
          {() => <TabStack {...tab}>{pushed}</TabStack>}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};

export default TabsAndStacks;
