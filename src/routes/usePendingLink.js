import {useCallback, useEffect, useState} from 'react';
import {useConfig, useDevice} from '~providers/DeviceProvider';
import {getLinkPath} from './links';

/**
 * Returns [link, clearLink]: the latest deep link or tapped notice, kept until
 * the navigator can open it, which may be after signing in.
 */
const usePendingLink = () => {
  const {systemBrowser, notifier, crashReporter} = useDevice();
  const {authRedirectUri} = useConfig();
  const [link, setLink] = useState(null);

  useEffect(() => {
    const receiveLink = url => {
      // The session consumes the return from sign-in.
      if (url && getLinkPath(url) && !url.startsWith(authRedirectUri)) {
        setLink(url);
      }
    };
    systemBrowser.getInitialUrl().then(receiveLink, crashReporter.recordError);
    notifier.getInitialLink().then(receiveLink, crashReporter.recordError);
    const unsubscribeUrl = systemBrowser.onUrl(receiveLink);
    const unsubscribePress = notifier.onPress(receiveLink);
    return () => {
      unsubscribeUrl();
      unsubscribePress();
    };
  }, [authRedirectUri, crashReporter, notifier, systemBrowser]);

  return [link, useCallback(() => setLink(null), [])];
};

export default usePendingLink;
