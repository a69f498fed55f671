// Geometry on the unit sphere. A vector is `{ x, y, z }`; an angle is in radians; a chord is the
// straight-line distance between two vectors, which orders points as the angle does.
import { RADIANS_PER_DEGREE } from '@nightlot/domain/geo.js';

// About 6 mm on the earth. A shorter segment has no usable direction.
const MIN_SEGMENT_ANGLE = 1e-9;

export function convertToVector(lat, lon) {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lonRadians = lon * RADIANS_PER_DEGREE;
  const cosLat = Math.cos(latRadians);
  return {
    x: cosLat * Math.cos(lonRadians),
    y: cosLat * Math.sin(lonRadians),
    z: Math.sin(latRadians),
  };
}

export function getChord(a, b) {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}

export function convertChordToAngle(chord) {
  return chord < 2 ? 2 * Math.asin(chord / 2) : Math.PI;
}

export function convertAngleToChord(angle) {
  return 2 * Math.sin(angle / 2);
}

function getDotProduct(a, b) {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function addScaled(a, aScale, b, bScale) {
  return {
    x: a.x * aScale + b.x * bScale,
    y: a.y * aScale + b.y * bScale,
    z: a.z * aScale + b.z * bScale,
  };
}

/**
 * Finds the point nearest to `point` on the great-circle segment from `start` to `end`.
 * Returns its `chord` from `point` and its `angleAlong` from `start`.
 */
export function projectOntoSegment(point, start, end) {
  const segmentAngle = convertChordToAngle(getChord(start, end));
  if (segmentAngle > MIN_SEGMENT_ANGLE) {
    const tangent = addScaled(end, 1 / Math.sin(segmentAngle), start, -1 / Math.tan(segmentAngle));
    const angleAlong = Math.atan2(getDotProduct(point, tangent), getDotProduct(point, start));
    if (angleAlong > 0 && angleAlong < segmentAngle) {
      const nearest = addScaled(start, Math.cos(angleAlong), tangent, Math.sin(angleAlong));
      return { chord: getChord(point, nearest), angleAlong };
    }
  }
  const startChord = getChord(point, start);
  const endChord = getChord(point, end);
  return startChord <= endChord
    ? { chord: startChord, angleAlong: 0 }
    : { chord: endChord, angleAlong: segmentAngle };
}
