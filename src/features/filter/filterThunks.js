import { frameNearestStops } from '../map/mapThunks.js';
import { townChosen } from './filterSlice.js';
import { getSearchTexts } from './searchLocations.js';

/** Does search's one-time work while the keyboard opens, rather than on the first keystroke. */
export function prepareSearch() {
  return (dispatch, getState, { activeDataset, bundledData }) => {
    getSearchTexts(activeDataset.current);
    bundledData.loadGazetteer();
  };
}

export function chooseTown(town) {
  return (dispatch) => {
    dispatch(townChosen(town));
    dispatch(frameNearestStops(town));
  };
}
