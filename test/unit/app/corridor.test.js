import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  EARTH_RADIUS_METERS,
  getBearingDegrees,
  getDistanceMeters,
  METERS_PER_MILE,
  RADIANS_PER_DEGREE,
} from '@nightlot/domain/geo.js';
import { findCorridorStops } from '../../../src/features/savedRoutes/findCorridorStops.js';
import { assertProperty } from '../../support/assertProperty.js';
import { createRandom } from '../../support/fictionalData.js';

function findStops(points, pieces, corridorMiles) {
  const locations = { lat: points.map(([lat]) => lat), lon: points.map(([, lon]) => lon) };
  return findCorridorStops({ locations }, pieces, corridorMiles);
}

/** The cross-track formula, which shares no code with the vectors under test. */
function computeSegmentDistance(...coordinates) {
  const [point, start, end] = coordinates.map(([lat, lon]) => ({ lat, lon }));
  const angle = getDistanceMeters(start, point) / EARTH_RADIUS_METERS;
  const turn =
    (getBearingDegrees(start, point) - getBearingDegrees(start, end)) * RADIANS_PER_DEGREE;
  const metersAlong = Math.atan(Math.tan(angle) * Math.cos(turn)) * EARTH_RADIUS_METERS;
  if (metersAlong <= 0) return getDistanceMeters(start, point);
  if (metersAlong >= getDistanceMeters(start, end)) return getDistanceMeters(end, point);
  return Math.abs(Math.asin(Math.sin(angle) * Math.sin(turn))) * EARTH_RADIUS_METERS;
}

test('the corridor equals a brute-force search of every segment', () => {
  const scenario = fc.record({
    seed: fc.nat(),
    pieceLengths: fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 4 }),
    spanDegrees: fc.constantFrom(0.2, 2, 15),
    corridorMiles: fc.constantFrom(1, 5, 10, 25),
  });
  assertProperty(
    fc.property(scenario, ({ seed, pieceLengths, spanDegrees, corridorMiles }) => {
      const { drawNumber } = createRandom(seed);
      const drawPoints = (length) =>
        Array.from({ length }, () => [
          45 + drawNumber(0, spanDegrees),
          -110 + drawNumber(0, spanDegrees),
        ]);
      const pieces = pieceLengths.map(drawPoints);
      const points = drawPoints(100);
      const segments = pieces.flatMap((piece) =>
        piece.map((start, index) => [start, piece[index + 1] ?? start]),
      );
      const distances = points.map((point) =>
        Math.min(...segments.map((segment) => computeSegmentDistance(point, ...segment))),
      );

      const stops = findStops(points, pieces, corridorMiles);
      const expectedIndexes = [...points.keys()].filter(
        (index) => distances[index] <= corridorMiles * METERS_PER_MILE,
      );
      assert.deepEqual(new Set(stops.map(({ index }) => index)), new Set(expectedIndexes));
      for (const { index, metersOff } of stops)
        assert.ok(Math.abs(metersOff - distances[index]) < 0.5);
    }),
  );
});

test('stops on one segment are ordered along it', () => {
  const stops = findStops(
    [
      [40.2, -100.01],
      [40.8, -100],
      [40.5, -99.99],
    ],
    [
      [
        [41, -100],
        [40, -100],
      ],
    ],
    1,
  );
  assert.deepEqual(
    stops.map(({ index }) => index),
    [1, 2, 0],
  );
});

const PIECES_WITH_GAP = [
  [
    [40, -100],
    [41, -100],
  ],
  [
    [43, -100],
    [44, -100],
  ],
];

test('the gap between two pieces has no corridor', () => {
  assert.deepEqual(findStops([[42, -100]], PIECES_WITH_GAP, 25), []);
});

test('the distance along leaves out gaps', () => {
  assert.equal(Math.round(findStops([[43, -100]], PIECES_WITH_GAP, 1)[0].metersAlong), 111_195);
});

test('a road driven twice counts its first pass', () => {
  const [stop] = findStops(
    [[40.1, -100.01]],
    [
      [
        [40, -100],
        [41, -100],
        [40, -100],
      ],
    ],
    1,
  );
  assert.equal(Math.round(stop.metersAlong / 1000), 11);
});

test('the edge of the corridor is exact to a centimetre', () => {
  const getPointSouthOfStart = (meters) => [
    40 - meters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE,
    -100,
  ];
  const points = [METERS_PER_MILE - 0.01, METERS_PER_MILE + 0.01].map(getPointSouthOfStart);
  assert.deepEqual(
    findStops(points, PIECES_WITH_GAP, 1).map(({ index }) => index),
    [0],
  );
});
