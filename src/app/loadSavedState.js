import { loadDataset } from '../features/dataset/datasetThunks.js';
import { loadFavourites } from '../features/favourites/favouritesSlice.js';
import { loadMapRegion } from '../features/map/mapThunks.js';
import { loadSavedRoutes } from '../features/savedRoutes/savedRoutesSlice.js';
import { loadSettings } from '../features/settings/settingsThunks.js';
import { loadSubmissions } from '../features/submissions/submissionsSlice.js';

const LOAD_THUNKS = [
  loadDataset,
  loadSettings,
  loadMapRegion,
  loadFavourites,
  loadSavedRoutes,
  loadSubmissions,
];

/** Loads everything saved, and resolves to the number of records that could not be read. */
export function loadSavedState() {
  return async (dispatch, getState, { records }) => {
    await Promise.all(LOAD_THUNKS.map((loadThunk) => dispatch(loadThunk()).unwrap()));
    return records.getUnreadableCount();
  };
}
