import {useNavigation} from '@react-navigation/native';
import {formatCount} from '~utils/numberFormat';
import {showToast} from '~utils/toast';
import useAction from './useAction';
import useConfirm from './useConfirm';

export const describeCancelledJobs = count =>
  `This cancels ${formatCount(count, 'upcoming job')} and tells the crew.`;

const describeArchiving = jobCount =>
  `It has jobs, so it is kept and can be restored. ${describeCancelledJobs(
    jobCount,
  )}`;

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
      const hasJobs = futureAssignmentCount > 0;
      const verb = hasJobs ? 'Archive' : 'Delete';
      const isConfirmed = await askConfirmation({
        title: `${verb} ${name}?`,
        message: hasJobs ? describeArchiving(futureAssignmentCount) : message,
        confirmLabel: verb,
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
