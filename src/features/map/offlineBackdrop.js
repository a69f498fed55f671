// What the map draws with no connection: a grid, borders and the largest towns.
import polylineCodec from '@mapbox/polyline';
import { isInBounds } from '@nightlot/domain/geo.js';
import { convertToCoordinates, getRegionBounds } from './mapGeometry.js';

const MAX_GRID_CELLS_ACROSS = 8;
const MAX_TOWN_LABEL_COUNT = 6;
// Fractions of the grid step.
const MIN_BORDER_SPAN = 1 / 8;
const MIN_BORDER_POINT_SPACING = 1 / 40;

const decimatedLinesByBorder = new WeakMap();

function getGridStep({ longitudeDelta }) {
  return 2 ** Math.ceil(Math.log2(longitudeDelta / MAX_GRID_CELLS_ACROSS));
}

/** Includes half a view on each side, so that lines are already drawn during a pan. */
function getPaddedBounds(region) {
  const { south, north, west, east } = getRegionBounds({
    ...region,
    latitudeDelta: region.latitudeDelta * 2,
    longitudeDelta: region.longitudeDelta * 2,
  });
  return { south, north, west: Math.max(west, -180), east: Math.min(east, 180) };
}

function listMultiples(step, min, max) {
  const multiples = [];
  for (let value = Math.ceil(min / step) * step; value <= max; value += step) multiples.push(value);
  return multiples;
}

/** Returns `{ key, coordinates }` per parallel and meridian. */
export function createGridLines(region) {
  const { south, north, west, east } = getPaddedBounds(region);
  const step = getGridStep(region);
  const parallels = listMultiples(step, south, north).map((lat) => ({
    key: `lat ${lat}`,
    // The midpoint stops a line wider than 180 degrees from crossing the antimeridian.
    coordinates: convertToCoordinates([west, (west + east) / 2, east].map((lon) => [lat, lon])),
  }));
  const meridians = listMultiples(step, west, east).map((lon) => ({
    key: `lon ${lon}`,
    coordinates: convertToCoordinates([south, north].map((lat) => [lat, lon])),
  }));
  return [...parallels, ...meridians];
}

function decimatePoints(points, minSpacing) {
  const retainedPoints = [points[0]];
  for (const point of points.slice(1, -1)) {
    const [lat, lon] = retainedPoints.at(-1);
    if (Math.abs(point[0] - lat) + Math.abs(point[1] - lon) >= minSpacing)
      retainedPoints.push(point);
  }
  return [...retainedPoints, points.at(-1)];
}

/** Cached per zoom step, so that a pan does not send the native map the same line again. */
function getBorderCoordinates(border, step) {
  if (decimatedLinesByBorder.get(border)?.step !== step) {
    const points = decimatePoints(
      polylineCodec.decode(border.polyline),
      step * MIN_BORDER_POINT_SPACING,
    );
    decimatedLinesByBorder.set(border, { step, coordinates: convertToCoordinates(points) });
  }
  return decimatedLinesByBorder.get(border).coordinates;
}

/** Returns `{ key, coordinates }` for the `borders` near `region` that are large enough to see. */
export function createBorderLines(borders, region) {
  const view = getPaddedBounds(region);
  const step = getGridStep(region);
  return borders.flatMap((border, index) => {
    const { south, north, west, east } = border.bounds;
    const isInView =
      south <= view.north && north >= view.south && west <= view.east && east >= view.west;
    const isVisibleSize = !border.isClosed || north - south + east - west >= step * MIN_BORDER_SPAN;
    return isInView && isVisibleSize
      ? { key: index, coordinates: getBorderCoordinates(border, step) }
      : [];
  });
}

/** Returns the indexes of the largest towns in `region`, skipping those whose labels would collide. */
export function findLabelledTowns(towns, region) {
  const bounds = getRegionBounds(region);
  const { lat, lon } = towns;
  const indexes = [];
  for (let index = 0; index < lat.length && indexes.length < MAX_TOWN_LABEL_COUNT; index++) {
    if (!isInBounds(lat[index], lon[index], bounds)) continue;
    const isColliding = indexes.some(
      (other) =>
        Math.abs(lon[other] - lon[index]) < region.longitudeDelta / 4 &&
        Math.abs(lat[other] - lat[index]) < region.latitudeDelta / 10,
    );
    if (!isColliding) indexes.push(index);
  }
  return indexes;
}
