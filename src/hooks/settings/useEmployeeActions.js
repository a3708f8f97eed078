import {useNavigation} from '@react-navigation/native';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import {showDeletionToast} from '~hooks/useDeleteOrArchive';
import {
  useDeleteEmployeeMutation,
  useRestoreEmployeeMutation,
  useUpdateEmployeeMutation,
} from '~services/employeeService';
import {formatCount} from '~utils/numberFormat';
import {showToast} from '~utils/toast';

const describeDeactivation = ({futureAssignmentCount}) =>
  [
    'They are signed out and a running timer is stopped.',
    futureAssignmentCount > 0 &&
      `This cancels ${formatCount(futureAssignmentCount, 'upcoming job')}.`,
    'Work that is still on their phone syncs only if you reactivate them.',
  ]
    .filter(Boolean)
    .join(' ');

/** Returns the functions that deactivate, reactivate and delete an employee. */
const useEmployeeActions = () => {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const [updateEmployee] = useUpdateEmployeeMutation();
  const [requestDeletion] = useDeleteEmployeeMutation();
  const [restoreEmployee] = useRestoreEmployeeMutation();

  const [deactivateEmployee] = useAction(async employee => {
    const {id, name, version} = employee;
    const isConfirmed = await askConfirmation({
      title: `Deactivate ${name}?`,
      message: describeDeactivation(employee),
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateEmployee({id, version, active: false}).unwrap();
      showToast(`${name} deactivated`);
    }
  });

  const [reactivateEmployee] = useAction(async employee => {
    const {id, name, version, archivedAt} = employee;
    const request = archivedAt
      ? restoreEmployee(id)
      : updateEmployee({id, version, active: true});
    await request.unwrap();
    showToast(`${name} can sign in again`);
  });

  const [deleteEmployee] = useAction(async employee => {
    const effects = employee.active ? describeDeactivation(employee) : '';
    const isConfirmed = await askConfirmation({
      title: `Delete ${employee.name}?`,
      message: `If they have hours, jobs or signatures, they are archived instead. ${effects}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const {outcome} = await requestDeletion(employee.id).unwrap();
    showDeletionToast(employee.name, outcome, 'their');
    navigation.goBack();
  });

  return {deactivateEmployee, reactivateEmployee, deleteEmployee};
};

export default useEmployeeActions;
