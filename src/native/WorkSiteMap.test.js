import {fireEvent, render, screen} from '@testing-library/react-native';
import MapView, {Circle, Marker} from 'react-native-maps';
import WorkSiteMap from './WorkSiteMap';

jest.mock('react-native-maps', () => {
  const {Component} = require('react');
  const {View} = require('react-native');
  class MockMapView extends Component {
    render() {
      return <View {...this.props} />;
    }
  }
  MockMapView.prototype.animateToRegion = jest.fn();
  return {
    __esModule: true,
    default: MockMapView,
    Circle: 'Circle',
    Marker: 'Marker',
  };
});

const {animateToRegion} = MapView.prototype;

const pressMap = (latitude, longitude) =>
  fireEvent.press(screen.getByLabelText('Map of the site'), {
    nativeEvent: {coordinate: {latitude, longitude}},
  });

beforeEach(() => animateToRegion.mockClear());

test('draws the radius around the site', () => {
  render(<WorkSiteMap lat={51.5} lng={0} radiusMeters={150} />);
  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: {latitude: 51.5, longitude: 0},
    radius: 150,
  });
});

test('draws no marker without coordinates', () => {
  render(<WorkSiteMap onPickLocation={jest.fn()} />);
  expect(screen.UNSAFE_queryByType(Marker)).toBeNull();
});

test('reports a pressed location', () => {
  const onPickLocation = jest.fn();
  render(<WorkSiteMap onPickLocation={onPickLocation} />);
  pressMap(40, -105);
  expect(onPickLocation).toHaveBeenCalledWith({lat: 40, lng: -105});
});

test('keeps the camera after a pressed location', () => {
  render(<WorkSiteMap onPickLocation={jest.fn()} />);
  pressMap(40, -105);
  screen.rerender(
    <WorkSiteMap lat={40} lng={-105} onPickLocation={jest.fn()} />,
  );
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('moves the camera to coordinates from the parent', () => {
  render(<WorkSiteMap />);
  screen.rerender(<WorkSiteMap lat={40} lng={-105} />);
  expect(animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({latitude: 40, longitude: -105}),
  );
});
