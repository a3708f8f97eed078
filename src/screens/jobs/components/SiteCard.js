import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation from 'lucide-react-native/icons/navigation';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {
  Avatar,
  CallButton,
  Group,
  IconButton,
  ListRow,
  PermissionBanner,
} from '~components';
import {hasCoordinates, SITE_RADIUS_METERS} from '~domain/geofence';
import useAction from '~hooks/useAction';
import useSaveSiteLocation from '~hooks/jobs/useSaveSiteLocation';
import {useDevice} from '~providers/DeviceProvider';
import {joinDetails} from '~utils/textFormat';

/** The site's map and address, and the client. */
const SiteCard = ({job: {workOrder, project, client}}) => {
  const {systemBrowser, WorkSiteMap} = useDevice();
  const {address, lat, lng} = workOrder;
  const isLocated = hasCoordinates(workOrder);
  const [openMap] = useAction(() => systemBrowser.openMap({address, lat, lng}));
  const {saveSiteLocation, isSaving, isDenied} = useSaveSiteLocation(workOrder);

  return (
    <>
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
          subtitle={project.name}
          trailingControl={
            (Boolean(address) || isLocated) && (
              <IconButton
                variant="tonal"
                icon={Navigation}
                label="Open in maps"
                onPress={openMap}
              />
            )
          }
        />
        <ListRow
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={joinDetails(client.companyName || 'Client', client.phone)}
          subtitleLines={2}
          trailingControl={
            Boolean(client.phone) && (
              <CallButton label="Call client" phone={client.phone} />
            )
          }
        />
        {!isLocated && (
          <ListRow
            icon={LocateFixed}
            title="Save site location"
            subtitle="Adds the map for the whole crew"
            subtitleLines={2}
            trailing={isSaving && <ActivityIndicator />}
            hasChevron={!isSaving}
            onPress={saveSiteLocation}
          />
        )}
      </Group>
      {isDenied && (
        <PermissionBanner message="Allow location access to save where the site is." />
      )}
    </>
  );
};

const styles = StyleSheet.create({map: {height: 120}});

export default SiteCard;
