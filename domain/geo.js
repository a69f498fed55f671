export const METERS_PER_MILE = 1609.344;
export const EARTH_RADIUS_METERS = 6371008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The bounding box of the US and Canada. */
export const COVERAGE_BOUNDS = { south: 14, north: 84, west: -170, east: -50 };

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Haversine distance. Takes scalars so that loops over columns allocate nothing. */
export function computeHaversineMeters(fromLat, fromLon, toLat, toLon) {
  const sinHalfLat = Math.sin(((toLat - fromLat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((toLon - fromLon) * RADIANS_PER_DEGREE) / 2);
  const cosProduct = Math.cos(fromLat * RADIANS_PER_DEGREE) * Math.cos(toLat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosProduct * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine < 1 ? haversine : 1));
}

/** Haversine distance between two `{ lat, lon }` points. */
export function getDistanceMeters(from, to) {
  return computeHaversineMeters(from.lat, from.lon, to.lat, to.lon);
}

/** Initial great-circle bearing in degrees clockwise from north, in [0, 360). */
export function getBearingDegrees(from, to) {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLon = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function getCompassPoint(bearingDegrees) {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length];
}

export function isInBounds(lat, lon, bounds) {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function roundCoordinate(degrees, decimalCount) {
  return Number(degrees.toFixed(decimalCount));
}

/** Returns the bounding box of `points`, each `[lat, lon]`. */
export function computeBounds(points) {
  const bounds = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const [lat, lon] of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}
