import Config from 'react-native-config';
import {version} from '../../app.json';

/** Reads the settings that the native build copied from `.env.mobile`. */
export const loadConfig = () => {
  const apiUrl = Config.API_URL ?? '';
  const urlPattern = __DEV__ ? /^https?:\/\/[^/]/ : /^https:\/\/[^/]/;
  if (!urlPattern.test(apiUrl)) {
    const schemes = __DEV__ ? 'http:// or https://' : 'https://';
    throw new Error(
      `API_URL in .env.mobile must start with ${schemes}, got "${apiUrl}"`,
    );
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    authRedirectUri: 'crewsquare://auth/callback',
    appVersion: version,
  };
};
