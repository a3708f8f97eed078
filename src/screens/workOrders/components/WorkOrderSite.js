import {useNavigation} from '@react-navigation/native';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import MapPin from 'lucide-react-native/icons/map-pin';
import {ListRow} from '~components';
import SiteGroup from '~components/workOrders/SiteGroup';
import {hasCoordinates} from '~domain/geofence';
import {PROJECT_STATUSES} from '~domain/projects';

/** The site's map and address, and the way to the project. */
const WorkOrderSite = ({workOrder}) => {
  const {navigate} = useNavigation();
  const {projectId} = workOrder;

  return (
    <SiteGroup
      workOrder={workOrder}
      icon={MapPin}
      iconTone="neutral"
      subtitle={!hasCoordinates(workOrder) && 'Not pinned on the map yet'}
      subtitleLines={2}>
      <ListRow
        icon={FolderKanban}
        iconTone="neutral"
        title={workOrder.projectName}
        subtitle={
          workOrder.projectArchivedAt
            ? 'Archived'
            : PROJECT_STATUSES[workOrder.projectStatus].label
        }
        hasChevron
        onPress={() =>
          navigate('ProjectDetail', {projectId, part: 'workOrders'})
        }
      />
    </SiteGroup>
  );
};

export default WorkOrderSite;
