import Timer from 'lucide-react-native/icons/timer';
import {View} from 'react-native';
import {Avatar, Icon} from '~components';
import {createStyles} from '~theme';

/** Returns the accessible name of an employee's heading on a board. */
export const describeEmployee = (employee, ...details) =>
  [employee.name, ...details, employee.runningTimer && 'on the clock']
    .filter(Boolean)
    .join(', ');

/** An avatar, marked while the employee's timer runs. */
const EmployeeAvatar = ({employee, size = 32}) => {
  const styles = useStyles();
  return (
    <View>
      <Avatar name={employee.name} size={size} />
      {employee.runningTimer && (
        <View style={styles.mark}>
          <Icon icon={Timer} color="surface" size={10} />
        </View>
      )}
    </View>
  );
};

const useStyles = createStyles(({colors, radii}) => ({
  mark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 2,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
}));

export default EmployeeAvatar;
