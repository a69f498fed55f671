import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import MapView, { Callout, Marker, Polyline } from 'react-native-maps';
import { WebView } from 'react-native-webview';
import { datasetFiles } from './datasetFiles.js';
import { links } from './links.js';

/** The services that need a phone. */
export const nativeServices = {
  config: Constants.expoConfig.extra,
  mapComponents: { MapView, Marker, Callout, Polyline },
  WebView,
  datasetFiles,
  openPickedAsset: ({ uri }) => new File(uri),
  links,
};
