import {useContext, useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform, Pressable, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {createStyles} from '~theme';
import {OverlayLayerContext} from './overlayContexts';

/** Dims what is below an overlay. A tap on it, or Android's back button, calls `onDismiss`. */
const Backdrop = ({onDismiss}) => {
  const styles = useStyles();
  const {isTopmost, progress} = useContext(OverlayLayerContext);
  const animatedStyle = useAnimatedStyle(() => ({opacity: progress.value}));

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    if (!isTopmost || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [isTopmost]);

  return (
    <Animated.View aria-hidden style={[styles.backdrop, animatedStyle]}>
      <Pressable
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
};

const useStyles = createStyles(({colors}) => ({
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: colors.backdrop},
}));

export default Backdrop;
