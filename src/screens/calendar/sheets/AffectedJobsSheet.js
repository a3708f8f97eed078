import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  BottomSheet,
  Button,
  Card,
  EmptyState,
  QueryState,
  Row,
  Stack,
  Text,
} from '~components';
import MoveSheet from '~components/calendar/MoveSheet';
import {isCancelled} from '~domain/assignments';
import {hasEnded} from '~domain/jobs';
import {getLocalDate} from '~domain/localDate';
import useAssignmentActions from '~hooks/calendar/useAssignmentActions';
import useQueuedAssignments from '~hooks/calendar/useQueuedAssignments';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import useNow from '~hooks/useNow';
import useOverlay from '~hooks/useOverlay';
import {useListAssignmentsQuery} from '~services/scheduleService';

/** Offers to reassign or cancel each unfinished assignment on the days off in `params`. */
const AffectedJobsSheet = ({params, close}) => {
  const openOverlay = useOverlay();
  const {timeZone} = useCompany();
  const {formatDateTimeRange} = useFormat();
  const now = useNow();
  const {cancelAssignments} = useAssignmentActions();
  const {data, error, refetch} = useListAssignmentsQuery(params);

  const isAffected = assignment => {
    const date = getLocalDate(assignment.start, timeZone);
    return (
      assignment.employeeId === params.employeeId &&
      params.from <= date &&
      date <= params.to &&
      !isCancelled(assignment) &&
      !hasEnded(assignment, now)
    );
  };
  const assignments = useQueuedAssignments(data?.items)?.filter(isAffected);
  const isCleared = assignments?.length === 0;

  const renderAssignment = assignment => (
    <Card key={assignment.id}>
      <Stack gap="none">
        <Text variant="subheading">{assignment.workOrderTitle}</Text>
        <Text variant="caption">
          {formatDateTimeRange(assignment.start, assignment.end)}
        </Text>
      </Stack>
      <Row>
        <Button
          fill
          isCompact
          variant="secondary"
          label="Cancel job"
          aria-label={`Cancel ${assignment.workOrderTitle}`}
          onPress={() => cancelAssignments([assignment])}
        />
        <Button
          fill
          isCompact
          label="Reassign"
          aria-label={`Reassign ${assignment.workOrderTitle}`}
          onPress={() =>
            openOverlay(MoveSheet, {assignment, isReassigning: true})
          }
        />
      </Row>
    </Card>
  );

  const footer = (
    <Row>
      {assignments?.length > 1 && (
        <Button
          fill
          variant="danger"
          label="Cancel all"
          onPress={() => cancelAssignments(assignments)}
        />
      )}
      <Button
        fill
        variant={isCleared ? 'primary' : 'secondary'}
        label={isCleared ? 'Done' : 'Decide later'}
        onPress={close}
      />
    </Row>
  );

  return (
    <BottomSheet
      title="Jobs during this time off"
      subtitle="The time off is saved. Reassign or cancel each job."
      footer={footer}>
      <QueryState query={{data: assignments, error, refetch}} isCompact>
        {items => items.map(renderAssignment)}
      </QueryState>
      {isCleared && (
        <EmptyState
          isCompact
          icon={CircleCheck}
          tone="success"
          title="No jobs are left on these days"
        />
      )}
    </BottomSheet>
  );
};

export default AffectedJobsSheet;
