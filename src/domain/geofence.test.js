import {
  computeDistanceMeters,
  hasCoordinates,
  hasLeftSite,
  isAtSite,
} from './geofence';

const METERS_PER_DEGREE = 111195;
const SITE = {lat: 45.52, lng: -122.68};

const buildPosition = (distanceMeters, accuracy) => ({
  lat: SITE.lat + distanceMeters / METERS_PER_DEGREE,
  lng: SITE.lng,
  accuracy,
});

test('measures across the antimeridian', () => {
  expect(
    computeDistanceMeters({lat: 0, lng: 179.9995}, {lat: 0, lng: -179.9995}),
  ).toBeCloseTo(111, 0);
});

test('shortens a degree of longitude with latitude', () => {
  expect(
    computeDistanceMeters({lat: 60, lng: 0}, {lat: 60, lng: 0.002}),
  ).toBeCloseTo(111, 0);
});

test('counts latitude 0 as a coordinate', () => {
  expect(hasCoordinates({lat: 0, lng: 0})).toBe(true);
});

test.each([
  [149, 10, true],
  [151, 10, false],
  [0, 151, false],
])(
  'at %i m with %i m accuracy, isAtSite is %s',
  (meters, accuracy, expected) => {
    expect(isAtSite(buildPosition(meters, accuracy), SITE)).toBe(expected);
  },
);

test.each([
  [200, 10, false],
  [300, 10, true],
  [1000, 2000, false],
])(
  'at %i m with %i m accuracy, hasLeftSite is %s',
  (meters, accuracy, expected) => {
    expect(hasLeftSite(buildPosition(meters, accuracy), SITE)).toBe(expected);
  },
);
