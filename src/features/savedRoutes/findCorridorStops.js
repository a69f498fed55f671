import { EARTH_RADIUS_METERS, METERS_PER_MILE } from '@nightlot/domain/geo.js';
import {
  convertAngleToChord,
  convertChordToAngle,
  convertToVector,
  getChord,
  projectOntoSegment,
} from './sphereGeometry.js';

// About 6 cm. Two segments within this of each other are equally near, and the earlier one wins.
const TIE_TOLERANCE = 1e-8;

/**
 * Concatenates `pieces` into one vertex list. Segment `i` joins vertices `i` and `i + 1`.
 * `pathAngles` accumulates every segment, and `gapAngles` only the gaps between pieces.
 */
function createPath(pieces) {
  const path = { vertices: [], pathAngles: [], gapAngles: [], gapSegments: new Set() };
  const { vertices, pathAngles, gapAngles } = path;
  let pathAngle = 0;
  let gapAngle = 0;
  let previous = null;
  for (const piece of pieces) {
    // A single point becomes a segment of zero length.
    const points = piece.length === 1 ? [piece[0], piece[0]] : piece;
    path.gapSegments.add(vertices.length - 1);
    for (let index = 0; index < points.length; index++) {
      const vertex = convertToVector(points[index][0], points[index][1]);
      const angle = previous ? convertChordToAngle(getChord(previous, vertex)) : 0;
      pathAngle += angle;
      if (index === 0) gapAngle += angle;
      vertices.push(vertex);
      pathAngles.push(pathAngle);
      gapAngles.push(gapAngle);
      previous = vertex;
    }
  }
  return path;
}

/**
 * A sphere that contains the path from vertex `first` to `last`: no point of it is farther from
 * the middle vertex than the path is long. Its children are created when a search first needs them.
 */
function createNode({ vertices, pathAngles }, first, last) {
  const middle = Math.floor((first + last) / 2);
  const radius = Math.max(
    pathAngles[middle] - pathAngles[first],
    pathAngles[last] - pathAngles[middle],
  );
  return { first, middle, last, centre: vertices[middle], radius, children: null };
}

function updateNearestSegment(path, segment, point, nearest) {
  if (path.gapSegments.has(segment)) return;
  const { chord, angleAlong } = projectOntoSegment(
    point,
    path.vertices[segment],
    path.vertices[segment + 1],
  );
  const tolerance = segment < nearest.segment ? TIE_TOLERANCE : -TIE_TOLERANCE;
  if (chord <= Math.min(nearest.chord + tolerance, nearest.maxChord)) {
    Object.assign(nearest, { chord, angleAlong, segment });
  }
}

/** Branch and bound: updates `nearest` with the segment under `node` that is nearest to `point`. */
function searchNode(path, node, point, nearest) {
  if (node.last - node.first === 1) {
    updateNearestSegment(path, node.first, point, nearest);
    return;
  }
  node.children ??= {
    left: createNode(path, node.first, node.middle),
    right: createNode(path, node.middle, node.last),
  };
  const { left, right } = node.children;
  // By the triangle inequality, nothing in a child is nearer than its bound.
  const leftBound = getChord(point, left.centre) - left.radius - TIE_TOLERANCE;
  const rightBound = getChord(point, right.centre) - right.radius - TIE_TOLERANCE;
  const isLeftFirst = leftBound <= rightBound;
  if (isLeftFirst && leftBound <= nearest.chord) searchNode(path, left, point, nearest);
  if (rightBound <= nearest.chord) searchNode(path, right, point, nearest);
  if (!isLeftFirst && leftBound <= nearest.chord) searchNode(path, left, point, nearest);
}

/**
 * Returns `{ index, metersAlong, metersOff }`, in route order, for each location of `dataset`
 * within `corridorMiles` of a piece. `metersAlong` leaves out the gaps between pieces.
 */
export function findCorridorStops({ locations: { lat, lon } }, pieces, corridorMiles) {
  const path = createPath(pieces);
  const root = createNode(path, 0, path.vertices.length - 1);
  const maxChord = convertAngleToChord((corridorMiles * METERS_PER_MILE) / EARTH_RADIUS_METERS);

  const stops = [];
  for (let index = 0; index < lat.length; index++) {
    const nearest = { maxChord, chord: maxChord, angleAlong: 0, segment: Infinity };
    searchNode(path, root, convertToVector(lat[index], lon[index]), nearest);
    const { chord, angleAlong, segment } = nearest;
    if (segment === Infinity) continue;
    const routeAngle = path.pathAngles[segment] - path.gapAngles[segment] + angleAlong;
    stops.push({
      index,
      segment,
      metersAlong: routeAngle * EARTH_RADIUS_METERS,
      metersOff: convertChordToAngle(chord) * EARTH_RADIUS_METERS,
    });
  }
  return stops.sort(
    (a, b) => a.segment - b.segment || a.metersAlong - b.metersAlong || a.metersOff - b.metersOff,
  );
}
