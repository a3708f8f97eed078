import Info from 'lucide-react-native/icons/info';
import {
  Banner,
  DateField,
  DecimalField,
  FormScreen,
  SectionHeader,
  SegmentedField,
  SwitchField,
} from '~components';
import {addDays, getPeriodStart} from '~domain/localDate';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import useSaveForm from '~hooks/useSaveForm';
import useToday from '~hooks/useToday';
import {useUpdateCompanyMutation} from '~services/companyService';

const DEFAULT_DAILY_HOURS = 8;
const PERIOD_OPTIONS = [
  {value: 7, label: '1 week'},
  {value: 14, label: '2 weeks'},
];

const toFormValues = company => ({
  hasDailyOvertime: company.overtimeDailyHours !== null,
  overtimeDailyHours: String(company.overtimeDailyHours ?? DEFAULT_DAILY_HOURS),
  overtimeWeeklyHours: String(company.overtimeWeeklyHours),
  payPeriodDays: company.payPeriodDays,
  periodAnchor: company.periodAnchor,
});

const toPatch = ({hasDailyOvertime, ...values}) => ({
  ...values,
  overtimeDailyHours: hasDailyOvertime
    ? Number(values.overtimeDailyHours)
    : null,
  overtimeWeeklyHours: Number(values.overtimeWeeklyHours),
});

const PayRulesFormScreen = () => {
  const today = useToday();
  const {formatDatePattern, formatDateRange} = useFormat();
  const [updateCompany] = useUpdateCompanyMutation();
  const form = useSaveForm({
    record: useCompany(),
    toFormValues,
    onSave: (values, {version}) =>
      updateCompany({...toPatch(values), version}).unwrap(),
  });

  const {hasDailyOvertime, payPeriodDays, periodAnchor} = form.watch();
  const periodStart = getPeriodStart(today, periodAnchor, payPeriodDays);
  const currentPeriod = formatDateRange(
    periodStart,
    addDays(periodStart, payPeriodDays - 1),
  );
  const weekday = formatDatePattern(periodAnchor, 'dddd');

  return (
    <FormScreen
      title="Overtime and pay periods"
      subtitle="Overtime is paid at 1.5 × the rate"
      form={form}
      successMessage="Settings saved">
      <SwitchField
        name="hasDailyOvertime"
        label="Daily overtime"
        hint="Switch off where only weekly overtime applies."
      />
      {hasDailyOvertime && (
        <DecimalField
          name="overtimeDailyHours"
          label="Daily overtime after"
          suffix="hours"
          min={1}
          max={24}
          required="Enter the hours in a regular day."
        />
      )}
      <DecimalField
        name="overtimeWeeklyHours"
        label="Weekly overtime after"
        suffix="hours"
        min={1}
        max={168}
        required="Enter the hours in a regular week."
      />
      <SectionHeader title="Pay period" />
      <SegmentedField
        name="payPeriodDays"
        label="Length"
        options={PERIOD_OPTIONS}
      />
      <DateField
        name="periodAnchor"
        label="First day of any period"
        hint={`The current period is ${currentPeriod}. Workweeks start on ${weekday}.`}
      />
      <Banner
        tone="info"
        icon={Info}
        message="Changes apply to every open period. Closed periods stay as they were paid."
      />
    </FormScreen>
  );
};

export default PayRulesFormScreen;
