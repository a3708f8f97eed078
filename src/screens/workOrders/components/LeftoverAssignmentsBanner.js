import {Banner} from '~components';
import useAssignmentActions from '~hooks/calendar/useAssignmentActions';
import useNow from '~hooks/useNow';
import useUpcomingAssignments from '~hooks/workOrders/useUpcomingAssignments';
import {formatCount} from '~utils/numberFormat';

/** Offers to free the crew of a work order that was done early. */
const LeftoverAssignmentsBanner = ({workOrderId}) => {
  const now = useNow();
  const {cancelAssignments} = useAssignmentActions();
  const assignments = useUpcomingAssignments(workOrderId).filter(
    ({start}) => Date.parse(start) > now,
  );

  return (
    assignments.length > 0 && (
      <Banner
        tone="warning"
        message={`This is done, but the calendar still has ${formatCount(
          assignments.length,
          'assignment',
        )} for it.`}
        action={{
          label: 'Free up the crew',
          onPress: () => cancelAssignments(assignments),
        }}
      />
    )
  );
};

export default LeftoverAssignmentsBanner;
