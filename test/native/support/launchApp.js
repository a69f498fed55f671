import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { AppRegistry, AppState } from 'react-native';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index.js');
const RootComponent = registerComponent.mock.calls.find(([name]) => name === 'main')[1]();

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  Linking.openURL.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
});

export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the component that the real index.js registers. */
export async function launchApp() {
  render(<RootComponent />);
  await screen.findByTestId('nearest-stop');
  await advanceTime();
}

export async function emitEvent(element, eventName, nativeEvent = {}) {
  fireEvent(element, eventName, {
    nativeEvent,
    persist() {},
    preventDefault() {},
    isDefaultPrevented: () => true,
  });
  await advanceTime();
}

export async function tapButtons(...names) {
  for (const name of names) await emitEvent(screen.getByRole('button', { name }), 'press');
}

export function emitMapReady() {
  return emitEvent(screen.getByTestId('map'), 'mapReady');
}

export function emitPosition(latitude, longitude) {
  const [, onLocation] = Location.watchPositionAsync.mock.lastCall;
  return act(async () => onLocation({ coords: { latitude, longitude } }));
}

export function emitConnection(state) {
  const [onChange] = NetInfo.addEventListener.mock.lastCall;
  return act(async () => onChange(state));
}

export function emitAppState(state) {
  AppState.currentState = state;
  return act(async () => {
    for (const [, onChange] of AppState.addEventListener.mock.calls) onChange(state);
  });
}
