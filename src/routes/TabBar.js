import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {useContext} from 'react';
import {View} from 'react-native';
import useTabs from '~hooks/useTabs';
import {createStyles} from '~theme';
import {ScreensContext} from './routeContexts';
import TabButton from './TabButton';
import {keepsTabBar} from './tabs';

const TEXT_PROPS = {variant: 'badge', numberOfLines: 1};

const TabBar = ({state, navigation, insets}) => {
  const styles = useStyles();
  const screens = useContext(ScreensContext);
  const {visibleTabs} = useTabs();
  const tabRoute = state.routes[state.index];
  const focusedScreen = screens[getFocusedRouteNameFromRoute(tabRoute)];

  if (focusedScreen && !keepsTabBar(focusedScreen)) {
    return null;
  }

  // A tab that was chosen in the sidebar belongs to More once the window narrows.
  const selectedName =
    visibleTabs.find(tab => tab.routeName === tabRoute.name)?.name ?? 'More';

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {visibleTabs.map(tab => {
        const isSelected = tab.name === selectedName;
        return (
          <TabButton
            key={tab.name}
            tab={tab}
            state={state}
            navigation={navigation}
            isSelected={isSelected}
            color={isSelected ? 'text' : 'textSecondary'}
            textProps={TEXT_PROPS}
            style={styles.tab}>
            {isSelected && <View style={styles.indicator} />}
          </TabButton>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.md,
    paddingBottom: 6,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 44,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.indicator,
  },
}));

export default TabBar;
