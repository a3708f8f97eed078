import {NavigationContext} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ANIMATION_DURATION_MS} from '~theme';
import {OverlayLayerContext} from './overlayContexts';

const TIMING = {duration: ANIMATION_DURATION_MS};

/** Renders one overlay with its opener's navigation, and removes it after its closing animation. */
const OverlayLayer = ({overlay, isTopmost}) => {
  const {Component, props, navigation, close, remove, isClosing} = overlay;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.value = isClosing
      ? withTiming(0, TIMING, () => scheduleOnRN(remove))
      : withTiming(1, TIMING);
  }, [isClosing, progress, remove]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isTopmost}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}>
      <NavigationContext value={navigation}>
        <OverlayLayerContext value={{close, isTopmost, isClosing, progress}}>
          <Component {...props} close={close} />
        </OverlayLayerContext>
      </NavigationContext>
    </View>
  );
};

const styles = StyleSheet.create({closing: {pointerEvents: 'none'}});

export default OverlayLayer;
