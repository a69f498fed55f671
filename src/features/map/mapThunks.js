import { computeBounds, computeHaversineMeters } from '@nightlot/domain/geo.js';
import { createFeatureThunk } from '../createFeatureThunk.js';
import { selectDirectory, selectFilter } from '../directory/directorySelectors.js';
import { findNearestFilteredStops } from '../directory/nearbyLocations.js';
import { getClusterBounds } from './clusterLocations.js';
import { fitRegion, fitRegionAround } from './mapGeometry.js';
import { regionChanged, regionRequested, regionSchema } from './mapSlice.js';

const REGION_KEY = 'mapRegion';
const FRAMED_STOP_COUNT = 3;
const STOP_SPAN_DEGREES = 0.5;
const SAME_LOT_METERS = 150;
const MIN_CLUSTER_SPAN_DEGREES = 0.003;

export const loadMapRegion = createFeatureThunk('map/load', async (_, { dispatch, extra }) => {
  const region = await extra.records.readRecord(REGION_KEY, regionSchema);
  if (region) dispatch(regionChanged(region));
});

export const saveMapRegion = createFeatureThunk('map/save', (region, { extra }) =>
  extra.records.writeRecord(REGION_KEY, region),
);

/** Centres the map on `point`, wide enough to show the nearest stops that pass the filter. */
export function frameNearestStops(point) {
  return (dispatch, getState, { activeDataset }) => {
    const directory = selectDirectory(getState(), activeDataset.current);
    const stops = findNearestFilteredStops(
      directory,
      point,
      selectFilter(getState()),
      FRAMED_STOP_COUNT,
    );
    dispatch(regionRequested(fitRegionAround(point, stops)));
  };
}

export function frameStop({ lat, lon }) {
  return regionRequested(fitRegion(computeBounds([[lat, lon]]), STOP_SPAN_DEGREES));
}

/** Fits the map to `points`, each `[lat, lon]`. */
export function framePoints(points) {
  return regionRequested(fitRegion(computeBounds(points)));
}

/** Zooms in on `cluster` and returns true, unless its stops share a lot and no zoom separates them. */
export function zoomToCluster(cluster) {
  return (dispatch, getState, { activeDataset }) => {
    const bounds = getClusterBounds(activeDataset.current, cluster);
    const { south, west, north, east } = bounds;
    if (computeHaversineMeters(south, west, north, east) < SAME_LOT_METERS) return false;
    dispatch(regionRequested(fitRegion(bounds, MIN_CLUSTER_SPAN_DEGREES)));
    return true;
  };
}
