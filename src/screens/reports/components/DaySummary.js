import {View} from 'react-native';
import {Text} from '~components';
import {createStyles} from '~theme';
import {TIME_OFF_LABELS} from '~utils/scheduleFormat';
import {joinDetails} from '~utils/textFormat';
import {describeLateChange, describeOvertime, formatHours} from '../reportText';

/** The first row of a day: its split into regular time and overtime, and what was planned. */
const DaySummary = ({day}) => {
  const styles = useStyles();
  const overtimeText = describeOvertime(day);
  const summaryText = joinDetails(
    day.timeOff && TIME_OFF_LABELS[day.timeOff.type],
    day.regularSeconds > 0 && `${formatHours(day.regularSeconds)} regular`,
    day.assignedSeconds > 0 && `${formatHours(day.assignedSeconds)} assigned`,
    !day.timeOff && day.entries.length === 0 && 'No time recorded',
  );

  return (
    <View accessible style={styles.summary}>
      {Boolean(summaryText) && <Text variant="caption">{summaryText}</Text>}
      {Boolean(overtimeText) && (
        <Text variant="caption" color="warning" weight="medium">
          {`Overtime: ${overtimeText}`}
        </Text>
      )}
      {day.lateSeconds !== 0 && (
        <Text variant="caption" color="warning" weight="medium">
          {describeLateChange(day)}
        </Text>
      )}
      {!summaryText && !overtimeText && day.lateSeconds === 0 && (
        <Text variant="caption">No finished time yet</Text>
      )}
    </View>
  );
};

const useStyles = createStyles(({sizes, spacing}) => ({
  summary: {paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.sm},
}));

export default DaySummary;
