import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import isEqual from 'lodash-es/isEqual';
import {useContext} from 'react';
import {findLinkedRoute} from '~routes/links';
import {ScreensContext} from '~routes/routeContexts';
import {showToast} from '~utils/toast';
import useTabs from './useTabs';

/** Returns `openLink(link)`, for a deep link URL or a path such as `jobs/<id>`. */
const useOpenLink = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const screens = useContext(ScreensContext);
  const {visibleTabs} = useTabs();

  return link => {
    const route = findLinkedRoute(link, screens);
    if (!route) {
      showToast('This link can’t be opened.', {type: 'error'});
      return;
    }

    const {name, params} = route;
    const tab = visibleTabs.find(item => item.name === name);
    const currentRoute = navigation.getCurrentRoute();
    if (tab) {
      navigation.navigate(tab.routeName, {screen: name, params, pop: true});
    } else if (
      currentRoute.name !== name ||
      !isEqual(currentRoute.params, params)
    ) {
      // navigate() would reuse an open screen of that name for another record.
      navigation.dispatch(StackActions.push(name, params));
    }
  };
};

export default useOpenLink;
