import {DateTimeField, FormSheet} from '~components';
import {toInstant} from '~domain/localDate';
import useFormat from '~hooks/useFormat';
import useSaveForm from '~hooks/useSaveForm';
import {useStopForgottenTimerMutation} from '~services/timeReviewService';
import ReasonField from './ReasonField';

const StopTimerSheet = ({entry}) => {
  const {formatDateTime} = useFormat();
  const [stopForgottenTimer] = useStopForgottenTimerMutation();
  const form = useSaveForm({
    toFormValues: () => ({end: toInstant(Date.now()), editReason: ''}),
    onSave: values =>
      stopForgottenTimer({...values, entryId: entry.id}).unwrap(),
  });

  return (
    <FormSheet
      title={`Stop ${entry.employeeName}’s timer`}
      subtitle={`Started: ${formatDateTime(entry.start)}`}
      form={form}
      saveLabel="Stop timer"
      successMessage="Timer stopped">
      <DateTimeField name="end" label="End" hint="When they stopped working" />
      <ReasonField />
    </FormSheet>
  );
};

export default StopTimerSheet;
