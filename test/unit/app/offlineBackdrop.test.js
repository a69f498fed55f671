import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildBorders } from '@nightlot/data/buildBorders.js';
import {
  createBorderLines,
  createGridLines,
  findLabelledTowns,
} from '../../../src/features/map/offlineBackdrop.js';

const REGION = { latitude: 37, longitude: -109, latitudeDelta: 2, longitudeDelta: 2 };

test('the borders near the Four Corners pass through it', () => {
  const points = createBorderLines(buildBorders(), REGION).flatMap(
    ({ coordinates }) => coordinates,
  );
  assert.ok(
    points.some(({ latitude, longitude }) => Math.hypot(latitude - 37, longitude + 109.045) < 0.02),
  );
});

test('the grid has a similar number of lines at any zoom', () => {
  for (const delta of [0.002, 0.3, 7, 60]) {
    const lineCount = createGridLines({
      ...REGION,
      latitudeDelta: delta,
      longitudeDelta: delta,
    }).length;
    assert.ok(lineCount >= 16 && lineCount <= 34, `${lineCount} lines at ${delta} degrees`);
  }
});

test('town labels skip towns out of view and towns next to a larger one', () => {
  const towns = { lat: [45, 37, 37.01, 36.2], lon: [-109, -109, -109.01, -109] };
  assert.deepEqual(findLabelledTowns(towns, REGION), [1, 3]);
});
