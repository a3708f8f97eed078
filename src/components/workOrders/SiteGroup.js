import Navigation from 'lucide-react-native/icons/navigation';
import {StyleSheet} from 'react-native';
import {Group, IconButton, ListRow} from '~components';
import {hasCoordinates, SITE_RADIUS_METERS} from '~domain/geofence';
import useSystemLinks from '~hooks/useSystemLinks';
import {useDevice} from '~providers/DeviceProvider';

/** A Group of the work order's map and address, then `children`. Other props go to the address row. */
const SiteGroup = ({workOrder, children, ...addressProps}) => {
  const {WorkSiteMap} = useDevice();
  const {openMap} = useSystemLinks();
  const {address, lat, lng} = workOrder;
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
        title={address || 'No address given'}
        titleLines={0}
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
        {...addressProps}
      />
      {children}
    </Group>
  );
};

const styles = StyleSheet.create({map: {height: 120}});

export default SiteGroup;
