import range from 'lodash-es/range';
import {View} from 'react-native';
import {Touchable} from '~components';
import useFormat from '~hooks/useFormat';
import {createStyles} from '~theme';
import {TIME_OFF_LABELS} from '~utils/scheduleFormat';
import AssignmentBlock from '../components/AssignmentBlock';
import GridText, {GRID_LINE_HEIGHT} from '../components/GridText';
import {BLOCK_GAP, HOUR_HEIGHT} from './dayMetrics';

const BLOCK_PADDING = 12;
const TIME_OFF_LABEL_INTERVAL = 4;

/** One employee's day: a button for each hour, under their assignments. */
const DayColumn = ({column, axis, width, hourHeight, actions}) => {
  const styles = useStyles();
  const {formatTime} = useFormat();
  const {employee, day, blocks} = column;
  const timeOffLabel = day.timeOff && TIME_OFF_LABELS[day.timeOff.type];

  const renderSlot = start => (
    <Touchable
      key={start}
      aria-label={`Assign ${employee.name} at ${formatTime(start)}`}
      onPress={() => actions.assign({employeeId: employee.id, start})}
      style={[styles.slot, {height: hourHeight}]}
    />
  );

  const renderBlock = block => {
    const hours = block.endHour - block.startHour;
    const laneWidth = (width - BLOCK_GAP) / block.laneCount;
    return (
      <AssignmentBlock
        key={block.assignment.id}
        block={block}
        lineCount={Math.floor(
          (hours * HOUR_HEIGHT - BLOCK_PADDING) / GRID_LINE_HEIGHT,
        )}
        onPress={actions.openAssignment}
        style={[
          styles.block,
          {
            top: block.startHour * hourHeight + 1,
            height: hours * hourHeight - 2,
            left: block.laneIndex * laneWidth + BLOCK_GAP,
            width: laneWidth - BLOCK_GAP + 1,
          },
        ]}
      />
    );
  };

  return (
    <View style={{width, height: axis.hours * hourHeight}}>
      {day.timeOff ? (
        <Touchable
          aria-label={`${timeOffLabel}, ${employee.name}`}
          onPress={() => actions.openTimeOff(employee, day.timeOff)}
          style={styles.timeOff}>
          {/* The label repeats, so that one is in view wherever the day is scrolled. */}
          {range(axis.hours / TIME_OFF_LABEL_INTERVAL).map(index => (
            <GridText key={index} variant="badge" color="neutral">
              {timeOffLabel}
            </GridText>
          ))}
        </Touchable>
      ) : (
        axis.hourStarts.map(renderSlot)
      )}
      {blocks.map(renderBlock)}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  slot: {
    borderBottomWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
    borderLeftColor: colors.muted,
  },
  timeOff: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-around',
    marginHorizontal: BLOCK_GAP,
    backgroundColor: colors.neutralFill,
  },
  block: {position: 'absolute'},
}));

export default DayColumn;
