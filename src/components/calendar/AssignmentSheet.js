import {useNavigation} from '@react-navigation/native';
import uniq from 'lodash-es/uniq';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import {
  Banner,
  BottomSheet,
  Button,
  Group,
  IconText,
  ListRow,
  Stack,
} from '~components';
import {isCancelled, listRemainingAssignments} from '~domain/assignments';
import {hasOverlap} from '~domain/assignmentWindows';
import {hasEnded} from '~domain/jobs';
import {countSecondsBetween} from '~domain/localDate';
import useAssignment from '~hooks/calendar/useAssignment';
import useAssignmentActions from '~hooks/calendar/useAssignmentActions';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import useNow from '~hooks/useNow';
import useOverlay from '~hooks/useOverlay';
import {formatCount, formatDuration} from '~utils/numberFormat';
import {formatList, joinDetails} from '~utils/textFormat';
import ConflictBanner from './ConflictBanner';
import DeliveryRow from './DeliveryRow';
import MoveSheet from './MoveSheet';
import ShiftSheet from './ShiftSheet';

const listColleagueNames = (assignments, assignment) =>
  uniq(
    assignments
      .filter(other => other.employeeId !== assignment.employeeId)
      .filter(other => hasOverlap(other, assignment))
      .map(other => other.employeeName),
  );

/** An assignment's details and what can be done with it. */
const AssignmentSheet = ({assignment: opened, close}) => {
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const {timeZone} = useCompany();
  const {formatDateTimeRange} = useFormat();
  const now = useNow();
  const {cancelAssignments} = useAssignmentActions();
  const {assignment, workOrderAssignments = []} = useAssignment(opened);
  const {workOrderId, workOrderTitle, projectName, address, start, end} =
    assignment;
  const colleagueNames = listColleagueNames(workOrderAssignments, assignment);
  const remaining = listRemainingAssignments(
    workOrderAssignments,
    assignment,
    now,
    timeZone,
  );

  // Each action takes over from this sheet.
  const closeAndRun = action => () => {
    close();
    action();
  };

  if (isCancelled(assignment)) {
    return (
      <BottomSheet title={workOrderTitle} subtitle={projectName}>
        <Banner
          tone="warning"
          message="This assignment has been cancelled or reassigned."
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={workOrderTitle}
      subtitle={projectName}
      footer={
        <Button
          label="Move or reassign"
          onPress={closeAndRun(() => openOverlay(MoveSheet, {assignment}))}
        />
      }>
      <Stack gap="sm">
        <IconText icon={Clock} color="text" numberOfLines={2}>
          {joinDetails(
            formatDateTimeRange(start, end),
            formatDuration(countSecondsBetween(start, end)),
          )}
        </IconText>
        {address !== '' && (
          <IconText icon={MapPin} numberOfLines={2}>
            {address}
          </IconText>
        )}
        {colleagueNames.length > 0 && (
          <IconText icon={Users} numberOfLines={2}>
            With {formatList(colleagueNames)}
          </IconText>
        )}
      </Stack>
      {!hasEnded(assignment, now) && <ConflictBanner assignment={assignment} />}
      <Group>
        <DeliveryRow assignment={assignment} now={now} />
      </Group>
      <Group>
        <ListRow
          icon={ClipboardList}
          title="Open work order"
          hasChevron
          onPress={closeAndRun(() =>
            navigation.navigate('WorkOrderDetail', {workOrderId}),
          )}
        />
        {remaining.length > 0 && (
          <ListRow
            icon={CalendarClock}
            title="Move remaining days"
            subtitle={`${formatCount(
              remaining.length,
              'assignment',
            )} of this work order`}
            hasChevron
            onPress={closeAndRun(() =>
              openOverlay(ShiftSheet, {assignments: remaining}),
            )}
          />
        )}
        <ListRow
          icon={CalendarX}
          iconTone="danger"
          title="Cancel assignment"
          titleColor="danger"
          onPress={closeAndRun(() => cancelAssignments([assignment]))}
        />
      </Group>
    </BottomSheet>
  );
};

export default AssignmentSheet;
