import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import MapPin from 'lucide-react-native/icons/map-pin';
import {AvatarStack, Card, IconText, Row, Stack, Text} from '~components';
import useFormat from '~hooks/useFormat';
import JobBadge from './JobBadge';

const JobCard = ({job, isToday, isSelected, onPress}) => {
  const {formatTimeRange} = useFormat();
  const {workOrder, project, crew} = job;

  return (
    <Card gap="xs" isSelected={isSelected} onPress={onPress}>
      <Row spread wrap>
        <Text variant="label">{formatTimeRange(job.start, job.end)}</Text>
        <JobBadge job={job} isToday={isToday} />
      </Row>
      <Text variant="heading" numberOfLines={2}>
        {workOrder.title}
      </Text>
      <Row>
        <Stack fill gap="none">
          <IconText icon={FolderKanban}>{project.name}</IconText>
          {Boolean(workOrder.address) && (
            <IconText icon={MapPin}>{workOrder.address}</IconText>
          )}
        </Stack>
        <AvatarStack names={crew.map(member => member.name)} />
      </Row>
    </Card>
  );
};

export default JobCard;
