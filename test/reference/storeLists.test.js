import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolveBundledDataset } from '@nightlot/data/resolveBundledDataset.js';
import { STORE_LISTS } from '@nightlot/data/storeLists/catalog.js';
import { readAllRows } from '@nightlot/domain/datasetRows.js';
import { CATEGORIES } from '@nightlot/domain/enums.js';
import { getReferencePath } from './referencePaths.js';

const buildFullDirectory = () =>
  resolveBundledDataset({ SOURCES_DIR: getReferencePath('sources') });

test('each pinned hash is that of its store list', () => {
  for (const { fileName, sha256 } of STORE_LISTS) {
    assert.equal(hash('sha256', readFileSync(getReferencePath('sources', fileName))), sha256);
  }
});

test('each store list gives its expected number of stores', () => {
  const counts = STORE_LISTS.map(
    ({ fileName, readRows }) => readRows(getReferencePath('sources', fileName)).length,
  );
  assert.deepEqual(counts, [3831, 594, 577, 155, 185]);
});

test('the full directory has its expected locations by category and country', () => {
  const { locations } = readAllRows(buildFullDirectory().dataset);
  const countWhere = (field, value) =>
    locations.filter((location) => location[field] === value).length;
  assert.deepEqual(
    CATEGORIES.map((category) => countWhere('category', category)),
    [3984, 1208, 155, 18],
  );
  assert.equal(countWhere('country', 'CA'), 190);
});

test('the build is deterministic', () => {
  assert.equal(buildFullDirectory().meta.sha256, buildFullDirectory().meta.sha256);
});
