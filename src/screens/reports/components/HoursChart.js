import {StyleSheet} from 'react-native';
import {Card, Row, Stack, Text} from '~components';
import {formatHours} from '../reportText';
import ChartLegend from './ChartLegend';
import EmployeeBar from './EmployeeBar';

const describeRow = ({workedSeconds, assignedSeconds}) =>
  assignedSeconds > 0
    ? `${formatHours(workedSeconds)} of ${formatHours(assignedSeconds)}`
    : formatHours(workedSeconds);

/** Compares worked with assigned time. With no `rows`, it is the legend alone. */
const HoursChart = ({rows, maxSeconds}) => (
  <Card>
    <ChartLegend
      baseLabel="Regular"
      extraLabel="Overtime"
      markerLabel="Assigned"
    />
    {rows.map(row => (
      <Stack key={row.employeeId} accessible gap="none">
        <Row>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {row.name}
          </Text>
          <Text variant="caption">{describeRow(row)}</Text>
        </Row>
        <EmployeeBar row={row} maxSeconds={maxSeconds} />
      </Stack>
    ))}
  </Card>
);

const styles = StyleSheet.create({name: {flex: 1}});

export default HoursChart;
