import {Linking, Platform} from 'react-native';

const buildMapUrl = ({address, lat, lng}) => {
  const coordinates =
    Number.isFinite(lat) && Number.isFinite(lng) ? `${lat},${lng}` : null;
  if (Platform.OS === 'android') {
    return `geo:0,0?q=${coordinates ?? encodeURIComponent(address)}`;
  }
  // With `ll`, Apple Maps uses `q` as the label of the pin.
  const query = `q=${encodeURIComponent(address || coordinates)}`;
  return coordinates
    ? `https://maps.apple.com/?ll=${coordinates}&${query}`
    : `https://maps.apple.com/?${query}`;
};

export const systemBrowser = {
  openUrl: url => Linking.openURL(url),
  openMap: site => Linking.openURL(buildMapUrl(site)),
  openSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),

  onUrl: listener => {
    const subscription = Linking.addEventListener('url', event =>
      listener(event.url),
    );
    return () => subscription.remove();
  },
};
