import {useContext, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {Touchable} from '~components';
import DragContext from './DragContext';

const LONG_PRESS_MS = 300;

/** A button that a long press lifts, to be dropped as `item` in the enclosing DragArea. */
const Draggable = ({id, item, label, onPress, style, children}) => {
  const controller = useContext(DragContext);
  const {pointer, measureArea} = controller;
  const [isDragging, setIsDragging] = useState(false);
  const sizeRef = useRef(null);
  // Releasing a drag must not count as a tap.
  const wasDraggedRef = useRef(false);

  // Also ends the drag if a live change removes the item.
  useEffect(
    () => (isDragging ? controller.cancelDrag : undefined),
    [isDragging, controller],
  );

  const startDrag = (point, grabOffset) => {
    wasDraggedRef.current = true;
    setIsDragging(true);
    const size = sizeRef.current;
    controller.startDrag({item, content: children, size, point, grabOffset});
  };

  const endDrag = (point, isCancelled) => {
    if (!isCancelled) {
      controller.finishDrag(point);
    }
    setIsDragging(false);
  };

  const panGesture = usePanGesture({
    testID: `drag-${id}`,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: ({absoluteX, absoluteY, x, y}) => {
      pointer.value = {x: absoluteX, y: absoluteY};
      scheduleOnRN(startDrag, {x: absoluteX, y: absoluteY}, {x, y});
    },
    onUpdate: ({absoluteX, absoluteY}) => {
      pointer.value = {x: absoluteX, y: absoluteY};
    },
    onDeactivate: ({absoluteX, absoluteY, canceled}) => {
      scheduleOnRN(endDrag, {x: absoluteX, y: absoluteY}, canceled);
    },
    onBegin: () => {
      scheduleOnRN(measureArea);
    },
  });

  const recordSize = ({nativeEvent: {layout}}) => {
    sizeRef.current = {width: layout.width, height: layout.height};
  };

  return (
    <GestureDetector gesture={panGesture}>
      <View
        collapsable={false}
        onLayout={recordSize}
        style={[style, isDragging && styles.lifted]}>
        <Touchable
          aria-label={label}
          onPressIn={() => (wasDraggedRef.current = false)}
          onPress={() => wasDraggedRef.current || onPress()}
          style={styles.button}>
          {children}
        </Touchable>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1},
  lifted: {opacity: 0.35},
});

export default Draggable;
