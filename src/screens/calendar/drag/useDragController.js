import {useEffect, useLayoutEffect, useMemo, useRef} from 'react';
import {useSharedValue} from 'react-native-reanimated';

const TRACKING_INTERVAL_MS = 16;
// A finger that rests where it pressed must not scroll or move anything.
const MIN_DRAG_DISTANCE = 8;

/**
 * Runs one drag at a time, outside React state, so that the board does not
 * re-render. The pointer is in window coordinates; `handlers` receive it in the
 * area's. See DragArea for `handlers`.
 */
const useDragController = ({areaRef, previewRef, handlers}) => {
  const pointer = useSharedValue({x: 0, y: 0});
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  const controller = useMemo(() => {
    let origin = {x: 0, y: 0};
    let drag = null;

    const toAreaPoint = ({x, y}) => ({x: x - origin.x, y: y - origin.y});

    const findTarget = point => {
      const {x, y} = drag.firstPoint;
      drag.hasMoved ||=
        Math.hypot(point.x - x, point.y - y) > MIN_DRAG_DISTANCE;
      return drag.hasMoved
        ? handlersRef.current.findTarget(drag, toAreaPoint(point))
        : undefined;
    };

    const trackPointer = () => {
      const point = pointer.value;
      previewRef.current.showTarget(findTarget(point));
      if (drag.hasMoved) {
        handlersRef.current.scrollNearEdge(toAreaPoint(point));
      }
    };

    const cancelDrag = () => {
      clearInterval(drag?.interval);
      drag = null;
      previewRef.current?.showContent(null);
    };

    return {
      pointer,
      cancelDrag,
      measureArea: () =>
        areaRef.current.measureInWindow((x, y) => {
          origin = {x, y};
        }),
      /** `grabOffset` is where the finger holds the item. */
      startDrag: ({item, content, size, point, grabOffset}) => {
        cancelDrag();
        const interval = setInterval(trackPointer, TRACKING_INTERVAL_MS);
        drag = {item, grabOffset, firstPoint: point, interval};
        previewRef.current.showContent({
          element: content,
          frame: {
            ...size,
            left: -origin.x - grabOffset.x,
            top: -origin.y - grabOffset.y,
          },
        });
      },
      finishDrag: point => {
        const target = drag && findTarget(point);
        if (target) {
          handlersRef.current.onDrop(drag.item, target);
        }
        cancelDrag();
      },
    };
  }, [areaRef, previewRef, pointer]);

  useEffect(() => controller.cancelDrag, [controller]);
  return controller;
};

export default useDragController;
