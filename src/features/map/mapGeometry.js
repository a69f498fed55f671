// A region is react-native-maps' `{ latitude, longitude, latitudeDelta, longitudeDelta }`.
import { RADIANS_PER_DEGREE } from '@nightlot/domain/geo.js';

export const CONTINENT_REGION = {
  latitude: 42,
  longitude: -97,
  latitudeDelta: 36,
  longitudeDelta: 66,
};

const MAX_MERCATOR_LATITUDE = 85;
const FIT_PADDING_FACTOR = 1.4;
const DEFAULT_MIN_SPAN_DEGREES = 0.03;

/** Web Mercator y, scaled so that one unit is as long on screen as one degree of longitude. */
export function projectLatitude(lat) {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function unprojectLatitude(projectedLat) {
  return Math.atan(Math.sinh(projectedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function convertToCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

/** Converts `points`, each `[lat, lon]`, to a Polyline's coordinates. */
export function convertToCoordinates(points) {
  return points.map(([latitude, longitude]) => ({ latitude, longitude }));
}

/** Returns the `{ lat, lon }` of a map coordinate, or of a region's centre. */
export function convertToPoint({ latitude, longitude }) {
  return { lat: latitude, lon: longitude };
}

export function getRegionBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // A view centred across the antimeridian can still include Alaska.
  const centreLon = longitude > 70 ? longitude - 360 : longitude;
  return {
    south: Math.max(latitude - latitudeDelta / 2, -MAX_MERCATOR_LATITUDE),
    north: Math.min(latitude + latitudeDelta / 2, MAX_MERCATOR_LATITUDE),
    west: centreLon - longitudeDelta / 2,
    east: centreLon + longitudeDelta / 2,
  };
}

/** Returns a region that shows `bounds` with a margin. */
export function fitRegion({ south, north, west, east }, minSpanDegrees = DEFAULT_MIN_SPAN_DEGREES) {
  const latitude = (south + north) / 2;
  const padSpan = (span, maxSpan) =>
    Math.max(Math.min(span * FIT_PADDING_FACTOR, maxSpan), minSpanDegrees);
  return {
    latitude,
    longitude: (west + east) / 2,
    // MapKit throws on a region that extends past a pole.
    latitudeDelta: padSpan(north - south, 2 * (MAX_MERCATOR_LATITUDE - Math.abs(latitude))),
    longitudeDelta: padSpan(east - west, 359),
  };
}

/** Returns a region centred on `centre` that includes `points`, each `{ lat, lon }`. */
export function fitRegionAround(centre, points) {
  const latRadius = Math.max(0, ...points.map(({ lat }) => Math.abs(lat - centre.lat)));
  const lonRadius = Math.max(0, ...points.map(({ lon }) => Math.abs(lon - centre.lon)));
  return fitRegion({
    south: centre.lat - latRadius,
    north: centre.lat + latRadius,
    west: centre.lon - lonRadius,
    east: centre.lon + lonRadius,
  });
}
