import compact from 'lodash-es/compact';
import {View} from 'react-native';
import {Text} from '~components';
import {SECONDS_PER_HOUR} from '~domain/localDate';
import useFormat from '~hooks/useFormat';
import {createStyles} from '~theme';
import {formatDuration} from '~utils/numberFormat';

const PLOT_HEIGHT = 48;
const MIN_BAR_HEIGHT = 2;
// A week with little time keeps short bars.
const MIN_SCALE_SECONDS = 8 * SECONDS_PER_HOUR;

/** A pair of bars for each day: assigned, then worked. A day that has not loaded has neither. */
const WeekChart = ({days, today}) => {
  const styles = useStyles();
  const {formatDatePattern} = useFormat();
  const scaleSeconds = Math.max(
    MIN_SCALE_SECONDS,
    ...compact(days.flatMap(day => [day.assignedSeconds, day.workedSeconds])),
  );

  const renderBar = (seconds, colorStyle) => {
    const height = (seconds / scaleSeconds) * PLOT_HEIGHT;
    return (
      <View
        style={[
          styles.bar,
          seconds > 0 && colorStyle,
          {height: Math.max(MIN_BAR_HEIGHT, height)},
        ]}
      />
    );
  };

  const renderDay = ({date, assignedSeconds = 0, workedSeconds = 0}) => {
    const weekday = formatDatePattern(date, 'dddd');
    const worked = formatDuration(workedSeconds);
    const assigned = formatDuration(assignedSeconds);
    return (
      <View
        key={date}
        accessible
        role="img"
        aria-label={`${weekday}: ${worked} worked of ${assigned} assigned`}
        style={styles.day}>
        <View style={styles.bars}>
          {renderBar(assignedSeconds, styles.assigned)}
          {renderBar(workedSeconds, styles.worked)}
        </View>
        <Text variant={date === today ? 'badge' : 'small'}>{weekday[0]}</Text>
      </View>
    );
  };

  return <View style={styles.chart}>{days.map(renderDay)}</View>;
};

const useStyles = createStyles(({colors, spacing}) => ({
  chart: {flex: 1, flexDirection: 'row'},
  day: {flex: 1, alignItems: 'center', gap: spacing.xs},
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    height: PLOT_HEIGHT,
  },
  bar: {width: 11, borderRadius: 3, backgroundColor: colors.border},
  assigned: {backgroundColor: colors.borderStrong},
  worked: {backgroundColor: colors.info},
}));

export default WeekChart;
