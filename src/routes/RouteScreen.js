import {useNavigationState} from '@react-navigation/native';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import ScreenContext from '~components/screen/ScreenContext';
import useIsTablet from '~hooks/useIsTablet';
import GuardedScreen from './GuardedScreen';
import {ScreensContext} from './routeContexts';
import SplitView from './SplitView';
import TabBarAccessories from './TabBarAccessories';
import {isTabScreen, keepsTabBar} from './tabs';

/** The component of every route: places the registered screen, and the accessories below it. */
const RouteScreen = ({navigation, route}) => {
  const screen = useContext(ScreensContext)[route.name];
  const isTablet = useIsTablet();
  const canGoBack = useNavigationState(
    state => state.routes[0].key !== route.key,
  );
  const placement = {
    canGoBack,
    hasTabBar: keepsTabBar(screen) && !isTablet,
    isTabScreen: isTabScreen(route.name),
  };

  return (
    <ScreenContext value={placement}>
      {screen.detailRoute ? (
        <SplitView screen={screen} navigation={navigation} route={route} />
      ) : (
        <View style={styles.screen}>
          <GuardedScreen
            screen={screen}
            navigation={navigation}
            route={route}
          />
          <TabBarAccessories screen={screen} />
        </View>
      )}
    </ScreenContext>
  );
};

const styles = StyleSheet.create({screen: {flex: 1}});

export default RouteScreen;
