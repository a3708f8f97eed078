import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import {Badge, Button, Group, ListRow, SectionHeader} from '~components';
import usePermissions from '~hooks/usePermissions';
import {useDevice} from '~providers/DeviceProvider';

const PERMISSIONS = [
  {
    adapterName: 'notifier',
    icon: Bell,
    title: 'Notifications',
    purpose: 'New jobs and reminders',
    canRequest: true,
  },
  {
    adapterName: 'geolocation',
    icon: MapPin,
    title: 'Location',
    purpose: 'Offers to start time on site',
    canRequest: true,
  },
  {
    adapterName: 'photoPicker',
    icon: Camera,
    title: 'Camera',
    purpose: 'Photos for updates',
  },
];
const ADAPTER_NAMES = PERMISSIONS.map(({adapterName}) => adapterName);

const BADGES = {
  granted: {tone: 'success', label: 'On'},
  denied: {tone: 'danger', label: 'Off'},
  undetermined: {tone: 'neutral', label: 'Not asked'},
};

const Permissions = () => {
  const {systemBrowser} = useDevice();
  const {permissions, requestPermission} = usePermissions(ADAPTER_NAMES);
  const openSettings = () => systemBrowser.openSettings();

  const renderPermission = ({
    adapterName,
    icon,
    title,
    purpose,
    canRequest,
  }) => {
    const state = permissions[adapterName];
    const isRequestable = canRequest && state === 'undetermined';
    return (
      <ListRow
        key={adapterName}
        icon={icon}
        title={title}
        subtitle={purpose}
        subtitleLines={2}
        onPress={state === 'denied' ? openSettings : undefined}
        trailing={state && !isRequestable && <Badge {...BADGES[state]} />}
        trailingControl={
          isRequestable && (
            <Button
              isCompact
              variant="tonal"
              label="Allow"
              aria-label={`Allow ${title.toLowerCase()}`}
              onPress={() => requestPermission(adapterName)}
            />
          )
        }
      />
    );
  };

  return (
    <>
      <SectionHeader
        title="Permissions"
        action={{label: 'Open Settings', onPress: openSettings}}
      />
      <Group>{PERMISSIONS.map(renderPermission)}</Group>
    </>
  );
};

export default Permissions;
