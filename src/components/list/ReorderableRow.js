import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import useActionMenu from '~hooks/useActionMenu';
import {ANIMATION_DURATION_MS, createStyles} from '~theme';
import {findDropIndex, getRowShift} from '~utils/reorder';
import IconButton from '../common/IconButton';
import GroupItem from './GroupItem';

/** `drag` holds {fromIndex, toIndex, offset} while any row of the list is dragged. */
const ReorderableRow = ({
  label,
  index,
  itemIds,
  rowCount,
  heightsById,
  drag,
  onMove,
  children,
}) => {
  const styles = useStyles();
  const openActionMenu = useActionMenu();
  // A drag ends over the handle that it started on, which must not count as a tap.
  const wasDraggedRef = useRef(false);
  const itemId = itemIds[index];

  const markDragged = () => {
    wasDraggedRef.current = true;
  };

  const dropRow = toIndex => {
    if (toIndex !== index) {
      onMove(toIndex);
    }
    drag.value = null;
  };

  const panGesture = usePanGesture({
    activeOffsetY: [-4, 4],
    onActivate: () => {
      drag.value = {fromIndex: index, toIndex: index, offset: 0};
      scheduleOnRN(markDragged);
    },
    onUpdate: ({translationY}) => {
      const heights = itemIds.map(id => heightsById.value[id]);
      const toIndex = findDropIndex(heights, index, translationY);
      drag.value = {fromIndex: index, toIndex, offset: translationY};
    },
    onDeactivate: ({canceled}) => {
      scheduleOnRN(dropRow, canceled ? index : drag.value.toIndex);
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    if (!drag.value) {
      return {zIndex: 0, transform: [{translateY: 0}]};
    }
    const {fromIndex, toIndex, offset} = drag.value;
    if (fromIndex === index) {
      return {zIndex: 1, transform: [{translateY: offset}]};
    }
    const shift =
      getRowShift(index, fromIndex, toIndex) *
      heightsById.value[itemIds[fromIndex]];
    const translateY = withTiming(shift, {duration: ANIMATION_DURATION_MS / 2});
    return {zIndex: 0, transform: [{translateY}]};
  });

  const recordHeight = event => {
    const {height} = event.nativeEvent.layout;
    heightsById.modify(heights => {
      'worklet';
      return {...heights, [itemId]: height};
    });
  };

  const openMoveMenu = () =>
    openActionMenu({
      title: label,
      actions: [
        index > 0 && {
          label: 'Move up',
          icon: ArrowUp,
          onPress: () => onMove(index - 1),
        },
        index < itemIds.length - 1 && {
          label: 'Move down',
          icon: ArrowDown,
          onPress: () => onMove(index + 1),
        },
      ],
    });

  return (
    <Animated.View onLayout={recordHeight} style={animatedStyle}>
      <GroupItem index={index} count={rowCount}>
        <View style={styles.row}>
          <View style={styles.content}>{children}</View>
          {itemIds.length > 1 && (
            <GestureDetector gesture={panGesture}>
              <View collapsable={false} style={styles.handle}>
                <IconButton
                  icon={GripVertical}
                  label={`Reorder ${label}`}
                  onPressIn={() => (wasDraggedRef.current = false)}
                  onPress={() => wasDraggedRef.current || openMoveMenu()}
                />
              </View>
            </GestureDetector>
          )}
        </View>
      </GroupItem>
    </Animated.View>
  );
};

const useStyles = createStyles(({sizes}) => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {flex: 1},
  handle: {marginLeft: -sizes.cardPadding},
}));

export default ReorderableRow;
