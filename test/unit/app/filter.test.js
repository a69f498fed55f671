import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { CATEGORIES, STATUS_FILTERS } from '@nightlot/domain/enums.js';
import { getDistanceMeters, isInBounds } from '@nightlot/domain/geo.js';
import { deriveStatus } from '@nightlot/domain/status.js';
import { getLocation } from '../../../src/features/directory/directory.js';
import {
  selectDirectory,
  selectListIndexes,
  selectStatusCounts,
} from '../../../src/features/directory/directorySelectors.js';
import { categoriesChosen, statusChosen } from '../../../src/features/filter/filterSlice.js';
import { MAX_CLUSTER_COUNT } from '../../../src/features/map/clusterLocations.js';
import { getRegionBounds } from '../../../src/features/map/mapGeometry.js';
import {
  selectClusters,
  selectIsViewEmpty,
  selectNearestAllowedStop,
} from '../../../src/features/map/mapSelectors.js';
import { regionChanged } from '../../../src/features/map/mapSlice.js';
import { positionReceived } from '../../../src/features/position/positionSlice.js';
import { assertProperty } from '../../support/assertProperty.js';
import { createDatasetFile, generateRows } from '../../support/fictionalData.js';
import { launchStore } from '../../support/testStore.js';

const createDegreesArbitrary = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

const scenarioArbitrary = fc.record({
  count: fc.integer({ min: 1, max: 400 }),
  seed: fc.nat(),
  status: fc.constantFrom(...STATUS_FILTERS),
  categories: fc.subarray(CATEGORIES),
  position: fc.record({
    lat: createDegreesArbitrary(25, 55),
    lon: createDegreesArbitrary(-125, -65),
  }),
  region: fc.record({
    latitude: createDegreesArbitrary(25, 55),
    longitude: createDegreesArbitrary(-125, -65),
    latitudeDelta: createDegreesArbitrary(0.01, 120),
    longitudeDelta: createDegreesArbitrary(0.01, 120),
  }),
});

/** Applies a generated scenario to the real store, beside a plain filter of the same rows. */
function checkScenarios(checkScenario) {
  return assertProperty(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { locations, comments } = generateRows(scenario.count, scenario.seed);
      const { dispatch, select } = await launchStore({
        datasetFile: createDatasetFile({ locations, comments }),
      });
      dispatch(statusChosen(scenario.status));
      dispatch(categoriesChosen(scenario.categories));
      dispatch(positionReceived(scenario.position));

      const getExpectedLocations = (status) =>
        locations
          .map((location) => ({
            ...location,
            ...deriveStatus(comments.filter(({ locationId }) => locationId === location.id)),
          }))
          .filter((location) => scenario.categories.includes(location.category))
          .filter((location) => status === 'all' || location.status === status);
      const readLocations = (indexes) =>
        indexes.map((index) => getLocation(select(selectDirectory), index));
      checkScenario({ ...scenario, dispatch, select, getExpectedLocations, readLocations });
    }),
    50,
  );
}

const getSortedIds = (locations) => locations.map(({ id }) => id).sort();

test('the rows equal a plain filter', () =>
  checkScenarios(({ select, status, getExpectedLocations, readLocations }) => {
    assert.deepEqual(
      getSortedIds(readLocations(select(selectListIndexes))),
      getSortedIds(getExpectedLocations(status)),
    );
  }));

test('the chip counts equal a plain filter', () =>
  checkScenarios(({ select, getExpectedLocations }) => {
    for (const status of STATUS_FILTERS)
      assert.equal(select(selectStatusCounts)[status], getExpectedLocations(status).length);
  }));

test('the continent’s pins and clusters hold exactly a plain filter', () =>
  checkScenarios(({ select, status, getExpectedLocations, readLocations }) => {
    const members = readLocations(select(selectClusters).flatMap(({ indexes }) => indexes));
    assert.deepEqual(getSortedIds(members), getSortedIds(getExpectedLocations(status)));
  }));

test('in any region, each passing location in view belongs to exactly one marker', () =>
  checkScenarios(({ dispatch, select, status, region, getExpectedLocations, readLocations }) => {
    dispatch(regionChanged(region));
    const isInView = ({ lat, lon }) => isInBounds(lat, lon, getRegionBounds(region));
    const members = readLocations(select(selectClusters).flatMap(({ indexes }) => indexes));
    const expected = getExpectedLocations(status).filter(isInView);
    assert.deepEqual(getSortedIds(members.filter(isInView)), getSortedIds(expected));
    assert.equal(select(selectIsViewEmpty), expected.length === 0);
  }));

test('a cluster counts its allowed members', () =>
  checkScenarios(({ select, readLocations }) => {
    for (const { indexes, allowedCount } of select(selectClusters)) {
      assert.equal(
        allowedCount,
        readLocations(indexes).filter(({ status }) => status === 'allowed').length,
      );
    }
  }));

test('the rows are nearest first', () =>
  checkScenarios(({ select, position, readLocations }) => {
    const distances = readLocations(select(selectListIndexes)).map((row) =>
      getDistanceMeters(position, row),
    );
    assert.deepEqual(
      distances,
      distances.toSorted((a, b) => a - b),
    );
  }));

test('the nearest allowed stop follows the categories and ignores the chip', () =>
  checkScenarios(({ select, position, getExpectedLocations }) => {
    const [expected] = getExpectedLocations('allowed').sort(
      (a, b) => getDistanceMeters(position, a) - getDistanceMeters(position, b),
    );
    assert.equal(select(selectNearestAllowedStop)?.id, expected?.id);
  }));

test('a dense directory never exceeds the marker limit', async () => {
  const { dispatch, select } = await launchStore({
    datasetFile: createDatasetFile(generateRows(7000, 1)),
  });
  assertProperty(
    fc.property(scenarioArbitrary, ({ region }) => {
      dispatch(regionChanged(region));
      assert.ok(select(selectClusters).length <= MAX_CLUSTER_COUNT);
    }),
  );
});
