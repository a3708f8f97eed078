import {NavigationContext} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useDevice} from '~providers/DeviceProvider';
import {ANIMATION_DURATION_MS} from '~theme';
import CrashState from '../screen/CrashState';
import ErrorBoundary from '../screen/ErrorBoundary';
import BottomSheet from './BottomSheet';
import {OverlayLayerContext} from './overlayContexts';

const TIMING = {duration: ANIMATION_DURATION_MS};

const renderCrashSheet = resetError => (
  <BottomSheet title="Crewsquare">
    <CrashState isCompact onRetry={resetError} />
  </BottomSheet>
);

/**
 * Renders one overlay with its opener's navigation, and removes it after its
 * closing animation. A render error stays inside it, so the screen keeps its input.
 */
const OverlayLayer = ({overlay, isTopmost}) => {
  const {Component, props, navigation, close, remove, isClosing} = overlay;
  const {crashReporter} = useDevice();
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
          <ErrorBoundary
            onError={crashReporter.recordError}
            renderFallback={renderCrashSheet}>
            <Component {...props} close={close} />
          </ErrorBoundary>
        </OverlayLayerContext>
      </NavigationContext>
    </View>
  );
};

const styles = StyleSheet.create({closing: {pointerEvents: 'none'}});

export default OverlayLayer;
