import {useNavigation} from '@react-navigation/native';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import {StyleSheet} from 'react-native';
import {Group, IconButton, ListRow} from '~components';
import {hasCoordinates, SITE_RADIUS_METERS} from '~domain/geofence';
import {PROJECT_STATUSES} from '~domain/projects';
import useSystemLinks from '~hooks/useSystemLinks';
import {useDevice} from '~providers/DeviceProvider';

/** The site's map and address, and the way to the project. */
const WorkOrderSite = ({workOrder}) => {
  const {navigate} = useNavigation();
  const {WorkSiteMap} = useDevice();
  const {openMap} = useSystemLinks();
  const {address, lat, lng, projectId} = workOrder;
  const isLocated = hasCoordinates(workOrder);

  return (
    <Group>
      {isLocated && WorkSiteMap && (
        <WorkSiteMap
          lat={lat}
          lng={lng}
          radiusMeters={SITE_RADIUS_METERS}
          style={styles.map}
        />
      )}
      <ListRow
        icon={MapPin}
        iconTone="neutral"
        title={address || 'No address given'}
        titleLines={0}
        subtitle={!isLocated && 'Not pinned on the map yet'}
        subtitleLines={2}
        trailingControl={
          (Boolean(address) || isLocated) && (
            <IconButton
              variant="tonal"
              icon={Navigation}
              label="Open in maps"
              onPress={() => openMap({address, lat, lng})}
            />
          )
        }
      />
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
    </Group>
  );
};

const styles = StyleSheet.create({map: {height: 120}});

export default WorkOrderSite;
