import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFileSync } from 'node:fs';
import { resolveBundledDataset } from '@nightlot/data/resolveBundledDataset.js';
import { METERS_PER_MILE } from '@nightlot/domain/geo.js';
import { InvalidGpxError } from '../../src/features/gpx/InvalidGpxError.js';
import { readGpxFile } from '../../src/features/gpx/readGpxFile.js';
import { findCorridorStops } from '../../src/features/savedRoutes/findCorridorStops.js';
import { decodePieces, encodePieces } from '../../src/features/savedRoutes/routePolylines.js';
import { getReferencePath, readReferenceText } from './referencePaths.js';

function readSample(name) {
  const bytes = new Uint8Array(readFileSync(getReferencePath('gpx', name)));
  return readGpxFile({ name, size: bytes.length, readBytes: async () => bytes });
}

for (const { file, name, points, pieces } of JSON.parse(
  readReferenceText('gpx', 'expected.json'),
)) {
  if (points === 0) {
    test(`${file} is refused`, () => assert.rejects(readSample(file), InvalidGpxError));
    continue;
  }
  test(`${file} has its expected name, points and pieces`, async () => {
    const route = await readSample(file);
    assert.deepEqual(
      [route.name, route.pointCount, route.pieces.length],
      [name ?? file.replace('.gpx', ''), points, pieces],
    );
  });
}

const { dataset } = resolveBundledDataset({ SOURCES_DIR: getReferencePath('sources') });

for (const { file, corridorMiles, stops: expectedStops } of JSON.parse(
  readReferenceText('gpx', 'corridors.json'),
)) {
  test(`${file} has its expected corridor once saved`, async () => {
    const savedPieces = decodePieces(encodePieces((await readSample(file)).pieces));
    const stops = findCorridorStops(dataset, savedPieces, corridorMiles);
    assert.deepEqual(
      stops.map(({ index }) => dataset.locations.id[index]),
      expectedStops.map(({ id }) => id),
    );
    for (const [rank, { id, milesAlong, milesOff }] of expectedStops.entries()) {
      assert.ok(
        Math.abs(stops[rank].metersAlong / METERS_PER_MILE - milesAlong) < 0.1,
        `${id} milesAlong`,
      );
      assert.ok(
        Math.abs(stops[rank].metersOff / METERS_PER_MILE - milesOff) < 0.01,
        `${id} milesOff`,
      );
    }
  });
}
