import {StyleSheet, View} from 'react-native';
import {ProgressBar, Row, Stack, Touchable} from '~components';
import useFormat from '~hooks/useFormat';
import {createStyles} from '~theme';
import AssignmentBlock from '../components/AssignmentBlock';
import EmployeeAvatar, {describeEmployee} from '../components/EmployeeAvatar';
import GridText from '../components/GridText';
import TimeOffBlock from '../components/TimeOffBlock';
import {CELL_PADDING} from './useWeekLayout';
import useWeeklyLoad from './useWeeklyLoad';

const WeekBoardRow = ({row, height, date, layout, actions}) => {
  const styles = useStyles();
  const {formatDay} = useFormat();
  const {employee, days} = row;
  const load = useWeeklyLoad(row);
  const blockStyle = {height: layout.blockHeight};

  const renderDay = (day, index) => (
    <View
      key={day.date}
      style={[styles.cell, {width: layout.daySpans[index].length}]}>
      <Touchable
        aria-label={`Assign ${employee.name} on ${formatDay(day.date)}`}
        onPress={() =>
          actions.assign({employeeId: employee.id, date: day.date})
        }
        style={StyleSheet.absoluteFill}
      />
      {day.timeOff && (
        <TimeOffBlock
          employee={employee}
          day={day}
          onPress={actions.openTimeOff}
          style={blockStyle}
        />
      )}
      {day.blocks.map(block => (
        <AssignmentBlock
          key={block.assignment.id}
          block={block}
          lineCount={layout.lineCount}
          showsWindow
          onPress={actions.openAssignment}
          style={blockStyle}
        />
      ))}
    </View>
  );

  return (
    <View style={[styles.row, {height}]}>
      <Touchable
        aria-label={describeEmployee(employee, load.text, load.overtimeText)}
        onPress={() => actions.openEmployeeMenu(employee, date)}
        style={[styles.heading, {width: layout.nameWidth}]}>
        <Row>
          {!layout.isCompact && <EmployeeAvatar employee={employee} />}
          <Stack gap="none" fill>
            <GridText variant="label">{employee.name}</GridText>
            <GridText>{load.text}</GridText>
          </Stack>
        </Row>
        <ProgressBar
          value={load.fraction}
          color={load.overtimeText ? 'accent' : 'info'}
        />
        {load.overtimeText && (
          <GridText color="warning">{load.overtimeText}</GridText>
        )}
      </Touchable>
      {days.map(renderDay)}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  heading: {gap: 6, paddingHorizontal: 10, paddingTop: 10},
  cell: {
    gap: CELL_PADDING,
    padding: CELL_PADDING,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));

export default WeekBoardRow;
