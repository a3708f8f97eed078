import {
  Button,
  DateField,
  FieldRow,
  FormSheet,
  SegmentedField,
  SelectField,
  TextField,
} from '~components';
import {hasEnded} from '~domain/jobs';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import useFormat from '~hooks/useFormat';
import useOverlay from '~hooks/useOverlay';
import useSaveForm from '~hooks/useSaveForm';
import {
  useCreateTimeOffMutation,
  useDeleteTimeOffMutation,
  useLazyListAssignmentsQuery,
  useUpdateTimeOffMutation,
} from '~services/scheduleService';
import {getFirstName} from '~utils/textFormat';
import {showToast} from '~utils/toast';
import AffectedJobsSheet from './AffectedJobsSheet';

const TYPES = [
  {value: 'vacation', label: 'Vacation'},
  {value: 'sick', label: 'Sick'},
  {value: 'other', label: 'Other'},
];

/** Edits `timeOff`, or records some from `date`. Without `employee`, it asks whose. */
const TimeOffSheet = ({timeOff, employee, employeeOptions, date, close}) => {
  const openOverlay = useOverlay();
  const askConfirmation = useConfirm();
  const {formatDateRange} = useFormat();
  const [createTimeOff] = useCreateTimeOffMutation();
  const [updateTimeOff] = useUpdateTimeOffMutation();
  const [deleteTimeOff] = useDeleteTimeOffMutation();
  const [listAssignments] = useLazyListAssignmentsQuery();

  const reportSavedTimeOff = async ({employeeId, startDate, endDate}) => {
    const params = {employeeId, from: startDate, to: endDate};
    const {data, error} = await listAssignments(params);
    // After an error the sheet opens too, with Retry: the jobs must not go unnoticed.
    if (error || data.items.some(item => !hasEnded(item, Date.now()))) {
      openOverlay(AffectedJobsSheet, {params});
    } else {
      showToast('Time off saved');
    }
  };

  const form = useSaveForm({
    record: timeOff,
    toFormValues: record => ({
      employeeId: employee?.id ?? '',
      type: record?.type ?? 'vacation',
      startDate: record?.startDate ?? date,
      endDate: record?.endDate ?? date,
      note: record?.note ?? '',
    }),
    onCreate: (values, id) => createTimeOff({id, ...values}).unwrap(),
    onSave: ({employeeId, ...fields}, target) =>
      updateTimeOff({...target, ...fields}).unwrap(),
    afterSave: reportSavedTimeOff,
  });
  const {startDate, endDate} = form.watch();

  const keepEndAfterStart = newStartDate => {
    if (endDate < newStartDate || endDate === startDate) {
      form.setValue('endDate', newStartDate, {shouldDirty: true});
    }
  };

  const [removeTimeOff, isRemoving] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Remove ${getFirstName(employee.name)}’s time off?`,
      message: formatDateRange(timeOff.startDate, timeOff.endDate),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTimeOff(timeOff.id).unwrap();
      showToast('Time off removed');
      close();
    }
  });

  return (
    <FormSheet
      title={timeOff ? 'Time off' : 'Record time off'}
      subtitle={employee?.name}
      form={form}>
      {!employee && (
        <SelectField
          name="employeeId"
          label="Person"
          required="Choose a person."
          options={employeeOptions}
          disabled={form.mayBeCreated}
        />
      )}
      <SegmentedField name="type" label="Reason" options={TYPES} />
      <FieldRow>
        <DateField
          name="startDate"
          label="First day"
          onChange={keepEndAfterStart}
        />
        <DateField name="endDate" label="Last day" minimumDate={startDate} />
      </FieldRow>
      <TextField name="note" label="Note" />
      {timeOff && (
        <Button
          isCompact
          variant="danger"
          label="Remove time off"
          isLoading={isRemoving}
          onPress={removeTimeOff}
        />
      )}
    </FormSheet>
  );
};

export default TimeOffSheet;
