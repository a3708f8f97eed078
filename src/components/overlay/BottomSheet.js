import X from 'lucide-react-native/icons/x';
import {useContext} from 'react';
import {KeyboardAvoidingView, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import useIsTablet from '~hooks/useIsTablet';
import {createStyles, spacing} from '~theme';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import Backdrop from './Backdrop';
import {OverlayLayerContext} from './overlayContexts';
import SheetScrollView from './SheetScrollView';

const DISMISS_DISTANCE = 80;
// In points per second.
const DISMISS_VELOCITY = 800;

/**
 * The frame of a component that useOverlay opens. It fits its content, which
 * scrolls unless `isScrollable` is false, as for a List. `isFullHeight` keeps
 * its size while the content changes.
 * `onDismiss` replaces closing, for a sheet that must ask first.
 */
const BottomSheet = ({
  title,
  subtitle,
  footer,
  isScrollable = true,
  isFullHeight,
  onDismiss,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const windowHeight = useWindowDimensions().height;
  const {close, progress} = useContext(OverlayLayerContext);
  const dragOffset = useSharedValue(0);
  const dismissSheet = () => (onDismiss ?? close)();

  const panGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({translationY}) => {
      dragOffset.value = Math.max(0, translationY);
    },
    onDeactivate: ({canceled, velocityY}) => {
      const isDismissal =
        dragOffset.value > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissal && !canceled) {
        scheduleOnRN(dismissSheet);
      }
      dragOffset.value = withTiming(0);
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: (1 - progress.value) * windowHeight + dragOffset.value},
    ],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isTablet ? 0 : -insets.bottom}
      style={[styles.container, isTablet && styles.tabletContainer]}>
      <Backdrop onDismiss={dismissSheet} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        style={[
          styles.sheet,
          {marginTop: insets.top + spacing.xxl},
          isTablet ? styles.tabletSheet : {paddingBottom: insets.bottom},
          isFullHeight && styles.fullHeight,
          animatedStyle,
        ]}>
        <GestureDetector gesture={panGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.grabber} />
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text
                variant="caption"
                numberOfLines={3}
                maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            )}
          </View>
        </GestureDetector>
        <IconButton
          icon={X}
          label="Close"
          onPress={dismissSheet}
          style={styles.closeButton}
        />
        {isScrollable ? (
          <SheetScrollView hasFooter={Boolean(footer)}>
            {children}
          </SheetScrollView>
        ) : (
          children
        )}
        {footer ? (
          <View style={[styles.footer, !isScrollable && styles.dividedFooter]}>
            {footer}
          </View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStyles(({colors, radii, sizes}) => ({
  container: {flex: 1, justifyContent: 'flex-end'},
  tabletContainer: {alignItems: 'center', justifyContent: 'center'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tabletSheet: {
    width: 520,
    marginBottom: spacing.xxl,
    borderRadius: radii.sheet,
  },
  fullHeight: {height: 720},
  header: {
    paddingTop: 10,
    paddingBottom: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm + sizes.touchTarget,
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginLeft: spacing.sm + sizes.touchTarget - spacing.xl,
    marginBottom: sizes.cardPadding,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  closeButton: {position: 'absolute', top: 18, right: spacing.sm},
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  dividedFooter: {borderTopWidth: 1, borderTopColor: colors.border},
}));

export default BottomSheet;
