import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import {
  advanceTime,
  emitAppState,
  emitPosition,
  launchApp,
  tapButtons,
} from './support/launchApp.js';

const LAST_KNOWN_LOCATION = { coords: { latitude: 42, longitude: -103.9 } };

test('the last known position is used until a fix arrives', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(LAST_KNOWN_LOCATION);
  await launchApp();
  expect(screen.getByTestId('nearest-stop')).toHaveTextContent(/to youPairtown Outfitters/);
});

test('a late last known position does not replace a fix', async () => {
  Location.getLastKnownPositionAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 2000, LAST_KNOWN_LOCATION)),
  );
  await launchApp();
  await emitPosition(40, -100);
  await advanceTime(2000);
  expect(screen.getByTestId('nearest-stop')).toHaveTextContent(/to youWelcome Mart/);
});

test('the watch stops in the background', async () => {
  await launchApp();
  const subscription = await Location.watchPositionAsync.mock.results[0].value;
  await emitAppState('background');
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('returning to the foreground watches again without another prompt', async () => {
  await launchApp();
  await emitAppState('background');
  await emitAppState('active');
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('with services off, the locate button offers the settings', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await launchApp();
  await tapButtons('Show my position');
  expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  await tapButtons('Open settings');
  expect(
    Platform.select({ ios: Linking.openSettings, android: Linking.sendIntent }),
  ).toHaveBeenCalled();
});

test('services switched on later start the watch', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await launchApp();
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  await advanceTime(3000);
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
});
