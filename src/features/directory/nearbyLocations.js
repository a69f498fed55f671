import { CATEGORIES, STATUSES } from '@nightlot/domain/enums.js';
import {
  computeHaversineMeters,
  EARTH_RADIUS_METERS,
  METERS_PER_MILE,
  RADIANS_PER_DEGREE,
} from '@nightlot/domain/geo.js';
import { createCategoryMask, createStatusMask, getPassingStatuses } from '../filter/filterMasks.js';
import { getLocation } from './directory.js';

export const UNREPORTED_RADIUS_METERS = 25 * METERS_PER_MILE;

const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
const ALTERNATIVE_COUNT = 3;

/** Returns the indexes of the nearest `limit` matching locations within `maxMeters` of `origin`. */
function findNearestIndexes(
  { dataset, statusCodes, categoryCodes },
  origin,
  {
    statuses = STATUSES,
    categories = CATEGORIES,
    limit = Infinity,
    maxMeters = Infinity,
    excludedIndex = -1,
  },
) {
  const { lat, lon } = dataset.locations;
  const statusMask = createStatusMask(statuses);
  const categoryMask = createCategoryMask(categories);
  const compareMatches = (a, b) => a.meters - b.meters;

  const matches = [];
  let radiusMeters = maxMeters;
  for (let index = 0; index < lat.length; index++) {
    if (!statusMask[statusCodes[index]] || !categoryMask[categoryCodes[index]]) continue;
    // The north-south distance is a lower bound that needs no trigonometry.
    if (Math.abs(lat[index] - origin.lat) * METERS_PER_LATITUDE_DEGREE > radiusMeters) continue;
    const meters = computeHaversineMeters(origin.lat, origin.lon, lat[index], lon[index]);
    if (meters > radiusMeters || index === excludedIndex) continue;
    matches.push({ index, meters });
    if (matches.length > limit) {
      matches.sort(compareMatches).pop();
      radiusMeters = matches.at(-1).meters;
    }
  }
  return matches.sort(compareMatches).map(({ index }) => index);
}

export function findNearestLocations(directory, origin, criteria) {
  return findNearestIndexes(directory, origin, criteria).map((index) =>
    getLocation(directory, index),
  );
}

/** Returns the nearest `limit` locations that pass the status chip and the categories. */
export function findNearestFilteredStops(directory, origin, { status, categories }, limit) {
  const statuses = getPassingStatuses(status);
  return findNearestLocations(directory, origin, { statuses, categories, limit });
}

export function findNearestAllowedStop(directory, origin, criteria) {
  return (
    findNearestLocations(directory, origin, { ...criteria, statuses: ['allowed'], limit: 1 })[0] ??
    null
  );
}

export function countNearbyUnreportedStops(directory, origin, categories) {
  const criteria = { statuses: ['unknown'], categories, maxMeters: UNREPORTED_RADIUS_METERS };
  return findNearestIndexes(directory, origin, criteria).length;
}

/** Where to go when turned away from `location`. The filters do not apply. */
export function findAlternatives(directory, location) {
  const excludedIndex = location.index;
  const alternatives = findNearestLocations(directory, location, {
    statuses: ['allowed', 'unknown'],
    limit: ALTERNATIVE_COUNT,
    excludedIndex,
  });
  if (alternatives.some(({ status }) => status === 'allowed')) return alternatives;
  const nearestAllowed = findNearestAllowedStop(directory, location, { excludedIndex });
  return nearestAllowed ? [...alternatives, nearestAllowed] : alternatives;
}
