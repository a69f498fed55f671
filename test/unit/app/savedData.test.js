import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  saveFavourite,
  selectFavourites,
} from '../../../src/features/favourites/favouritesSlice.js';
import { selectStatusFilter } from '../../../src/features/filter/filterSlice.js';
import { selectRegion } from '../../../src/features/map/mapSlice.js';
import { decodePieces, encodePieces } from '../../../src/features/savedRoutes/routePolylines.js';
import { selectSavedRoutes } from '../../../src/features/savedRoutes/savedRoutesSlice.js';
import { importRoute } from '../../../src/features/savedRoutes/savedRoutesThunks.js';
import { selectUnits } from '../../../src/features/settings/settingsSlice.js';
import { saveSetting } from '../../../src/features/settings/settingsThunks.js';
import { selectSubmissions } from '../../../src/features/submissions/submissionsSlice.js';
import { generateTrack } from '../../support/fictionalData.js';
import { createMemoryStorage, launchStore } from '../../support/testStore.js';

// Records of storage format 1. Phones hold records like these, so every later release must read them.
const createdAt = '2027-01-08T21:00:00.000-06:00';
const FAVOURITE = {
  locationId: 'example-us-1',
  locationLabel: 'Example Mart, Testville, KS',
  note: 'Quiet',
  createdAt,
};
const ROUTE = {
  id: 'r1',
  name: 'Trip',
  polylines: ['_ocsF~fjaR_ibE?'],
  pointCount: 2,
  corridorMiles: 5,
  isVisible: true,
  createdAt,
};
const REGION = { latitude: 40, longitude: -100, latitudeDelta: 1, longitudeDelta: 2 };
const SUBMISSION = {
  id: 's1',
  kind: 'new',
  locationId: null,
  name: 'Example Mart',
  category: 'casino',
  status: 'unknown',
  lat: 40,
  lon: -100,
  address: '',
  comment: '',
  createdAt,
  state: 'queued',
  error: null,
  isRefused: false,
};
const FORMAT_1_VALUES = Object.fromEntries(
  Object.entries({
    'nightlot:favourite:example-us-1': FAVOURITE,
    'nightlot:route:r1': ROUTE,
    'nightlot:submission:s1': SUBMISSION,
    'nightlot:mapRegion': REGION,
    'nightlot:setting:units': 'km',
    'nightlot:setting:defaultStatus': 'allowed',
  }).map(([key, value]) => [key, JSON.stringify({ format: 1, value })]),
);

const launchWith = (values) =>
  launchStore({ storage: createMemoryStorage({ ...FORMAT_1_VALUES, ...values }) });

test('every kind of format 1 record is loaded', async () => {
  const { select } = await launchWith();
  assert.deepEqual(select(selectFavourites), [FAVOURITE]);
  assert.deepEqual(select(selectSavedRoutes), [ROUTE]);
  assert.deepEqual(decodePieces(ROUTE.polylines), [
    [
      [40, -100],
      [41, -100],
    ],
  ]);
  assert.deepEqual(select(selectSubmissions), [SUBMISSION]);
  assert.deepEqual(select(selectRegion), REGION);
  assert.equal(select(selectUnits), 'km');
  assert.equal(select(selectStatusFilter), 'allowed');
});

test('a launch writes nothing', async () => {
  const { storage } = await launchWith({ 'nightlot:mapRegion': '{' });
  assert.deepEqual(Object.fromEntries(storage.values), {
    ...FORMAT_1_VALUES,
    'nightlot:mapRegion': '{',
  });
});

for (const text of [
  '{"format":1,"val',
  'null',
  '{"format":1,"value":7}',
  JSON.stringify({ format: 2, value: FAVOURITE }),
]) {
  test(`the record ${text.slice(0, 24)} is reported, and the others are loaded`, async () => {
    const { select, unreadableCount } = await launchWith({ 'nightlot:favourite:other': text });
    assert.deepEqual(
      { favourites: select(selectFavourites), unreadableCount },
      { favourites: [FAVOURITE], unreadableCount: 1 },
    );
  });
}

test('an unreadable record is kept when its key is written again', async () => {
  const { dispatch, storage } = await launchWith({ 'nightlot:setting:units': 'damaged' });
  await dispatch(saveSetting({ name: 'units', value: 'km' })).unwrap();
  assert.ok([...storage.values.values()].includes('damaged'));
});

test('a failed write is reported and changes nothing', async () => {
  const { dispatch, select, storage } = await launchStore();
  storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));
  await assert.rejects(dispatch(saveFavourite(FAVOURITE)).unwrap(), { code: 'storage_failed' });
  assert.deepEqual(select(selectFavourites), []);
});

test('the app starts when storage cannot be read at all', async () => {
  const rejectRead = () => Promise.reject(new Error('SQLITE_CORRUPT'));
  const { select } = await launchStore({
    storage: { getItem: rejectRead, getAllKeys: rejectRead },
  });
  assert.equal(select(selectUnits), 'mi');
});

test('twenty routes of 20,000 points fit in Android’s 6 MB', async () => {
  const { dispatch, storage } = await launchStore();
  for (let seed = 0; seed < 20; seed++) {
    // Twice as long as a coast-to-coast drive, because longer steps take more characters.
    const polylines = encodePieces([generateTrack(20_000, seed, 110)]);
    await dispatch(
      importRoute({ name: 'Trip', polylines, pointCount: 20_000, corridorMiles: 5 }),
    ).unwrap();
  }
  assert.equal(storage.values.size, 20);
  assert.ok(Buffer.byteLength([...storage.values].join()) < 3 * 1024 * 1024);
});
