import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {OverlayHostContext} from '~components/overlay/overlayContexts';

/**
 * Returns `openOverlay(Component, props)`. The component also receives
 * `close(result)`, which resolves the returned promise; dismissal gives undefined.
 */
const useOverlay = () => {
  const openInHost = useContext(OverlayHostContext);
  const navigation = useContext(NavigationContext);

  return useCallback(
    (Component, props, {isQueued = false} = {}) =>
      openInHost({Component, props, navigation, isQueued}),
    [openInHost, navigation],
  );
};

export default useOverlay;
