import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLocation, getLocation } from '../../../src/features/directory/directory.js';
import {
  selectDirectory,
  selectListIndexes,
} from '../../../src/features/directory/directorySelectors.js';
import {
  countNearbyUnreportedStops,
  findAlternatives,
} from '../../../src/features/directory/nearbyLocations.js';
import { searchChanged } from '../../../src/features/filter/filterSlice.js';
import {
  positionReceived,
  selectPosition,
  trackingPaused,
  trackingResumed,
} from '../../../src/features/position/positionSlice.js';
import { createComment, createDatasetFile, createLocation } from '../../support/fictionalData.js';
import { launchStore } from '../../support/testStore.js';

const datasetFile = createDatasetFile({
  locations: [
    createLocation({ id: 'start', name: "Tam's Club", lat: 40 }),
    createLocation({ id: 'refused', name: 'Zed Mart', lat: 40.001 }),
    createLocation({ id: 'near', name: 'Éclair Mart', lat: 40.1 }),
    createLocation({ id: 'middle', name: 'apple Mart', lat: 40.3, city: 'Fictión' }),
    createLocation({ id: 'far', name: 'Big Mart', lat: 40.4, postalCode: 'P3E 5H5' }),
    createLocation({ id: 'allowed', name: 'Far Mart', lat: 45, region: 'SD' }),
  ],
  comments: [
    createComment({ locationId: 'allowed' }),
    createComment({ locationId: 'refused', status: 'not_allowed' }),
  ],
});

async function listRowIds(...actions) {
  const { dispatch, select } = await launchStore({ datasetFile });
  for (const action of actions) dispatch(action);
  return select(selectListIndexes).map((index) => getLocation(select(selectDirectory), index).id);
}

async function listAlternativeIds(id) {
  const directory = (await launchStore({ datasetFile })).select(selectDirectory);
  return findAlternatives(directory, findLocation(directory, id)).map((location) => location.id);
}

test('without a position the rows are in name order, ignoring case and accents', async () => {
  assert.deepEqual(await listRowIds(), ['middle', 'far', 'near', 'allowed', 'start', 'refused']);
});

const QUERIES_BY_ID = {
  start: ['tams', 'TAM’S', "tam's", '  tams  club '],
  far: ['P3E5H5', 'p3e 5h5'],
  middle: ['fiction', 'Fictión, KS'],
  allowed: ['sd'],
};
for (const [id, queries] of Object.entries(QUERIES_BY_ID)) {
  for (const query of queries) {
    test(`searching "${query}" finds only its row`, async () =>
      assert.deepEqual(await listRowIds(searchChanged(query)), [id]));
  }
}

for (const query of ['club testville', 'club\ttestville', 'sample road', '.*']) {
  test(`searching ${JSON.stringify(query)} finds nothing`, async () =>
    assert.deepEqual(await listRowIds(searchChanged(query)), []));
}

test('a move of 110 m does not reorder the rows', async () => {
  const ids = await listRowIds(
    positionReceived({ lat: 40, lon: -100 }),
    positionReceived({ lat: 40.001, lon: -100 }),
  );
  assert.equal(ids[0], 'start');
});

test('a move of 330 m reorders the rows', async () => {
  const ids = await listRowIds(
    positionReceived({ lat: 40, lon: -100 }),
    positionReceived({ lat: 40.003, lon: -100 }),
  );
  assert.equal(ids[0], 'refused');
});

test('the position is dropped after an hour in the background', async () => {
  const { dispatch, select } = await launchStore();
  dispatch(positionReceived({ lat: 40, lon: -100 }));
  dispatch(trackingPaused(0));
  dispatch(trackingResumed(3_600_000));
  assert.equal(select(selectPosition), null);
});

test('the alternatives are the three nearest that are not refused, plus the nearest allowed', async () => {
  assert.deepEqual(await listAlternativeIds('start'), ['near', 'middle', 'far', 'allowed']);
});

test('an allowed stop is not its own alternative', async () => {
  assert.deepEqual(await listAlternativeIds('allowed'), ['far', 'middle', 'near']);
});

test('unreported stops are counted within 25 miles', async () => {
  const directory = (await launchStore({ datasetFile })).select(selectDirectory);
  assert.equal(
    countNearbyUnreportedStops(directory, { lat: 40, lon: -100 }, ['discount_store']),
    3,
  );
});
