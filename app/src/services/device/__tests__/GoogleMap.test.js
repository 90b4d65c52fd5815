import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {View} from 'react-native';
import {GoogleMap} from '../map/GoogleMap';

const mockAnimateToRegion = jest.fn();
const mockSetCoordinates = jest.fn();

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = require('react');
  const {View: MockView} = require('react-native');
  function Marker({ref, ...props}) {
    useImperativeHandle(ref, () => ({setCoordinates: mockSetCoordinates}));
    return <MockView {...props} />;
  }
  function MapView({ref, ...props}) {
    useImperativeHandle(ref, () => ({animateToRegion: mockAnimateToRegion}));
    return <MockView {...props} />;
  }
  return {__esModule: true, default: MapView, Marker};
});
jest.useFakeTimers();

const region = {lat: 21.15, lon: 79.09, latDelta: 0.01, lonDelta: 0.02};
const coordinate = {latitude: 21.2, longitude: 79.1};
const marker = {
  id: 'pin',
  lat: 21.15,
  lon: 79.09,
  accessibilityLabel: 'Pin',
  view: <View />,
};

const createMap = props => (
  <GoogleMap initialRegion={region} accessibilityLabel="Map" {...props} />
);
const emitEvent = (label, name, event) =>
  fireEvent(screen.getByLabelText(label), name, event);

test.each([
  ['press', [[{lat: 21.2, lon: 79.1}]]],
  ['marker-press', []],
])('a map event with action %s reports the points %j', (action, expected) => {
  const onPress = jest.fn();
  render(createMap({onPress}));

  emitEvent('Map', 'press', {nativeEvent: {action, coordinate}});

  expect(onPress.mock.calls).toEqual(expected);
});

test('a movement reports the new region', () => {
  const onRegionChange = jest.fn();
  render(createMap({onRegionChange}));

  emitEvent('Map', 'regionChangeComplete', {
    ...coordinate,
    latitudeDelta: 0.01,
    longitudeDelta: 0.02,
  });

  expect(onRegionChange).toHaveBeenCalledWith({
    ...region,
    lat: 21.2,
    lon: 79.1,
  });
});

test('only the last move requested before the map is ready takes place', () => {
  const ref = createRef();
  render(createMap({ref}));
  ref.current.animateToRegion({...region, lat: 22});
  ref.current.animateToRegion({...region, lat: 23});

  emitEvent('Map', 'mapReady');

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [expect.objectContaining({latitude: 23})],
  ]);
});

test('a dropped marker returns when the caller keeps its position', () => {
  render(createMap({markers: [{...marker, onDragEnd() {}}]}));

  emitEvent('Pin', 'dragEnd', {nativeEvent: {coordinate}});

  expect(mockSetCoordinates).toHaveBeenCalledWith({
    latitude: 21.15,
    longitude: 79.09,
  });
});

test('a drawn marker is not rasterized again', () => {
  render(createMap({markers: [marker]}));

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Pin')).toHaveProp('tracksViewChanges', false);
});

test('a new version of a marker is rasterized', () => {
  render(createMap({markers: [marker]}));
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(createMap({markers: [{...marker, version: 2}]}));

  expect(screen.getByLabelText('Pin')).toHaveProp('tracksViewChanges', true);
});
