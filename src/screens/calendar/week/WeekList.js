import {View} from 'react-native';
import {Badge, List, Row, Text, Touchable} from '~components';
import {createStyles} from '~theme';
import {formatDecimalHours} from '~utils/scheduleFormat';
import EmployeeAvatar, {describeEmployee} from '../components/EmployeeAvatar';
import {MAX_GRID_SCALE} from '../useGridScale';
import useWeeklyLoad from './useWeeklyLoad';
import WeekCell from './WeekCell';

const INITIAL_ROW_COUNT = 7;
const WINDOW_SIZE = 5;

const WeekRow = ({row, date, actions}) => {
  const styles = useStyles();
  const {employee, days} = row;
  const load = useWeeklyLoad(row);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={describeEmployee(employee, load.text, load.overtimeText)}
        onPress={() => actions.openEmployeeMenu(employee, date)}
        style={styles.heading}>
        <EmployeeAvatar employee={employee} />
        <Text
          variant="subheading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_GRID_SCALE}
          style={styles.name}>
          {employee.name}
        </Text>
        {load.overtimeText ? (
          <Badge
            tone="warning"
            label={`${formatDecimalHours(row.loadSeconds)}h · overtime`}
          />
        ) : (
          <Text variant="caption" maxFontSizeMultiplier={MAX_GRID_SCALE}>
            {load.text}
          </Text>
        )}
      </Touchable>
      <Row gap="xs">
        {days.map(day => (
          <WeekCell
            key={day.date}
            employee={employee}
            day={day}
            actions={actions}
          />
        ))}
      </Row>
    </View>
  );
};

/** The week on a phone: each employee's hours by day. */
const WeekList = ({calendar: {rows, date, query}, actions}) => {
  const styles = useStyles();
  return (
    <List
      testID="week-rows"
      items={rows}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      onRefresh={query.refetch}
      contentContainerStyle={styles.list}
      renderItem={row => <WeekRow row={row} date={date} actions={actions} />}
    />
  );
};

const useStyles = createStyles(({sizes, spacing}) => ({
  list: {paddingTop: spacing.xs},
  row: {
    paddingTop: 6,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    marginBottom: 2,
  },
  name: {flex: 1},
}));

export default WeekList;
