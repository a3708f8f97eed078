import {DateField, FormSheet, MoneyField} from '~components';
import {getPeriodStart} from '~domain/localDate';
import useCompany from '~hooks/useCompany';
import useSaveForm from '~hooks/useSaveForm';
import useToday from '~hooks/useToday';
import {useUpdateEmployeeMutation} from '~services/employeeService';

export const MAX_HOURLY_RATE = 9999999;

const RateSheet = ({employee}) => {
  const today = useToday();
  const {periodAnchor, payPeriodDays} = useCompany();
  const [updateEmployee] = useUpdateEmployeeMutation();
  const isFirstRate = employee.rates.length === 0;
  const form = useSaveForm({
    record: employee,
    toFormValues: ({hourlyRate}) => ({
      hourlyRate: isFirstRate ? '' : hourlyRate,
      rateEffectiveDate: getPeriodStart(today, periodAnchor, payPeriodDays),
    }),
    onSave: (values, target) => updateEmployee({...target, ...values}).unwrap(),
  });

  return (
    <FormSheet
      title={isFirstRate ? 'Set hourly rate' : 'Change hourly rate'}
      subtitle={employee.name}
      form={form}
      successMessage="Rate saved">
      <MoneyField
        name="hourlyRate"
        label="Hourly rate"
        max={MAX_HOURLY_RATE}
        required
      />
      {!isFirstRate && (
        <DateField
          name="rateEffectiveDate"
          label="From"
          hint="Earlier days keep their rate, and closed periods stay as they were paid."
        />
      )}
    </FormSheet>
  );
};

export default RateSheet;
