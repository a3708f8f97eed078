import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {moveItem} from '~utils/reorder';
import GroupItem from './GroupItem';
import ReorderableRow from './ReorderableRow';

/**
 * A Group of `items` (each with an `id`), reordered by dragging a row's handle,
 * or by tapping it for Move up and Move down. `onReorder` receives the new array;
 * `footer` is a last row that does not move.
 */
const ReorderableList = ({items, renderItem, getLabel, onReorder, footer}) => {
  const heightsById = useSharedValue({});
  const drag = useSharedValue(null);
  const itemIds = items.map(item => item.id);
  const rowCount = items.length + (footer ? 1 : 0);

  return (
    <View>
      {items.map((item, index) => (
        <ReorderableRow
          key={item.id}
          label={getLabel(item)}
          index={index}
          itemIds={itemIds}
          rowCount={rowCount}
          heightsById={heightsById}
          drag={drag}
          onMove={toIndex => onReorder(moveItem(items, index, toIndex))}>
          {renderItem(item, index)}
        </ReorderableRow>
      ))}
      {footer && (
        <GroupItem index={items.length} count={rowCount}>
          {footer}
        </GroupItem>
      )}
    </View>
  );
};

export default ReorderableList;
