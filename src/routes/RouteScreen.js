import {useIsFocused, useNavigationState} from '@react-navigation/native';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ScreenContext from '~components/screen/ScreenContext';
import useIsTablet from '~hooks/useIsTablet';
import GuardedScreen from './GuardedScreen';
import {ScreensContext} from './routeContexts';
import SplitView from './SplitView';
import {isTabScreen, keepsTabBar} from './tabs';

const TabBarAccessories = ({routeName}) => {
  const screens = useContext(ScreensContext);
  const isFocused = useIsFocused();

  return Object.values(screens)
    .filter(({name}) => isFocused && name !== routeName)
    .map(
      ({name, TabBarAccessory}) =>
        TabBarAccessory && <TabBarAccessory key={name} />,
    );
};

/** The component of every route: places the registered screen, and the accessories below it. */
const RouteScreen = ({navigation, route}) => {
  const screen = useContext(ScreensContext)[route.name];
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const canGoBack = useNavigationState(
    state => state.routes[0].key !== route.key,
  );
  const hasTabBar = keepsTabBar(screen);
  const placement = {
    canGoBack,
    hasTabBar,
    isTabScreen: isTabScreen(route.name),
  };
  const Content = screen.detailRoute ? SplitView : GuardedScreen;

  return (
    <View
      style={[
        styles.screen,
        // No tab bar covers the inset beside a sidebar.
        isTablet && hasTabBar && {paddingBottom: insets.bottom},
      ]}>
      <ScreenContext value={placement}>
        <Content screen={screen} navigation={navigation} route={route} />
      </ScreenContext>
      {hasTabBar && <TabBarAccessories routeName={route.name} />}
    </View>
  );
};

const styles = StyleSheet.create({screen: {flex: 1}});

export default RouteScreen;
