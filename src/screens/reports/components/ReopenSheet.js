import {FormSheet, Text} from '~components';
import useFormat from '~hooks/useFormat';
import useSaveForm from '~hooks/useSaveForm';
import {useReopenPayPeriodMutation} from '~services/payPeriodService';
import ReasonField from './ReasonField';

const ReopenSheet = ({period, closing}) => {
  const {formatDateRange} = useFormat();
  const [reopenPayPeriod] = useReopenPayPeriodMutation();
  const form = useSaveForm({
    toFormValues: () => ({reason: ''}),
    onSave: ({reason}) =>
      reopenPayPeriod({closingId: closing.id, reason}).unwrap(),
  });

  return (
    <FormSheet
      title={`Reopen ${formatDateRange(period.from, period.to)}`}
      form={form}
      saveLabel="Reopen period"
      successMessage="Pay period reopened">
      <Text color="textSecondary">
        What you paid stays on record. When you close the period again, you
        export only the difference, at the same rates and overtime rules.
      </Text>
      <ReasonField name="reason" />
    </FormSheet>
  );
};

export default ReopenSheet;
