import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useContext} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {SafeAreaView} from 'react-native-safe-area-context';
import {IconButton, Row, Text} from '~components';
import Backdrop from '~components/overlay/Backdrop';
import {OverlayLayerContext} from '~components/overlay/overlayContexts';
import {createStyles} from '~theme';
import Photo from './Photo';
import usePhotoPager from './usePhotoPager';

const ViewerButton = props => <IconButton variant="headerOutline" {...props} />;

/** Shows `photos` over the whole screen; open it with useOverlay. */
const PhotoViewer = ({photos, initialIndex, caption, close}) => {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const {progress} = useContext(OverlayLayerContext);
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.value}));
  const pageCount = photos.length;
  const pager = usePhotoPager({pageCount, initialIndex, width, height});
  const {index, isZoomed, showPage} = pager;

  // Only the neighbors are mounted, as each holds a full-size bitmap.
  const renderPage = (photo, pageIndex) =>
    Math.abs(pageIndex - index) <= 1 && (
      <View
        key={photo.id}
        aria-hidden={pageIndex !== index}
        style={[styles.page, {left: pageIndex * width, width}]}>
        <Animated.View style={[styles.fill, pager.zoomStyle]}>
          <Photo photo={photo} isFullScreen />
        </Animated.View>
      </View>
    );

  return (
    <>
      <Backdrop onDismiss={close} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label="Photos"
        onAccessibilityEscape={() => close()}
        style={[styles.viewer, fadeStyle]}>
        <GestureDetector gesture={pager.gesture}>
          <View collapsable={false} style={styles.fill}>
            <Animated.View
              style={[styles.fill, {width: pageCount * width}, pager.rowStyle]}>
              {photos.map(renderPage)}
            </Animated.View>
          </View>
        </GestureDetector>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.topBar}>
          <Row gap="md" style={styles.barContent}>
            <ViewerButton icon={X} label="Close" onPress={close} />
            <Text
              variant="label"
              color="onHeader"
              numberOfLines={2}
              style={styles.fill}>
              {caption}
            </Text>
            <ViewerButton
              icon={isZoomed ? ZoomOut : ZoomIn}
              label={isZoomed ? 'Zoom out' : 'Zoom in'}
              onPress={pager.toggleZoom}
            />
          </Row>
        </SafeAreaView>
        {pageCount > 1 && (
          <SafeAreaView
            edges={['bottom', 'left', 'right']}
            style={styles.bottomBar}>
            <Row spread style={styles.barContent}>
              <ViewerButton
                icon={ChevronLeft}
                label="Previous photo"
                disabled={index === 0}
                onPress={() => showPage(index - 1)}
              />
              <Text variant="label" color="onHeader" aria-live="polite">
                {index + 1} of {pageCount}
              </Text>
              <ViewerButton
                icon={ChevronRight}
                label="Next photo"
                disabled={index === pageCount - 1}
                onPress={() => showPage(index + 1)}
              />
            </Row>
          </SafeAreaView>
        )}
      </Animated.View>
    </>
  );
};

const useStyles = createStyles(({colors, spacing}) => {
  const bar = {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.backdrop,
  };
  return {
    viewer: {
      ...StyleSheet.absoluteFill,
      overflow: 'hidden',
      backgroundColor: colors.photoBackground,
    },
    fill: {flex: 1},
    page: {position: 'absolute', top: 0, bottom: 0, overflow: 'hidden'},
    topBar: {...bar, top: 0},
    bottomBar: {...bar, bottom: 0},
    barContent: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  };
});

export default PhotoViewer;
