import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

export const links = {
  platform: Platform.OS,
  /** Rejects when no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
