import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { activeRouteSlice } from '../features/activeRoute/activeRouteSlice.js';
import { connectionSlice } from '../features/connection/connectionSlice.js';
import { datasetSlice } from '../features/dataset/datasetSlice.js';
import { favouritesSlice } from '../features/favourites/favouritesSlice.js';
import { filterSlice } from '../features/filter/filterSlice.js';
import { gpxSlice } from '../features/gpx/gpxSlice.js';
import { mapSlice } from '../features/map/mapSlice.js';
import { positionSlice } from '../features/position/positionSlice.js';
import { savedRoutesSlice } from '../features/savedRoutes/savedRoutesSlice.js';
import { settingsSlice } from '../features/settings/settingsSlice.js';
import { deliverySlice } from '../features/submissions/deliverySlice.js';
import { submissionsSlice } from '../features/submissions/submissionsSlice.js';
import { weatherSlice } from '../features/weather/weatherSlice.js';
import { createRecordStore } from './recordStore.js';

const rootReducer = combineSlices(
  activeRouteSlice,
  connectionSlice,
  datasetSlice,
  deliverySlice,
  favouritesSlice,
  filterSlice,
  gpxSlice,
  mapSlice,
  positionSlice,
  savedRoutesSlice,
  settingsSlice,
  submissionsSlice,
  weatherSlice,
);

/** Returns the store, and the services that its thunks and the components share. */
export function createAppStore(deviceServices) {
  const services = {
    ...deviceServices,
    records: createRecordStore(deviceServices.storage),
    // Outside the store, which would freeze and inspect every value of it.
    activeDataset: { current: null },
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
  return { store, services };
}
