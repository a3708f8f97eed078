import {skipToken} from '@reduxjs/toolkit/query';
import {FormScreen, MoneyField, SegmentedField, TextField} from '~components';
import {ROLE_LABELS} from '~domain/roles';
import useCompany from '~hooks/useCompany';
import useSaveForm from '~hooks/useSaveForm';
import {
  useCreateEmployeeMutation,
  useGetEmployeeQuery,
  useUpdateEmployeeMutation,
} from '~services/employeeService';
import {MAX_HOURLY_RATE} from './components/RateSheet';

const ROLE_HINTS = {
  field: 'Sees their own jobs and time.',
  office: 'Also quotes, plans and schedules, and sees everyone’s hours.',
  admin: 'Also sees pay, approves time and changes settings.',
};
const ROLE_OPTIONS = Object.keys(ROLE_HINTS).map(role => ({
  value: role,
  label: ROLE_LABELS[role],
}));

// An existing employee's rate changes in RateSheet, with its effective date.
const toFormValues = employee => ({
  name: employee?.name ?? '',
  email: employee?.email ?? '',
  phone: employee?.phone ?? '',
  role: employee?.role ?? 'field',
  authSubject: employee?.authSubject ?? '',
  ...(!employee && {hourlyRate: ''}),
});

const EmployeeFormScreen = ({route}) => {
  const employeeId = route.params?.employeeId;
  const isNew = !employeeId;
  const {isEmailConfigured} = useCompany();
  const query = useGetEmployeeQuery(employeeId ?? skipToken);
  const [createEmployee] = useCreateEmployeeMutation();
  const [updateEmployee] = useUpdateEmployeeMutation();
  const form = useSaveForm({
    record: query.data,
    toFormValues,
    fieldNames: {last_admin: 'role'},
    onCreate: (values, id) => createEmployee({id, ...values}).unwrap(),
    onSave: (values, target) => updateEmployee({...target, ...values}).unwrap(),
  });
  const sendsInvitation = isNew && isEmailConfigured;

  return (
    <FormScreen
      title={isNew ? 'New employee' : 'Edit employee'}
      form={form}
      query={employeeId && query}
      saveLabel={sendsInvitation ? 'Add and invite' : 'Save'}
      successMessage={isNew ? 'Employee added' : 'Employee saved'}>
      <TextField name="name" label="Name" type="name" required />
      <TextField
        name="email"
        label="Email"
        type="email"
        required
        hint="The email of their company login."
      />
      <TextField name="phone" label="Phone" type="phone" />
      <SegmentedField
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[form.watch('role')]}
      />
      {isNew && (
        <MoneyField
          name="hourlyRate"
          label="Hourly rate"
          max={MAX_HOURLY_RATE}
          required
        />
      )}
      <TextField
        name="authSubject"
        label="Sign-in id"
        type="code"
        hint="Optional: their first sign-in fills it in. If their app says “Account not linked to a company.”, enter the id that it shows."
      />
    </FormScreen>
  );
};

export default EmployeeFormScreen;
