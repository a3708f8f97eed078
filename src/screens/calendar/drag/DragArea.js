import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import DragContext from './DragContext';
import DragPreview from './DragPreview';
import useDragController from './useDragController';

/**
 * The region in which Draggables move. A `drag` has the `item` and its
 * `grabOffset`; a `point` is relative to the area.
 *
 * @param {(drag: object, point: object) => {frame: object, label: string} | undefined} props.findTarget
 * @param {(point: object) => void} props.scrollNearEdge Runs on every frame of a drag.
 * @param {(item: object, target: object) => void} props.onDrop
 */
const DragArea = ({children, ...handlers}) => {
  const areaRef = useRef(null);
  const previewRef = useRef(null);
  const controller = useDragController({areaRef, previewRef, handlers});

  return (
    <DragContext value={controller}>
      <View ref={areaRef} collapsable={false} style={styles.area}>
        {children}
        <DragPreview ref={previewRef} pointer={controller.pointer} />
      </View>
    </DragContext>
  );
};

const styles = StyleSheet.create({area: {flex: 1}});

export default DragArea;
