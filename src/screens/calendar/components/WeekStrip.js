import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {IconButton} from '~components';
import DayButton from '~components/calendar/DayButton';
import {addDays} from '~domain/localDate';
import useIsTablet from '~hooks/useIsTablet';
import {createStyles} from '~theme';

const SWIPE_DISTANCE = 40;
// Leaves each day a full touch target on a phone 360 points wide.
const ARROW_WIDTH = 26;
const ARROW_HIT_SLOP = {left: 9, right: 9};

/** The days of the week in the header. A swipe or an arrow changes the week. */
const WeekStrip = ({dates, date, today, onSelect, onChangeWeek}) => {
  const styles = useStyles();
  const isOnHeader = !useIsTablet();
  const stepWeek = weekCount => onChangeWeek(addDays(date, 7 * weekCount));

  // The gesture's own translation starts only where it activates.
  const startX = useSharedValue(0);
  const swipeGesture = usePanGesture({
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onBegin: ({absoluteX}) => {
      startX.value = absoluteX;
    },
    onDeactivate: ({absoluteX, canceled}) => {
      const distance = absoluteX - startX.value;
      if (!canceled && Math.abs(distance) >= SWIPE_DISTANCE) {
        scheduleOnRN(stepWeek, distance < 0 ? 1 : -1);
      }
    },
  });

  // A tablet has its arrows beside the title.
  const renderArrow = (icon, label, weekCount) =>
    isOnHeader && (
      <IconButton
        icon={icon}
        label={label}
        color="onHeaderSecondary"
        hitSlop={ARROW_HIT_SLOP}
        onPress={() => stepWeek(weekCount)}
        style={styles.arrow}
      />
    );

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        collapsable={false}
        style={[styles.strip, isOnHeader ? styles.edgeToEdge : styles.compact]}>
        {renderArrow(ChevronLeft, 'Previous week', -1)}
        {dates.map(day => (
          <DayButton
            key={day}
            role="radio"
            date={day}
            isSelected={day === date}
            isToday={day === today}
            isOnHeader={isOnHeader}
            onPress={() => onSelect(day)}
            style={styles.day}
          />
        ))}
        {renderArrow(ChevronRight, 'Next week', 1)}
      </View>
    </GestureDetector>
  );
};

const useStyles = createStyles(({spacing}) => ({
  strip: {flexDirection: 'row', alignItems: 'center'},
  edgeToEdge: {marginHorizontal: -spacing.xl, marginVertical: -spacing.xs},
  compact: {maxWidth: 420},
  arrow: {width: ARROW_WIDTH},
  day: {flex: 1},
}));

export default WeekStrip;
