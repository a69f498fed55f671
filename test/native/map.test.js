import { screen, within } from '@testing-library/react-native';
import { Image, Modal, Platform } from 'react-native';
import MapView, { Callout, Marker } from 'react-native-maps';
import { getPinImage } from '../../src/constants/pinImages.js';
import {
  emitConnection,
  emitEvent,
  emitMapReady,
  emitPosition,
  launchApp,
  tapButtons,
} from './support/launchApp.js';

const OFFLINE_BANNER = 'Offline – map background unavailable.';
const LOCAL_REGION = { latitude: 42, longitude: -104, latitudeDelta: 0.5, longitudeDelta: 0.5 };

beforeEach(launchApp);

async function showOldReportPin() {
  await emitMapReady();
  await emitEvent(screen.getByTestId('map'), 'regionChangeComplete', { region: LOCAL_REGION });
  return screen.UNSAFE_getByType(Marker);
}

test('the List does not wait for the map or for a position', async () => {
  await tapButtons('List');
  expect(screen.getByText('7 locations')).toBeOnTheScreen();
});

test('an old report has the outlined image, as a prop on Android and a child on iOS', async () => {
  const marker = await showOldReportPin();
  const image = getPinImage({ category: 'outfitter', status: 'allowed', isOld: true });
  const images = {
    prop: marker.props.image,
    child: within(marker).UNSAFE_queryByType(Image)?.props.source,
  };
  expect(images).toEqual(Platform.select({ android: { prop: image }, ios: { child: image } }));
});

test('a region with the negative span of the antimeridian still updates the markers', async () => {
  await emitMapReady();
  const region = { latitude: 60, longitude: -175, latitudeDelta: 20, longitudeDelta: -330 };
  await emitEvent(screen.getByTestId('map'), 'regionChangeComplete', { region });
  expect(screen.getByText('No stops in this view.')).toBeOnTheScreen();
});

test('a covered map stays mounted only on iOS', async () => {
  await tapButtons('List');
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('a callout tap opens Detail', async () => {
  await emitEvent(within(await showOldReportPin()).UNSAFE_getByType(Callout), 'press');
  expect(screen.getByText('Summary of a report on example.com')).toBeOnTheScreen();
});

test('a cluster stops tracking changes once it is laid out', async () => {
  await emitMapReady();
  const cluster = screen.getByTestId('cluster');
  expect(cluster.props.tracksViewChanges).toBe(true);
  await emitEvent(within(cluster).getByText(/^\d$/), 'layout');
  expect(screen.getByTestId('cluster').props.tracksViewChanges).toBe(false);
});

test('a fix that arrives before the map is ready moves the map once it is', async () => {
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
  await emitPosition(40, -100);
  expect(animateToRegion).not.toHaveBeenCalled();
  await emitMapReady();
  expect(animateToRegion.mock.calls).toMatchObject([
    [{ latitude: 40, longitude: -100 }, expect.any(Number)],
  ]);
});

test('a slow fix does not move a map that the traveller has touched', async () => {
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
  await emitMapReady();
  await emitEvent(screen.getByTestId('map'), 'startShouldSetResponderCapture');
  await emitPosition(40, -100);
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('offline, the map draws borders under the banner', async () => {
  await emitMapReady();
  await emitConnection({ isConnected: false, isInternetReachable: false });
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getAllByTestId('border-line').length).toBeGreaterThan(50);
});

test('unknown reachability is not offline', async () => {
  await emitConnection({ isConnected: true, isInternetReachable: null });
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('failed reachability is offline only on Android, which measures it natively', async () => {
  await emitConnection({ isConnected: true, isInternetReachable: false });
  expect(screen.queryAllByText(OFFLINE_BANNER)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('the back button closes a sheet', async () => {
  await tapButtons('Categories');
  await emitEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('What the pins mean')).toBeNull();
});

test('the pin picker moves without animation on iOS, as the main map does', async () => {
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
  await emitPosition(40, -100);
  await tapButtons('Add a location', 'Use my position');
  const [, durationMs] = animateToRegion.mock.lastCall;
  expect(durationMs).toBe(Platform.select({ ios: 0, android: 300 }));
});
