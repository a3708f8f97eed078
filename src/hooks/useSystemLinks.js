import {useDevice} from '~providers/DeviceProvider';
import useAction from './useAction';

/** Returns the functions that hand a phone number, email address or site to the system's apps. */
const useSystemLinks = () => {
  const {systemBrowser} = useDevice();
  const [callNumber] = useAction(phone =>
    systemBrowser.openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`),
  );
  const [composeEmail] = useAction(email =>
    systemBrowser.openUrl(
      `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
    ),
  );
  const [openMap] = useAction(site => systemBrowser.openMap(site));
  return {callNumber, composeEmail, openMap};
};

export default useSystemLinks;
