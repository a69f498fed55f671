// The browser entry point: the phone's code, with stand-ins for what needs a phone.
import '@expo/metro-runtime';
import 'leaflet/dist/leaflet.css';
import './preview.css';
import { registerRootComponent } from 'expo';
import App from '../App.js';
import { createServices } from '../src/device/createServices.js';
import { createPreviewConfig } from './previewConfig.js';
import { datasetFiles } from './standIns/datasetFiles.js';
import { links } from './standIns/links.js';
import Callout from './standIns/map/Callout.js';
import MapView from './standIns/map/MapView.js';
import Marker from './standIns/map/Marker.js';
import Polyline from './standIns/map/Polyline.js';
import { preloadPinImages } from './standIns/map/preloadPinImages.js';
import WebView from './standIns/WebView.js';

// Browser tests set this global, to use their own server and a fictional directory.
const { serverUrl, datasetFile } = globalThis.nightlotPreview ?? {};

const services = createServices({
  config: createPreviewConfig(serverUrl),
  mapComponents: { MapView, Marker, Callout, Polyline },
  WebView,
  datasetFiles,
  openPickedAsset: ({ file }) => file,
  links,
});
if (datasetFile) {
  services.bundledData = {
    ...services.bundledData,
    meta: datasetFile.meta,
    loadDataset: () => datasetFile.dataset,
  };
}

preloadPinImages();
registerRootComponent(function NightlotPreview() {
  return <App services={services} />;
});
