import moment from 'moment-timezone';

/** Formats "America/Los_Angeles" as "Los Angeles (America)". */
export const formatTimeZone = name => {
  const [region, ...locations] = name.replace(/_/g, ' ').split('/');
  return locations.length > 0
    ? `${locations.reverse().join(', ')} (${region})`
    : region;
};

/** Returns the zones that a country uses, without their aliases, plus `currentZone`. */
export const listTimeZoneOptions = currentZone => {
  const names = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set([...names, currentZone])]
    .map(name => ({value: name, label: formatTimeZone(name)}))
    .sort((left, right) => (left.label < right.label ? -1 : 1));
};
