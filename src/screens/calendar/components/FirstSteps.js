import {useNavigation} from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {Group, ListRow, Stack, Text} from '~components';
import useContacts from '~hooks/contacts/useContacts';
import useCompany from '~hooks/useCompany';
import useRole from '~hooks/useRole';
import useAddWorkOrder from '~hooks/workOrders/useAddWorkOrder';
import {formatCount} from '~utils/numberFormat';

/** The steps to a new company's first work order. `projects` have none yet. */
const FirstSteps = ({employees, projects}) => {
  const {navigate} = useNavigation();
  const company = useCompany();
  const {isAdmin} = useRole();
  const contactCount = useContacts().totalCount;
  const addWorkOrder = useAddWorkOrder();

  // A step is done when it has a `result`.
  const adminSteps = [
    {
      icon: Building,
      title: 'Add your company details',
      hint: 'They appear on your quotes',
      result: company.address,
      onPress: () => navigate('CompanyForm'),
    },
    {
      icon: UserPlus,
      title: 'Add your crew',
      hint: 'The people you send to jobs',
      result:
        employees.length > 1 &&
        `${formatCount(employees.length - 1, 'person', 'people')} added`,
      onPress: () => navigate('EmployeeForm'),
    },
  ];
  const officeSteps = [
    {
      icon: Users,
      title: 'Add your clients',
      hint: 'Type them in, or import a list',
      result: contactCount > 0 && formatCount(contactCount, 'contact'),
      onPress: () => navigate('Contacts'),
    },
    {
      icon: FolderKanban,
      title: 'Start a project',
      hint: 'Or convert an accepted quote',
      result: projects[0]?.name,
      onPress: () => navigate('ProjectForm'),
    },
    {
      icon: ClipboardList,
      title: 'Add a work order',
      hint: 'Then schedule your crew on it',
      onPress: () =>
        projects.length === 1
          ? navigate('WorkOrderForm', {projectId: projects[0].id})
          : addWorkOrder(),
    },
  ];
  const steps = isAdmin ? [...adminSteps, ...officeSteps] : officeSteps;

  return (
    <Stack gap="md">
      <Stack gap="none">
        <Text role="heading" variant="heading">
          Get to your first job
        </Text>
        <Text variant="caption">
          Your crew’s calendar appears here once there is work to assign.
        </Text>
      </Stack>
      <Group>
        {steps.map(({icon, title, hint, result, onPress}) => (
          <ListRow
            key={title}
            icon={result ? Check : icon}
            iconTone={result ? 'success' : 'info'}
            title={title}
            subtitle={result || hint}
            hasChevron
            onPress={onPress}
          />
        ))}
      </Group>
    </Stack>
  );
};

export default FirstSteps;
