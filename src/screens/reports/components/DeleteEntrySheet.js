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
      isDestructive
      saveIcon={Trash}
      successMessage="Entry deleted">
      <Text color="textSecondary">
        {`${entry.employeeName} won’t be paid for it, and it can’t be restored.`}
      </Text>
      <ReasonField />
    </FormSheet>
  );
};

export default DeleteEntrySheet;
