import {useDevice} from '~providers/DeviceProvider';
import Banner from '../common/Banner';

/** Explains a denied permission and links to the system's Settings. */
const PermissionBanner = ({message}) => {
  const {systemBrowser} = useDevice();

  return (
    <Banner
      tone="warning"
      message={message}
      action={{
        label: 'Open Settings',
        onPress: () => systemBrowser.openSettings(),
      }}
    />
  );
};

export default PermissionBanner;
