import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import isEqual from 'lodash-es/isEqual';
import last from 'lodash-es/last';
import {useContext} from 'react';
import {findLinkedRoute} from '~routes/links';
import {ScreensContext} from '~routes/routeContexts';
import {showToast} from '~utils/toast';
import useTabs from './useTabs';

const isSameRoute = (route, other) =>
  route.name === other.name && isEqual(route.params, other.params);

const pushRoute = (routes, {name, params}) =>
  isSameRoute(last(routes), {name, params})
    ? routes
    : [...routes, {name, params}];

/**
 * Returns `openLink(link, {selectsTab})`, for a deep link URL or a path such as
 * `jobs/<id>`. A screen that is not a visible tab opens over the current one,
 * or with `selectsTab` in the tab that owns it.
 */
const useOpenLink = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const screens = useContext(ScreensContext);
  const {tabs, visibleTabs} = useTabs();

  const findTab = name => tabs.find(tab => tab.name === name);

  // The tab's open screens stay below `route`, since one may be a form with input.
  const pushInTab = (ownerTab, route) => {
    const tab = visibleTabs.includes(ownerTab) ? ownerTab : findTab('More');
    navigation.navigate(tab.routeName);
    const tabsState = navigation.getRootState();
    const tabRoute = tabsState.routes[tabsState.index];
    const openRoutes = tabRoute.state?.routes ?? [{name: tab.name}];
    const routes = openRoutes.some(({name}) => name === ownerTab.name)
      ? openRoutes
      : pushRoute(openRoutes, {name: ownerTab.name});
    const state = {routes: pushRoute(routes, route)};
    navigation.resetRoot({
      ...tabsState,
      routes: tabsState.routes.map(item =>
        item === tabRoute ? {...item, state} : item,
      ),
    });
  };

  return (link, {selectsTab = false} = {}) => {
    const route = findLinkedRoute(link, screens);
    if (!route) {
      showToast('This link can’t be opened.', {type: 'error'});
      return;
    }

    const {name, params} = route;
    const ownerTab = findTab(screens[name].tab ?? name);
    if (ownerTab?.name === name && visibleTabs.includes(ownerTab)) {
      navigation.navigate(ownerTab.routeName, {
        screen: name,
        params,
        pop: true,
      });
    } else if (ownerTab && selectsTab) {
      pushInTab(ownerTab, route);
    } else if (!isSameRoute(navigation.getCurrentRoute(), route)) {
      // navigate() would reuse an open screen of that name for another record.
      navigation.dispatch(StackActions.push(name, params));
    }
  };
};

export default useOpenLink;
