import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {ActivityIndicator} from 'react-native';
import {Avatar, CallButton, ListRow, PermissionBanner} from '~components';
import SiteGroup from '~components/workOrders/SiteGroup';
import {hasCoordinates} from '~domain/geofence';
import useSaveSiteLocation from '~hooks/jobs/useSaveSiteLocation';
import {joinDetails} from '~utils/textFormat';

/** The site's map and address, and the client. */
const SiteCard = ({job: {workOrder, project, client}}) => {
  const isLocated = hasCoordinates(workOrder);
  const {saveSiteLocation, isSaving, isDenied} = useSaveSiteLocation(workOrder);

  return (
    <>
      <SiteGroup workOrder={workOrder} subtitle={project.name}>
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
            trailing={isSaving && <ActivityIndicator aria-label="Saving" />}
            hasChevron={!isSaving}
            onPress={saveSiteLocation}
          />
        )}
      </SiteGroup>
      {isDenied && (
        <PermissionBanner message="Allow location access to save where the site is." />
      )}
    </>
  );
};

export default SiteCard;
