import {showBanner} from './banner';
import {showPermissionSettings} from './permissions';

/** Maps the page's URL to the link that would have opened the app. */
function readInitialUrl(authRedirectUri) {
  const {href, pathname, search} = location;
  if (href.startsWith(authRedirectUri)) {
    // The code is single-use, so a reload must not deliver it again.
    history.replaceState(null, '', '/');
    return href;
  }
  return pathname === '/' ? null : `crewsquare:/${pathname}${search}`;
}

export function createSystemBrowser({authRedirectUri}) {
  const initialUrl = readInitialUrl(authRedirectUri);
  return {
    async openUrl(url) {
      if (url.startsWith('http')) {
        location.assign(url);
      } else {
        showBanner({title: 'A phone would open', body: url});
      }
    },
    async openMap({address, lat, lng}) {
      const body = address || `${lat}, ${lng}`;
      showBanner({title: 'A phone would open Maps', body});
    },
    openSettings: async () => showPermissionSettings(),
    getInitialUrl: async () => initialUrl,
    // A page's URL arrives as the initial one. This event reaches the running app.
    onUrl(listener) {
      const handleEvent = event => listener(event.detail);
      window.addEventListener('deeplink', handleEvent);
      return () => window.removeEventListener('deeplink', handleEvent);
    },
  };
}
