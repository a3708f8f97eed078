import {DateTimeField, FormSheet} from '~components';
import {suggestBreak} from '~domain/employeePeriod';
import useFormat from '~hooks/useFormat';
import useSaveForm from '~hooks/useSaveForm';
import {useInsertBreakMutation} from '~services/timeReviewService';
import ReasonField from './ReasonField';

const BreakSheet = ({entry}) => {
  const {formatDateTimeRange} = useFormat();
  const [insertBreak] = useInsertBreakMutation();
  const form = useSaveForm({
    toFormValues: () => ({...suggestBreak(entry), editReason: ''}),
    onSave: (values, {id}) =>
      insertBreak({
        ...values,
        id,
        entryId: entry.id,
        version: entry.version,
      }).unwrap(),
  });

  return (
    <FormSheet
      title="Unpaid break"
      subtitle={`Within ${formatDateTimeRange(entry.start, entry.end)}`}
      form={form}
      saveLabel="Insert break"
      successMessage="Break inserted">
      <DateTimeField name="start" label="Break start" />
      <DateTimeField name="end" label="Break end" />
      <ReasonField />
    </FormSheet>
  );
};

export default BreakSheet;
