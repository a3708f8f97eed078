import uniqueId from 'lodash-es/uniqueId';
import {useCallback, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {hideToast} from '~utils/toast';
import {OverlayHostContext} from './overlayContexts';
import OverlayLayer from './OverlayLayer';

// Sheets stack. Dialogs queue: only the oldest open one shows.
const selectVisibleOverlays = overlays => {
  const currentDialog = overlays.find(
    overlay => overlay.isQueued && !overlay.isClosing,
  );
  return overlays.filter(
    overlay =>
      !overlay.isQueued || overlay.isClosing || overlay === currentDialog,
  );
};

/**
 * Shows every sheet and dialog above `children`. They are plain views, because
 * iOS will not present a Modal, a picker or a share sheet over a closing Modal.
 */
const OverlayHost = ({children}) => {
  const [overlays, setOverlays] = useState([]);

  const openOverlay = useCallback(
    overlay =>
      new Promise(resolve => {
        const id = uniqueId();
        const close = result => {
          Keyboard.dismiss();
          setOverlays(current =>
            current.map(item =>
              item.id === id ? {...item, isClosing: true} : item,
            ),
          );
          resolve(result);
        };
        const remove = () =>
          setOverlays(current => current.filter(item => item.id !== id));

        Keyboard.dismiss();
        // An earlier action's toast would cover the overlay's controls.
        hideToast();
        setOverlays(current => [...current, {...overlay, id, close, remove}]);
      }),
    [],
  );

  const visibleOverlays = selectVisibleOverlays(overlays);
  const topmost = visibleOverlays.filter(overlay => !overlay.isClosing).pop();

  return (
    <OverlayHostContext value={openOverlay}>
      <View
        collapsable={false}
        aria-hidden={Boolean(topmost)}
        style={styles.content}>
        {children}
      </View>
      {visibleOverlays.map(overlay => (
        <OverlayLayer
          key={overlay.id}
          overlay={overlay}
          isTopmost={overlay === topmost}
        />
      ))}
    </OverlayHostContext>
  );
};

const styles = StyleSheet.create({content: {flex: 1}});

export default OverlayHost;
