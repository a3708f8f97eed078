import {useEffect, useEffectEvent, useRef} from 'react';
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

const MORNING_HOUR = 7;
const HOURS_ABOVE_NOW = 5;
const MARGIN_HOURS = 0.3;

/** Returns the hour at the top: the morning or the first block, or a little before now while work remains. */
const getFirstHour = (columns, nowHour) => {
  const blocks = columns.flatMap(column => column.blocks);
  const firstHour = Math.min(
    MORNING_HOUR,
    ...blocks.map(block => block.startHour),
  );
  const hasWorkLeft =
    nowHour !== undefined && blocks.some(block => block.endHour > nowHour);
  return hasWorkLeft
    ? Math.max(firstHour, Math.floor(nowHour) - HOURS_ABOVE_NOW)
    : firstHour;
};

/** The day board's two scroll axes. The column headers follow the columns on the UI thread. */
const useDayScrolling = ({layout, nowHour, focusedEmployeeId}) => {
  const hoursRef = useRef(null);
  const columnsRef = useRef(null);
  const headersRef = useAnimatedRef();
  const offsetX = useSharedValue(0);
  const offsetYRef = useRef(0);

  const scrollToX = offset =>
    columnsRef.current.scrollToOffset({offset, animated: false});
  const scrollToY = y => hoursRef.current.scrollTo({y, animated: false});

  const onColumnsScroll = useAnimatedScrollHandler(({contentOffset}) => {
    offsetX.value = contentOffset.x;
    scrollTo(headersRef, contentOffset.x, 0, false);
  });

  const scrollToStart = () => {
    const {columns, spans, hourHeight} = layout;
    scrollToY(
      Math.max(0, getFirstHour(columns, nowHour) - MARGIN_HOURS) * hourHeight,
    );
    const index = columns.findIndex(({id}) => id === focusedEmployeeId);
    if (index >= 0) {
      scrollToX(spans[index].offset);
    }
  };
  const followPosition = useEffectEvent(scrollToStart);
  useEffect(() => followPosition(), [layout.axis.start, focusedEmployeeId]);

  return {
    hoursRef,
    columnsRef,
    headersRef,
    scrollToX,
    scrollToY,
    scrollToStart,
    onColumnsScroll,
    onHoursScroll: event => {
      offsetYRef.current = event.nativeEvent.contentOffset.y;
    },
    getOffset: () => ({x: offsetX.value, y: offsetYRef.current}),
  };
};

export default useDayScrolling;
