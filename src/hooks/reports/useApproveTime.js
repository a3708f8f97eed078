import useAction from '~hooks/useAction';
import {useApproveTimeEntriesMutation} from '~services/timeReviewService';
import {formatEntryCount} from '~utils/timeLabels';
import {showToast} from '~utils/toast';

export const showApprovalToast = ({approvedCount}) =>
  showToast(`${formatEntryCount(approvedCount)} approved`);

/**
 * Returns [approveEntries(entries), isApproving]. It names each entry's version,
 * so that one which changed after the admin saw it is not approved.
 */
const useApproveTime = () => {
  const [approveTimeEntries] = useApproveTimeEntriesMutation();

  return useAction(async entries => {
    showApprovalToast(await approveTimeEntries(entries).unwrap());
    return true;
  });
};

export default useApproveTime;
