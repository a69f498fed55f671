import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform, Linking as SystemLinking, TurboModuleRegistry } from 'react-native';
import { emitEvent, emitPosition, launchApp, tapButtons } from './support/launchApp.js';

beforeEach(async () => {
  await launchApp();
  await emitPosition(40, -100);
  await tapButtons(/Welcome Mart/);
});

test('Open in maps app uses the platform’s URL', async () => {
  await tapButtons('Open in maps app');
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=40.08,-99.9&q=Welcome%20Mart',
      android: 'geo:0,0?q=40.08,-99.9(Welcome%20Mart)',
    }),
  );
});

test('an installed trip planner is opened, and not its store page', async () => {
  await tapButtons('Send to trip planner');
  expect(Linking.openURL.mock.calls).toEqual([['planner://add?name=Welcome%20Mart']]);
});

test('a rejected deep link opens the platform’s store page', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));
  await tapButtons('Send to trip planner');
  expect(Linking.openURL).toHaveBeenLastCalledWith(`https://store.example/${Platform.OS}`);
});

test('a device that cannot dial shows the number', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));
  await tapButtons('Call +1 555-555-0111');
  expect(screen.getByText(/The number is \+1 555-555-0111/)).toBeOnTheScreen();
});

describe('Street View', () => {
  beforeEach(() => tapButtons('Street View'));

  test.each([
    ['https://imagery.example/next', true],
    ['intent://scan#Intent;end', false],
    ['tel:5550100', false],
    ['file:///example.txt', false],
  ])('a navigation to %s is allowed: %s', async (url, isAllowed) => {
    await emitEvent(screen.getByTestId('street-view'), 'shouldStartLoadWithRequest', {
      url,
      lockIdentifier: 1,
    });
    const webViewModule = TurboModuleRegistry.getEnforcing('RNCWebViewModule');
    expect(webViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(isAllowed, 1);
    expect(SystemLinking.canOpenURL).not.toHaveBeenCalled();
  });

  test('a 404 says that there is no imagery', async () => {
    await emitEvent(screen.getByTestId('street-view'), 'httpError', { statusCode: 404 });
    expect(screen.getByText('There is no street-level imagery here.')).toBeOnTheScreen();
  });

  test('a failed load shows a message', async () => {
    await emitEvent(screen.getByTestId('street-view'), 'loadingError');
    expect(screen.getByText('Street View could not be loaded.')).toBeOnTheScreen();
  });
});
