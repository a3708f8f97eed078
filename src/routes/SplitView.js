import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import {useContext, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState} from '~components';
import ScreenContext from '~components/screen/ScreenContext';
import useIsTablet from '~hooks/useIsTablet';
import useMe from '~hooks/useMe';
import {createStyles} from '~theme';
import GuardedScreen from './GuardedScreen';
import {ScreensContext, SelectedDetailContext} from './routeContexts';
import TabBarAccessories from './TabBarAccessories';
import {canOpenScreen} from './tabs';

/** Returns the navigation objects of both panes, in which `detailRoute` selects instead of pushing. */
const createPaneNavigations = (navigation, detailRoute, setDetailParams) => {
  const navigate = (name, params, options) =>
    name === detailRoute
      ? setDetailParams(params)
      : navigation.navigate(name, params, options);

  return {
    list: {...navigation, navigate},
    detail: {
      ...navigation,
      navigate,
      push: navigate,
      replace: navigate,
      goBack: () => setDetailParams(null),
      setParams: params =>
        setDetailParams(current => ({...current, ...params})),
    },
  };
};

const Pane = ({screen, navigation, route, placement}) => (
  <ScreenContext value={placement}>
    <NavigationContext value={navigation}>
      <NavigationRouteContext value={route}>
        <GuardedScreen screen={screen} navigation={navigation} route={route} />
      </NavigationRouteContext>
    </NavigationContext>
  </ScreenContext>
);

/** On a tablet, shows the list `screen` beside its `detailRoute`; on a phone, the list alone. */
const SplitView = ({screen, navigation, route}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const placement = useContext(ScreenContext);
  const detailScreen = useContext(ScreensContext)[screen.detailRoute];
  const {role} = useMe();
  const isSplit = useIsTablet() && canOpenScreen(screen, role);
  const [detailParams, setDetailParams] = useState(null);
  const paneNavigations = useMemo(
    () =>
      createPaneNavigations(navigation, screen.detailRoute, setDetailParams),
    [navigation, screen.detailRoute],
  );

  const renderDetail = () =>
    detailParams ? (
      <Pane
        // Another record gets a new screen, with none of the previous one's state.
        key={Object.values(detailParams)[0]}
        screen={detailScreen}
        navigation={paneNavigations.detail}
        route={{key: route.key, name: detailScreen.name, params: detailParams}}
        placement={{isPane: true}}
      />
    ) : (
      <>
        <View style={[styles.statusBar, {height: insets.top}]} />
        <EmptyState
          icon={PanelLeft}
          tone="neutral"
          title="Nothing selected"
          message="Choose from the list to see more."
        />
      </>
    );

  return (
    <View style={styles.panes}>
      <View style={isSplit ? styles.listPane : styles.fill}>
        <SelectedDetailContext value={isSplit ? detailParams : null}>
          <Pane
            screen={screen}
            navigation={isSplit ? paneNavigations.list : navigation}
            route={route}
            placement={{...placement, isPane: isSplit}}
          />
        </SelectedDetailContext>
        {/* As on a phone, an open detail decides: a job has its own timer. */}
        <TabBarAccessories
          screen={isSplit && detailParams ? detailScreen : screen}
        />
      </View>
      {isSplit && (
        <>
          <View style={[styles.divider, {borderTopWidth: insets.top}]} />
          <View style={styles.fill}>{renderDetail()}</View>
        </>
      )}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  panes: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  listPane: {width: '48%', maxWidth: 400},
  divider: {
    width: 1,
    borderTopColor: colors.header,
    backgroundColor: colors.border,
  },
  statusBar: {backgroundColor: colors.header},
}));

export default SplitView;
