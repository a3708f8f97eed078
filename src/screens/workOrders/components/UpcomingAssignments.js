import {useState} from 'react';
import {Button, Group, ListRow, SectionHeader} from '~components';
import AssignmentSheet from '~components/calendar/AssignmentSheet';
import useFormat from '~hooks/useFormat';
import useOverlay from '~hooks/useOverlay';
import useUpcomingAssignments from '~hooks/workOrders/useUpcomingAssignments';

const INITIAL_ROW_COUNT = 4;

/** The assignments that have not ended, each of which can be moved or cancelled from here. */
const UpcomingAssignments = ({workOrderId}) => {
  const {formatDateTimeRange} = useFormat();
  const openOverlay = useOverlay();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const assignments = useUpcomingAssignments(workOrderId);

  if (assignments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="On the calendar" />
      <Group>
        {assignments.slice(0, rowCount).map(assignment => (
          <ListRow
            key={assignment.id}
            title={formatDateTimeRange(assignment.start, assignment.end)}
            subtitle={assignment.employeeName}
            hasChevron
            onPress={() => openOverlay(AssignmentSheet, {assignment})}
          />
        ))}
        {assignments.length > rowCount && (
          <Button
            isCompact
            variant="plain"
            label={`Show all ${assignments.length}`}
            onPress={() => setRowCount(Infinity)}
          />
        )}
      </Group>
    </>
  );
};

export default UpcomingAssignments;
