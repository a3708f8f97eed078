import {Card, Row, Text, Touchable} from '~components';
import {createStyles} from '~theme';
import {formatHours} from '../reportText';
import ChartLegend from './ChartLegend';
import EmployeeBar from './EmployeeBar';

const describeRow = ({workedSeconds, assignedSeconds}) =>
  assignedSeconds > 0
    ? `${formatHours(workedSeconds)} of ${formatHours(assignedSeconds)}`
    : formatHours(workedSeconds);

export const HoursLegend = () => (
  <ChartLegend
    baseLabel="Regular"
    extraLabel="Overtime"
    markerLabel="Assigned"
  />
);

/** Compares worked with assigned time. */
const HoursChart = ({rows, maxSeconds, onOpenEmployee}) => {
  const styles = useStyles();

  return (
    <Card gap="none">
      <HoursLegend />
      {rows.map(row => (
        <Touchable
          key={row.employeeId}
          onPress={() => onOpenEmployee(row.employeeId)}
          style={styles.bar}>
          <Row spread wrap gap="none">
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {row.name}
            </Text>
            <Text variant="caption">{describeRow(row)}</Text>
          </Row>
          <EmployeeBar row={row} maxSeconds={maxSeconds} />
        </Touchable>
      ))}
    </Card>
  );
};

const useStyles = createStyles(({sizes, spacing}) => ({
  bar: {minHeight: sizes.touchTarget, paddingTop: spacing.sm},
  name: {flexShrink: 1, paddingRight: spacing.sm},
}));

export default HoursChart;
