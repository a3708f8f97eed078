import Trash from 'lucide-react-native/icons/trash';
import {FormSheet, Text} from '~components';
import useFormat from '~hooks/useFormat';
import useSaveForm from '~hooks/useSaveForm';
import {useDeleteEmployeeTimeMutation} from '~services/timeReviewService';
import ReasonField from './ReasonField';

const DeleteEntrySheet = ({entry}) => {
  const {formatDay, formatTimeRange} = useFormat();
  const [deleteEmployeeTime] = useDeleteEmployeeTimeMutation();
  const form = useSaveForm({
    toFormValues: () => ({editReason: ''}),
    onSave: ({editReason}) =>
      deleteEmployeeTime({id: entry.id, editReason}).unwrap(),
  });

  return (
    <FormSheet
      title="Delete this entry?"
      subtitle={`${formatDay(entry.start)}, ${formatTimeRange(
        entry.start,
        entry.end,
      )}`}
      form={form}
      saveLabel="Delete entry"
      saveIcon={Trash}
      successMessage="Entry deleted">
      <Text color="textSecondary">
        {`${entry.employeeName} will not be paid for it, and it cannot be restored.`}
      </Text>
      <ReasonField />
    </FormSheet>
  );
};

export default DeleteEntrySheet;
