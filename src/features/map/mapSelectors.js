import { isInBounds } from '@nightlot/domain/geo.js';
import { createLatestSelector } from '../createLatestSelector.js';
import {
  selectDirectory,
  selectMapIndexes,
  selectOrigin,
} from '../directory/directorySelectors.js';
import { findNearestAllowedStop } from '../directory/nearbyLocations.js';
import { selectCategories } from '../filter/filterSlice.js';
import { selectPosition } from '../position/positionSlice.js';
import { clusterLocations } from './clusterLocations.js';
import { convertToPoint, getRegionBounds } from './mapGeometry.js';
import { selectRegion } from './mapSlice.js';

export const selectClusters = createLatestSelector(
  [selectDirectory, selectMapIndexes, selectRegion],
  clusterLocations,
);

/** One value, because the clusters' indexes are valid only for this directory. */
export const selectMarkerData = createLatestSelector(
  [selectDirectory, selectClusters, selectOrigin],
  (directory, clusters, origin) => ({ directory, clusters, origin }),
);

export const selectIsViewEmpty = createLatestSelector(
  [selectDirectory, selectClusters, selectRegion],
  ({ dataset: { locations } }, clusters, region) => {
    const bounds = getRegionBounds(region);
    const isInView = (index) => isInBounds(locations.lat[index], locations.lon[index], bounds);
    return !clusters.some(({ indexes }) => indexes.some(isInView));
  },
);

const selectMapCentre = createLatestSelector([selectRegion], (region) => ({
  ...convertToPoint(region),
  name: 'the map centre',
}));

/** The origin, or the map centre when there is none. Only the traveller's position has no `name`. */
export const selectReferencePoint = (state) => selectOrigin(state) ?? selectMapCentre(state);

function selectPointInViewOrCentre(state, point) {
  const isInView = point && isInBounds(point.lat, point.lon, getRegionBounds(selectRegion(state)));
  return isInView ? point : selectMapCentre(state);
}

/** The point from which an empty map view measures its suggestions. */
export const selectViewReferencePoint = (state) =>
  selectPointInViewOrCentre(state, selectOrigin(state));

export const selectNewLocationPoint = (state) =>
  selectPointInViewOrCentre(state, selectPosition(state));

export const selectNearestAllowedStop = createLatestSelector(
  [selectDirectory, selectReferencePoint, selectCategories],
  (directory, point, categories) => findNearestAllowedStop(directory, point, { categories }),
);
