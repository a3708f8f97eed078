import round from 'lodash-es/round';
import {hasCoordinates} from './geofence';

// About 11 cm.
const DECIMAL_PLACES = 6;

const DECIMAL = String.raw`[-+]?\d+(?:\.\d+)?`;
const COMMA_DECIMAL = String.raw`[-+]?\d+,\d+`;
const DEGREES = String.raw`(\d+(?:\.\d+)?)°?\s*(?:(\d+(?:\.\d+)?)['′’]\s*)?(?:(\d+(?:\.\d+)?)["″”]\s*)?`;

// Each captures the latitude and the longitude. In a Google Maps link, the
// place ("!3d…!4d…") comes before the centre of the view ("@…").
const PAIR_PATTERNS = [
  new RegExp(String.raw`^\(?(${DECIMAL})(?:\s*[,;]\s+|\s+)(${DECIMAL})\)?$`),
  /^\(?([-+]?\d+\.\d+)[,;]([-+]?\d+\.\d+)\)?$/,
  new RegExp(
    String.raw`^(${COMMA_DECIMAL})(?:\s*[,;]\s+|\s+|;)(${COMMA_DECIMAL})$`,
  ),
  new RegExp(`!3d(${DECIMAL})!4d(${DECIMAL})`),
  new RegExp(
    `(?:^geo:|/@|[?&](?:q|query|ll|coordinate)=)(${DECIMAL})(?:,|%2C)(${DECIMAL})`,
    'i',
  ),
];
const HEMISPHERE_PATTERN = new RegExp(
  String.raw`^${DEGREES}([NS])[\s,]*${DEGREES}([EW])$`,
  'i',
);

const toSignedDegrees = ([degrees, minutes = 0, seconds = 0, hemisphere]) =>
  (/[SW]/i.test(hemisphere) ? -1 : 1) *
  (Number(degrees) + minutes / 60 + seconds / 3600);

const findPair = text => {
  const hemisphereMatch = text.match(HEMISPHERE_PATTERN);
  if (hemisphereMatch) {
    return [hemisphereMatch.slice(1, 5), hemisphereMatch.slice(5)].map(
      toSignedDegrees,
    );
  }
  return PAIR_PATTERNS.map(pattern => text.match(pattern))
    .find(Boolean)
    ?.slice(1)
    .map(number => Number(number.replace(',', '.')));
};

/** Reads `{lat, lng}` from what a maps app copies: decimals, degrees or a full link. Otherwise null. */
export const parseCoordinates = text => {
  const [lat, lng] = findPair(text.trim().replaceAll('−', '-')) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? {lat: round(lat, DECIMAL_PLACES), lng: round(lng, DECIMAL_PLACES)}
    : null;
};

/** Formats a site's coordinates as "45.5191, -122.6757", or as "" if it has none. */
export const formatCoordinates = site =>
  hasCoordinates(site)
    ? [site.lat, site.lng].map(value => round(value, DECIMAL_PLACES)).join(', ')
    : '';
