import { registerRootComponent } from 'expo';
import App from './App.js';
import { createServices } from './src/device/createServices.js';
import { nativeServices } from './src/device/nativeServices.js';

const services = createServices(nativeServices);

registerRootComponent(function Nightlot() {
  return <App services={services} />;
});
