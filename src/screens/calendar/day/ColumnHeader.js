import TrendingUp from 'lucide-react-native/icons/trending-up';
import {View} from 'react-native';
import {Icon, Row, Touchable} from '~components';
import {createStyles} from '~theme';
import {formatDuration} from '~utils/numberFormat';
import {TIME_OFF_LABELS} from '~utils/scheduleFormat';
import {getFirstName} from '~utils/textFormat';
import EmployeeAvatar, {describeEmployee} from '../components/EmployeeAvatar';
import GridText from '../components/GridText';

const describeLoad = ({timeOff, loadSeconds}) => {
  if (timeOff) {
    return TIME_OFF_LABELS[timeOff.type];
  }
  return loadSeconds > 0 ? formatDuration(loadSeconds) : 'Free';
};

const ColumnHeader = ({
  column: {employee, day},
  width,
  height,
  showsSurname,
  onPress,
}) => {
  const styles = useStyles();
  const firstName = getFirstName(employee.name);
  const load = describeLoad(day);
  const hasOvertime = day.overtimeSeconds > 0;

  return (
    <Touchable
      aria-label={describeEmployee(employee, load, hasOvertime && 'overtime')}
      onPress={() => onPress(employee, day.date)}
      style={[styles.header, {width, height}]}>
      <EmployeeAvatar employee={employee} size={30} />
      <View style={styles.texts}>
        <GridText variant="label">{firstName}</GridText>
        {showsSurname && (
          <GridText color="text">
            {employee.name.replace(firstName, '').trim()}
          </GridText>
        )}
        <Row gap="xs">
          <GridText color={hasOvertime ? 'warning' : undefined}>
            {load}
          </GridText>
          {hasOvertime && <Icon icon={TrendingUp} color="warning" size={12} />}
        </Row>
      </View>
    </Touchable>
  );
};

const useStyles = createStyles(({spacing}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.xs,
  },
  texts: {flex: 1},
}));

export default ColumnHeader;
