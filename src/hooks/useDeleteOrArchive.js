import {useNavigation} from '@react-navigation/native';
import {formatCount} from '~utils/numberFormat';
import {showToast} from '~utils/toast';
import useAction from './useAction';
import useConfirm from './useConfirm';

export const describeCancelledJobs = count =>
  `This cancels ${formatCount(count, 'upcoming job')} and tells the crew.`;

/** Says what the server did. `possessive` is "its" or "their". */
export const showDeletionToast = (name, outcome, possessive) =>
  showToast(
    outcome === 'archived'
      ? `${name} was archived, because ${possessive} records are kept`
      : `${name} deleted`,
  );

/**
 * Returns `deleteRecord({id, name, futureAssignmentCount})`, which asks first and
 * says what the server did. `message` explains when it archives instead.
 */
const useDeleteOrArchive = (requestDeletion, message) => {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();

  const [deleteRecord] = useAction(
    async ({id, name, futureAssignmentCount}) => {
      const isConfirmed = await askConfirmation({
        title: `Delete ${name}?`,
        message:
          futureAssignmentCount > 0
            ? `It has jobs, so it is archived and can be restored. ${describeCancelledJobs(
                futureAssignmentCount,
              )}`
            : message,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      const {outcome} = await requestDeletion(id).unwrap();
      showDeletionToast(name, outcome, 'its');
      if (outcome !== 'archived') {
        navigation.goBack();
      }
    },
  );
  return deleteRecord;
};

export default useDeleteOrArchive;
