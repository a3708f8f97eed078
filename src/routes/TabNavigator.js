import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, useContext} from 'react';
import useIsTablet from '~hooks/useIsTablet';
import useTabs from '~hooks/useTabs';
import {ScreensContext} from './routeContexts';
import RouteScreen from './RouteScreen';
import Sidebar from './Sidebar';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const STACK_OPTIONS = {headerShown: false};

// Every tab's stack has every screen, so `navigate(name)` works from anywhere
// and Back always returns to where the user came from.
const TabStack = memo(({initialRouteName}) => {
  const screens = useContext(ScreensContext);

  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={STACK_OPTIONS}>
      {Object.keys(screens).map(name => (
        <Stack.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Stack.Navigator>
  );
});

const renderSidebar = props => <Sidebar {...props} />;
const renderTabBar = props => <TabBar {...props} />;

/** Both layouts have the same routes, so rotating a tablet loses no screen. */
const TabNavigator = () => {
  const isTablet = useIsTablet();
  const {tabs, visibleTabs} = useTabs();

  return (
    <Tab.Navigator
      initialRouteName={visibleTabs[0].routeName}
      backBehavior="initialRoute"
      tabBar={isTablet ? renderSidebar : renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isTablet ? 'left' : 'bottom',
      }}>
      {tabs.map(tab => (
        <Tab.Screen key={tab.name} name={tab.routeName}>
          {() => <TabStack initialRouteName={tab.name} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
