import {FormSheet} from '~components';
import TimeEntryFields, {
  ENTRY_FIELD_NAMES,
  findRemainderToDelete,
  toEntryFields,
  toEntryFormValues,
} from '~components/time/TimeEntryFields';
import useSaveForm from '~hooks/useSaveForm';
import {toEntryRequest} from '~services/timeEntryService';
import {
  useAddEmployeeTimeMutation,
  useCorrectTimeEntryMutation,
  useDeleteEmployeeTimeMutation,
} from '~services/timeReviewService';
import ReasonField from './ReasonField';

const toRequest = values => toEntryRequest(toEntryFields(values));

/** Corrects `entry`, or adds one to `employee` starting from `draft`. `entries` are their others. */
const EntryFormSheet = ({entry, employee, draft, entries}) => {
  const [addEmployeeTime] = useAddEmployeeTimeMutation();
  const [correctTimeEntry] = useCorrectTimeEntryMutation();
  const [deleteEmployeeTime] = useDeleteEmployeeTimeMutation();
  const form = useSaveForm({
    record: entry,
    toFormValues: record => toEntryFormValues(record ?? draft),
    fieldNames: ENTRY_FIELD_NAMES,
    onCreate: (values, id) =>
      addEmployeeTime({
        ...toRequest(values),
        id,
        employeeId: employee.employeeId,
      }).unwrap(),
    onSave: (values, target) =>
      correctTimeEntry({...toRequest(values), ...target}).unwrap(),
    afterSave: async (_, values) => {
      const remainder = findRemainderToDelete(values, {
        entries,
        original: entry,
      });
      if (remainder) {
        await deleteEmployeeTime({
          id: remainder.id,
          editReason: values.editReason,
        }).unwrap();
      }
    },
  });

  return (
    <FormSheet
      title={entry ? 'Edit entry' : 'Add time'}
      subtitle={entry?.employeeName ?? employee.name}
      form={form}
      successMessage={entry ? 'Entry saved' : 'Time added'}>
      <TimeEntryFields entries={entries} original={entry} />
      <ReasonField />
    </FormSheet>
  );
};

export default EntryFormSheet;
