import ChartColumn from 'lucide-react-native/icons/chart-column';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import {
  Button,
  Group,
  HeaderButton,
  HeaderMenu,
  ListRow,
  Screen,
} from '~components';
import ProfileCard from '~components/account/ProfileCard';
import useEmployeeActions from '~hooks/settings/useEmployeeActions';
import {useGetEmployeeQuery} from '~services/employeeService';
import AccessStatus from './components/AccessStatus';
import RateHistory from './components/RateHistory';

const EmployeeDetailScreen = ({navigation, route}) => {
  const {employeeId} = route.params;
  const query = useGetEmployeeQuery(employeeId);
  const {deactivateEmployee, reactivateEmployee, deleteEmployee} =
    useEmployeeActions();

  const renderActions = employee => (
    <>
      <HeaderButton
        icon={Pencil}
        label="Edit employee"
        onPress={() => navigation.navigate('EmployeeForm', {employeeId})}
      />
      <HeaderMenu
        title={employee.name}
        actions={[
          employee.active && {
            label: 'Deactivate',
            icon: UserX,
            onPress: () => deactivateEmployee(employee),
          },
          !employee.archivedAt && {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => deleteEmployee(employee),
          },
        ]}
      />
    </>
  );

  return (
    <Screen title="Employee" query={query} actions={renderActions}>
      {employee => (
        <>
          <ProfileCard employee={employee} />
          <Group>
            <ListRow
              icon={ChartColumn}
              title="Hours and pay"
              hasChevron
              onPress={() =>
                navigation.navigate('EmployeePeriod', {employeeId})
              }
            />
          </Group>
          <AccessStatus employee={employee} />
          {!employee.active && (
            <Button
              icon={UserCheck}
              label={employee.archivedAt ? 'Restore' : 'Reactivate'}
              onPress={() => reactivateEmployee(employee)}
            />
          )}
          <RateHistory employee={employee} />
        </>
      )}
    </Screen>
  );
};

export default EmployeeDetailScreen;
