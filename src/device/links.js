import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

export const links = {
  platform: Platform.OS,
  /** Rejects when no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  /** Opens the settings page that fixes `access`, as far as the platform allows. */
  openLocationSettings: (access) =>
    Platform.OS === 'android' && access === 'services_off'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
