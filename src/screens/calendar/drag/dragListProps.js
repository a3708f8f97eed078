import {View} from 'react-native';

/** Reports a touch as focus, since a FlatList keeps its focused cell mounted. */
const DragListCell = ({children, style, onLayout, onFocusCapture}) => (
  <View
    style={style}
    onLayout={onLayout}
    onFocusCapture={onFocusCapture}
    onStartShouldSetResponderCapture={event => {
      onFocusCapture(event);
      return false;
    }}>
    {children}
  </View>
);

/**
 * For a FlatList with Draggables. A drag ends if the list unmounts its source,
 * or on Android detaches it, as it scrolls out of view.
 */
export const DRAG_LIST_PROPS = {
  CellRendererComponent: DragListCell,
  removeClippedSubviews: false,
  windowSize: 5,
};
