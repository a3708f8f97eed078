import TrendingUp from 'lucide-react-native/icons/trending-up';
import {View} from 'react-native';
import {Icon, Touchable} from '~components';
import {ASSIGNMENT_STATES} from '~components/calendar/assignmentStates';
import useFormat from '~hooks/useFormat';
import {createStyles, useTheme} from '~theme';
import {formatDuration} from '~utils/numberFormat';
import {formatDecimalHours, TIME_OFF_LABELS} from '~utils/scheduleFormat';
import GridText from '../components/GridText';

const PROBLEM_STATES = ['dayOff', 'overlap', 'undelivered'];
const OVERTIME = {label: 'Overtime', tone: 'warning', icon: TrendingUp};

const findProblem = ({blocks, overtimeSeconds}) => {
  const state = PROBLEM_STATES.find(candidate =>
    blocks.some(block => block.state === candidate),
  );
  return ASSIGNMENT_STATES[state] ?? (overtimeSeconds > 0 ? OVERTIME : null);
};

const describeCell = (employee, day, actions) => {
  if (day.blocks.length > 0 || day.loadSeconds > 0) {
    const problem = findProblem(day);
    return {
      text: formatDecimalHours(day.loadSeconds),
      details: [formatDuration(day.loadSeconds), problem?.label],
      tone: problem?.tone ?? (day.blocks.length > 0 ? 'info' : 'neutral'),
      icon: problem?.icon,
      onPress: () => actions.openDay(day.date, employee.id),
    };
  }
  if (day.timeOff) {
    return {
      text: 'Off',
      details: [TIME_OFF_LABELS[day.timeOff.type]],
      onPress: () => actions.openTimeOff(employee, day.timeOff),
    };
  }
  return {
    details: ['Free'],
    onPress: () => actions.assign({employeeId: employee.id, date: day.date}),
  };
};

/** A day's hours. It opens the day, the time off or, when free, the assign sheet. */
const WeekCell = ({employee, day, actions}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const {formatDay} = useFormat();
  const cell = describeCell(employee, day, actions);
  const {text, details, tone = 'neutral', icon, onPress} = cell;

  return (
    <Touchable
      aria-label={[employee.name, formatDay(day.date), ...details]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      hitSlop={2}
      style={[styles.cell, {backgroundColor: colors[`${tone}Fill`]}]}>
      <GridText variant="label" color={tone}>
        {text}
      </GridText>
      {icon && (
        <View style={styles.mark}>
          <Icon icon={icon} color={tone} size={10} />
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createStyles(({radii, sizes}) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    borderRadius: radii.chip,
  },
  mark: {position: 'absolute', top: 3, right: 4},
}));

export default WeekCell;
