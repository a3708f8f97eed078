import {useState} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ANIMATION_DURATION_MS} from '~theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
// A swipe turns the page if, this long after its release, it would have moved this share of the width.
const PROJECTION_SECONDS = 0.2;
const PAGE_TURN_FRACTION = 0.3;
const TIMING = {duration: ANIMATION_DURATION_MS};

/**
 * The gestures of a row of `pageCount` pages, each `width` by `height`. A drag
 * turns the page or, when zoomed in, moves the photo.
 */
const usePhotoPager = ({pageCount, initialIndex, width, height}) => {
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  // In pages, so that a rotation keeps the same photo in view.
  const position = useSharedValue(initialIndex);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const moveWithinBounds = (x, y) => {
    'worklet';
    const overflow = (scale.value - 1) / 2;
    offsetX.value = clamp(x, -overflow * width, overflow * width);
    offsetY.value = clamp(y, -overflow * height, overflow * height);
  };

  /** Animates to `nextScale`, keeping the point `x`, `y` from the center in place. */
  const zoomTo = (nextScale, x = 0, y = 0) => {
    scale.value = withTiming(nextScale, TIMING);
    offsetX.value = withTiming(x * (1 - nextScale), TIMING);
    offsetY.value = withTiming(y * (1 - nextScale), TIMING);
    setIsZoomed(nextScale > 1);
  };

  const toggleZoom = (x, y) => zoomTo(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y);

  const showPage = requestedIndex => {
    const nextIndex = clamp(requestedIndex, 0, pageCount - 1);
    position.value = withTiming(nextIndex, TIMING);
    setIndex(nextIndex);
    zoomTo(1);
  };

  const panGesture = usePanGesture({
    testID: 'photo-pager',
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      if (scale.value > 1) {
        moveWithinBounds(offsetX.value + changeX, offsetY.value + changeY);
      } else {
        position.value -= changeX / width;
      }
    },
    onDeactivate: ({velocityX}) => {
      if (scale.value > 1) {
        position.value = withTiming(index, TIMING);
        return;
      }
      const distance =
        position.value - index - (velocityX * PROJECTION_SECONDS) / width;
      const step =
        Math.abs(distance) > PAGE_TURN_FRACTION ? Math.sign(distance) : 0;
      scheduleOnRN(showPage, index + step);
    },
  });

  const pinchGesture = usePinchGesture({
    testID: 'photo-pinch',
    onUpdate: ({scaleChange, focalX, focalY}) => {
      const previousScale = scale.value;
      scale.value = clamp(previousScale * scaleChange, 1, MAX_SCALE);
      const ratio = scale.value / previousScale;
      const x = focalX - width / 2;
      const y = focalY - height / 2;
      moveWithinBounds(
        x + (offsetX.value - x) * ratio,
        y + (offsetY.value - y) * ratio,
      );
    },
    onDeactivate: () => {
      scheduleOnRN(setIsZoomed, scale.value > 1);
    },
  });

  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({x, y}) => {
      scheduleOnRN(toggleZoom, x - width / 2, y - height / 2);
    },
  });

  return {
    index,
    isZoomed,
    showPage,
    toggleZoom,
    gesture: useSimultaneousGestures(
      panGesture,
      pinchGesture,
      doubleTapGesture,
    ),
    rowStyle: useAnimatedStyle(() => ({
      transform: [{translateX: -position.value * width}],
    })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [
        {translateX: offsetX.value},
        {translateY: offsetY.value},
        {scale: scale.value},
      ],
    })),
  };
};

export default usePhotoPager;
