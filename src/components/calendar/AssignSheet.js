import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {SelectField} from '~components';
import {
  getDefaultSchedule,
  MAX_EXTRA_DAY_COUNT,
} from '~domain/assignmentWindows';
import {countDaysBetween, getLocalDate, getLocalTime} from '~domain/localDate';
import {showChangeToast} from '~hooks/calendar/useAssignmentActions';
import useScheduleForm from '~hooks/calendar/useScheduleForm';
import useWorkOrdersToAssign from '~hooks/calendar/useWorkOrdersToAssign';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import useAddWorkOrder from '~hooks/workOrders/useAddWorkOrder';
import {buildAssignAction} from '~services/scheduleService';
import {describeWorkOrder, formatFirstNames} from '~utils/scheduleFormat';
import {joinDetails} from '~utils/textFormat';
import CrewField from './CrewField';
import ExtraDaysField from './ExtraDaysField';
import ScheduleSheet from './ScheduleSheet';
import WindowFields from './WindowFields';

/** Assigns a work order to several people on several days. See useAssignSheet. */
const AssignSheet = ({
  workOrder: firstWorkOrder,
  employeeId,
  date,
  start,
  close,
}) => {
  const {timeZone} = useCompany();
  const format = useFormat();
  const today = useToday();
  const addWorkOrder = useAddWorkOrder();
  const [workOrder, setWorkOrder] = useState(firstWorkOrder);

  const getDefaults = (chosenWorkOrder, chosen) =>
    getDefaultSchedule({
      workOrder: chosenWorkOrder,
      date: start ? getLocalDate(start, timeZone) : date,
      startTime: start && getLocalTime(start, timeZone),
      today,
      timeZone,
      ...chosen,
    });

  const schedule = useScheduleForm({
    defaultValues: {
      workOrderId: firstWorkOrder?.id ?? '',
      employeeIds: employeeId ? [employeeId] : [],
      ...getDefaults(firstWorkOrder),
    },
    buildAction: choice => buildAssignAction({workOrder, ...choice}),
  });
  const {form, values} = schedule;

  // The plan replaces only what the user has not set.
  const applyWorkOrder = ({item}) => {
    const {dirtyFields} = form.formState;
    const defaults = getDefaults(item, {
      ...((dirtyFields.date || dirtyFields.extraDates) && {date: values.date}),
      ...(dirtyFields.startTime && {startTime: values.startTime}),
    });
    setWorkOrder(item);
    form.reset(
      {...form.formState.defaultValues, ...defaults},
      {keepDirtyValues: true},
    );
  };

  const keepOfferedDays = newDate => {
    const isOffered = day =>
      day > newDate && countDaysBetween(newDate, day) <= MAX_EXTRA_DAY_COUNT;
    form.setValue('extraDates', values.extraDates.filter(isOffered));
  };

  // The new work order's screen has Schedule, which reopens this sheet.
  const leaveForNewWorkOrder = picker => {
    picker.close();
    close();
    addWorkOrder();
  };

  return (
    <ScheduleSheet
      title="Assign a job"
      verb="Assign"
      allowsOvernight
      schedule={schedule}
      close={close}
      onSaved={result =>
        showChangeToast(
          `Assigned to ${formatFirstNames(result.employees)}`,
          result,
        )
      }>
      <SelectField
        name="workOrderId"
        label="Work order"
        required="Choose a work order."
        formatValue={() =>
          joinDetails(workOrder?.title, workOrder?.projectName)
        }
        onSelect={applyWorkOrder}
        picker={{
          useSearchQuery: useWorkOrdersToAssign,
          searchLabel: 'Search work orders',
          toOption: item => ({
            value: item.id,
            label: item.title,
            subtitle: describeWorkOrder(item, format),
          }),
          emptyState: {
            title: 'No work orders to assign',
            message: 'Add the first one below.',
          },
          action: {
            label: 'New work order',
            icon: Plus,
            onPress: leaveForNewWorkOrder,
          },
        }}
      />
      <WindowFields schedule={schedule} onChangeDate={keepOfferedDays} />
      <ExtraDaysField date={values.date} />
      <CrewField label="Crew" schedule={schedule} />
    </ScheduleSheet>
  );
};

export default AssignSheet;
