import {useContext, useMemo} from 'react';
import {ScreensContext} from '~routes/routeContexts';
import {listTabs, selectVisibleTabs} from '~routes/tabs';
import useIsTablet from './useIsTablet';
import useMe from './useMe';

/** Returns the role's `tabs`, and the `visibleTabs` of the tab bar or sidebar. */
const useTabs = () => {
  const screens = useContext(ScreensContext);
  const {role} = useMe();
  const isTablet = useIsTablet();

  return useMemo(() => {
    const tabs = listTabs(screens, role);
    return {tabs, visibleTabs: selectVisibleTabs(tabs, isTablet)};
  }, [screens, role, isTablet]);
};

export default useTabs;
