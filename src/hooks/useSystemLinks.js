import compact from 'lodash-es/compact';
import {useDevice} from '~providers/DeviceProvider';
import useAction from './useAction';

const EXTENSION_PATTERN = /(?:ext\.?|x)\s*(?=\d)/i;

// A comma makes the dialer pause before an extension.
const buildCallUrl = phone => {
  const parts = phone
    .split(EXTENSION_PATTERN)
    .map(part => part.replace(/[^\d+]/g, ''));
  return `tel:${compact(parts).join(',')}`;
};

/** Returns the functions that hand a phone number, email address or site to the system's apps. */
const useSystemLinks = () => {
  const {systemBrowser} = useDevice();
  const [callNumber] = useAction(phone =>
    systemBrowser.openUrl(buildCallUrl(phone)),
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
