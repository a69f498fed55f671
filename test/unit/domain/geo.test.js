import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { getDistance } from 'geolib';
import { getBearingDegrees, getCompassPoint, getDistanceMeters } from '@nightlot/domain/geo.js';
import { assertProperty } from '../../support/assertProperty.js';

test('distance agrees with geolib, allowing for its earth radius', () => {
  const point = fc.record({
    lat: fc.integer({ min: 14, max: 84 }),
    lon: fc.integer({ min: -170, max: -50 }),
  });
  assertProperty(
    fc.property(point, point, (from, to) => {
      const expected = getDistance(from, to);
      assert.ok(Math.abs(getDistanceMeters(from, to) - expected) <= expected * 0.0012 + 1);
    }),
  );
});

test('one degree of latitude is 111,195 m', () => {
  assert.equal(
    Math.round(getDistanceMeters({ lat: 40, lon: -100 }, { lat: 41, lon: -100 })),
    111_195,
  );
});

test('each neighbouring point has its compass point', () => {
  const offsets = [
    [1, -0.1],
    [1, 1],
    [0, 1],
    [-1, 1],
    [-1, 0],
    [-1, -1],
    [0, -1],
    [1, -1],
  ];
  const compassPoints = offsets.map(([north, east]) =>
    getCompassPoint(
      getBearingDegrees({ lat: 40, lon: -100 }, { lat: 40 + north, lon: -100 + east }),
    ),
  );
  assert.deepEqual(compassPoints, ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']);
});
