import { readAppSettings } from './config/appSettings.js';
import { assertReleasable } from './config/assertReleasable.js';
import { colors } from './src/styles/theme.js';

const LOCATION_PURPOSE =
  'Nightlot uses your location to show the nearest overnight stops. It leaves your phone only when you ask for a route or add a stop where you are.';

export default function createAppConfig() {
  const settings = readAppSettings(process.env);
  const isRelease = process.env.NIGHTLOT_RELEASE === '1';
  if (isRelease) assertReleasable(settings);
  const { androidMapsKey, ...runtimeSettings } = settings;

  return {
    name: 'Nightlot',
    slug: 'nightlot',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: 'com.nightlot.app',
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !isRelease,
        },
      },
    },
    android: {
      package: 'com.nightlot.app',
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: colors.accent,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
      ],
    },
    plugins: [
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 200, backgroundColor: colors.accent },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    ],
    extra: runtimeSettings,
  };
}
