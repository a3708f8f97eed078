import {FormSheet} from '~components';
import TimeEntryFields, {
  ENTRY_FIELD_NAMES,
  toEntryFields,
  toEntryFormValues,
} from '~components/time/TimeEntryFields';
import useSaveForm from '~hooks/useSaveForm';
import {toEntryRequest} from '~services/timeEntryService';
import {
  useAddEmployeeTimeMutation,
  useCorrectTimeEntryMutation,
} from '~services/timeReviewService';
import ReasonField from './ReasonField';

/** Corrects `entry`, or adds one to `employee` starting from `draft`. `entries` are their others. */
const EntryFormSheet = ({entry, employee, draft, entries}) => {
  const [addEmployeeTime] = useAddEmployeeTimeMutation();
  const [correctTimeEntry] = useCorrectTimeEntryMutation();
  const form = useSaveForm({
    record: entry,
    toFormValues: record => toEntryFormValues(record ?? draft),
    fieldNames: ENTRY_FIELD_NAMES,
    onSave: (values, {id, version}) => {
      const fields = {id, ...toEntryRequest(toEntryFields(values))};
      const request = entry
        ? correctTimeEntry({...fields, version})
        : addEmployeeTime({...fields, employeeId: employee.employeeId});
      return request.unwrap();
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
