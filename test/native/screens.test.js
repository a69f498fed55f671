import { screen, within } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { bundledData } from '../../src/device/bundledData.js';
import { emitConnection, emitMapReady, launchApp, tapButtons } from './support/launchApp.js';

beforeEach(launchApp);

test('a form’s Send button is inside the safe area and above the keyboard', async () => {
  await tapButtons('Add a location');
  const keyboardArea = screen.UNSAFE_getByType(KeyboardAvoidingView);
  const safeArea = within(keyboardArea).UNSAFE_getByType(SafeAreaView);
  expect(keyboardArea.props.behavior).toBe('padding');
  expect(within(safeArea).getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

test('a render error shows a recovery screen that restarts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const loadBorders = jest.spyOn(bundledData, 'loadBorders').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await emitMapReady();
  await emitConnection({ isConnected: false });
  loadBorders.mockRestore();
  consoleError.mockRestore();

  await tapButtons('Restart Nightlot');
  expect(screen.getByTestId('nearest-stop')).toBeOnTheScreen();
});
