// Checks the output of `npm run build:native` and the native configuration.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle has the real map and nothing from dev/ or test/`, () => {
    const { bundle } = readJson('dist/metadata.json').fileMetadata[platform];
    const { sources } = readJson(`dist/${bundle}.map`);
    assert.ok(sources.includes('/src/device/nativeServices.js'));
    assert.ok(sources.some((source) => source.includes('/react-native-maps/')));
    const forbiddenSource = /^\/(dev|test|bench|server|data)\/|\/(leaflet|react-native-web)\//;
    assert.deepEqual(
      sources.filter((source) => forbiddenSource.test(source)),
      [],
    );
  });
}

const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']),
)._internal.modResults;

test('Android asks only for foreground location and the network', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
  ]);
});

test('iOS asks only for location while in use', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) =>
    /UsageDescription|BackgroundModes/.test(key),
  );
  assert.deepEqual(keys, ['NSLocationWhenInUseUsageDescription']);
});

test('iOS allows no arbitrary HTTP loads', () => {
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});
