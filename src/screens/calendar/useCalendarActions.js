import {useNavigation} from '@react-navigation/native';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import AssignmentSheet from '~components/calendar/AssignmentSheet';
import {listConflicts} from '~domain/assignments';
import useAssignmentActions from '~hooks/calendar/useAssignmentActions';
import useAssignSheet from '~hooks/calendar/useAssignSheet';
import useActionMenu from '~hooks/useActionMenu';
import useCompany from '~hooks/useCompany';
import useDateTimePicker from '~hooks/useDateTimePicker';
import useOverlay from '~hooks/useOverlay';
import usePicker from '~hooks/usePicker';
import {getFirstName} from '~utils/textFormat';
import TimeOffSheet from './sheets/TimeOffSheet';
import ToScheduleSheet from './sheets/ToScheduleSheet';

const toEmployeeOption = ({id, name}) => ({value: id, label: name});

const listProjectOptions = assignments =>
  sortBy(uniqBy(assignments, 'projectId'), 'projectName').map(assignment => ({
    value: assignment.projectId,
    label: assignment.projectName,
    subtitle: assignment.address,
  }));

/** Returns what the Calendar's controls and boards can do. `calendar` is the result of useCalendar. */
const useCalendarActions = calendar => {
  const {date, filter, setFilter} = calendar;
  const {employees = [], assignments = []} = calendar.query.data ?? {};
  const {timeZone} = useCompany();
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const openActionMenu = useActionMenu();
  const openPicker = usePicker();
  const openAssignSheet = useAssignSheet();
  const {pickDate} = useDateTimePicker();
  const {moveAssignment} = useAssignmentActions();

  const openTimeOffSheet = props =>
    openOverlay(TimeOffSheet, {
      employeeOptions: employees
        .filter(({active}) => active)
        .map(toEmployeeOption),
      date,
      ...props,
    });

  const jumpToDate = async () => {
    const picked = await pickDate({title: 'Go to a date', value: date});
    if (picked) {
      calendar.setDate(picked);
    }
  };

  const pickFilter = async (name, pickerProps) => {
    const option = await openPicker({
      value: filter[name]?.value,
      ...pickerProps,
    });
    if (option) {
      setFilter({...filter, [name]: option});
    }
  };

  const openOptions = () =>
    openActionMenu({
      title: 'Calendar options',
      actions: [
        {label: 'Go to a date', icon: CalendarSearch, onPress: jumpToDate},
        {
          label: 'Filter by person',
          icon: User,
          onPress: () =>
            pickFilter('employee', {
              title: 'Person',
              options: employees.map(toEmployeeOption),
            }),
        },
        {
          label: 'Filter by project',
          icon: FolderKanban,
          onPress: () =>
            pickFilter('project', {
              title: 'Project',
              options: listProjectOptions(assignments),
              emptyState: {title: 'No project has assignments this week'},
            }),
        },
        {
          label: 'Record time off',
          icon: CalendarOff,
          onPress: openTimeOffSheet,
        },
      ],
    });

  const openEmployeeMenu = (employee, day) =>
    openActionMenu({
      title: employee.name,
      subtitle: employee.runningTimer && 'On the clock now',
      actions: [
        employee.active && {
          label: 'Assign a job',
          icon: Plus,
          onPress: () => openAssignSheet({employeeId: employee.id, date: day}),
        },
        employee.active && {
          label: 'Record time off',
          icon: CalendarOff,
          onPress: () => openTimeOffSheet({employee, date: day}),
        },
        {
          label: `Show only ${getFirstName(employee.name)}`,
          icon: User,
          onPress: () =>
            setFilter({...filter, employee: toEmployeeOption(employee)}),
        },
      ],
    });

  const openToSchedule = async () => {
    const workOrder = await openOverlay(ToScheduleSheet);
    if (workOrder) {
      openAssignSheet({workOrder});
    }
  };

  const dropItem = ({assignment, workOrder}, {employee, window, date: day}) => {
    if (workOrder) {
      const start = window?.start;
      openAssignSheet({workOrder, employeeId: employee.id, date: day, start});
    } else if (
      employee.id !== assignment.employeeId ||
      window.start !== assignment.start
    ) {
      const request = {windows: [window], replacedAssignmentId: assignment.id};
      moveAssignment(
        {assignment, employee, window},
        listConflicts(calendar.query.data, employee, request, timeZone),
      );
    }
  };

  return {
    assign: openAssignSheet,
    openDay: calendar.openDay,
    openAlerts: () => navigation.navigate('Alerts'),
    openAssignment: assignment => openOverlay(AssignmentSheet, {assignment}),
    openTimeOff: (employee, timeOff) => openTimeOffSheet({employee, timeOff}),
    openEmployeeMenu,
    openOptions,
    openToSchedule,
    dropItem,
  };
};

export default useCalendarActions;
