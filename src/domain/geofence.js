export const SITE_RADIUS_METERS = 150;

// The margin keeps a drifting fix at the edge from counting as a new arrival.
const DEPARTURE_DISTANCE_METERS = 250;
const EARTH_RADIUS_METERS = 6371000;

const toRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the great-circle distance between two `{lat, lng}` points. */
export const computeDistanceMeters = (from, to) => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
};

export const hasCoordinates = site => typeof site.lat === 'number';

/** Reports whether the fix is fine enough to place the phone at a site. */
export const isAccurate = position => position.accuracy <= SITE_RADIUS_METERS;

export const isAtSite = (position, site) =>
  isAccurate(position) &&
  computeDistanceMeters(position, site) <= SITE_RADIUS_METERS;

export const hasLeftSite = (position, site) =>
  computeDistanceMeters(position, site) - position.accuracy >
  DEPARTURE_DISTANCE_METERS;
