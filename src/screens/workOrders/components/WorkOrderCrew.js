import {
  Avatar,
  Badge,
  Card,
  Group,
  ListRow,
  SectionHeader,
  Text,
} from '~components';
import {formatDuration} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';

const describeHours = ({workedSeconds, assignedSeconds}) =>
  joinDetails(
    workedSeconds > 0 && `${formatDuration(workedSeconds)} worked`,
    assignedSeconds > 0
      ? `${formatDuration(assignedSeconds)} assigned`
      : 'not assigned',
  );

const WorkOrderCrew = ({workOrder: {crew, assignedSeconds}}) => (
  <>
    <SectionHeader
      title="Crew"
      detail={
        assignedSeconds > 0
          ? `${formatDuration(assignedSeconds)} assigned`
          : undefined
      }
    />
    {crew.length === 0 ? (
      <Card>
        <Text color="textSecondary">Nobody is assigned to this yet.</Text>
      </Card>
    ) : (
      <Group>
        {crew.map(member => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={describeHours(member)}
            subtitleLines={2}
            trailing={
              member.hasRunningTimer && <Badge tone="success" label="Working" />
            }
          />
        ))}
      </Group>
    )}
  </>
);

export default WorkOrderCrew;
