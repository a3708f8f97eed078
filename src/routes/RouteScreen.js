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
  const showsAccessories = keepsTabBar(screen);
  const placement = {
    canGoBack,
    hasTabBar: showsAccessories && !isTablet,
    isTabScreen: isTabScreen(route.name),
  };
  const Content = screen.detailRoute ? SplitView : GuardedScreen;

  return (
    <View style={styles.screen}>
      <ScreenContext value={placement}>
        <Content screen={screen} navigation={navigation} route={route} />
      </ScreenContext>
      {showsAccessories && (
        // Beside a sidebar the screen pads the bottom inset, and the accessories move up over that padding.
        <View style={isTablet && {bottom: insets.bottom}}>
          <TabBarAccessories routeName={route.name} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({screen: {flex: 1}});

export default RouteScreen;
