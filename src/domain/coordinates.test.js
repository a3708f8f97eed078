import {formatCoordinates, parseCoordinates} from './coordinates';

describe('parseCoordinates', () => {
  test.each([
    '45.5191, -122.6757',
    ' 45.5191,-122.6757 ',
    '45.5191 −122.6757',
    '(45.51910004, -122.67570004)',
    '45,5191; -122,6757',
    '45,5191, -122,6757',
    '45.5191° N, 122.6757° W',
    `45°31'08.76"N 122°40'32.52"W`,
    'geo:45.5191,-122.6757',
    'https://maps.apple.com/?ll=45.5191,-122.6757&q=Site',
    'https://www.google.com/maps/search/?api=1&query=45.5191%2C-122.6757',
    'https://www.google.com/maps/@45.5191,-122.6757,17z',
    'https://www.google.com/maps/place/Site/@45.6,-122.7,12z/data=!3d45.5191!4d-122.6757',
  ])('reads %s', text => {
    expect(parseCoordinates(text)).toEqual({lat: 45.5191, lng: -122.6757});
  });

  test.each([
    '',
    '45.5191',
    '45,51',
    '418 Alder St',
    '-122.6757, 45.5191',
    '45.5, 181',
    'https://maps.app.goo.gl/abc123',
  ])('refuses "%s"', text => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('formatCoordinates', () => {
  test('gives text that parses to the same place', () => {
    const site = {lat: 0, lng: -78};

    expect(parseCoordinates(formatCoordinates(site))).toEqual(site);
  });

  test('is empty for a site with no coordinates', () => {
    expect(formatCoordinates({address: '418 Alder St'})).toBe('');
  });
});
