import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { decodeDataset, UnknownDatasetFormatError } from '@nightlot/domain/dataset.js';
import { readAllRows } from '@nightlot/domain/datasetRows.js';
import { assertProperty } from '../../support/assertProperty.js';
import {
  createComment,
  createDatasetFile,
  createLocation,
  generateRows,
} from '../../support/fictionalData.js';

// A file of format 1. Phones hold files like it, so every later release must read it.
const FORMAT_1_FILE = {
  format: 1,
  version: 3,
  publishedAt: '2026-07-01',
  locations: {
    id: ['example-us-1'],
    name: ['Example Mart'],
    category: [3],
    status: [1],
    lat: [40],
    lon: [-100],
    address: ['1 Sample Road'],
    city: ['Testville'],
    region: ['KS'],
    postalCode: ['00001'],
    country: ['US'],
    phone: ['+1 555-555-0100'],
    commentCount: [1],
  },
  comments: {
    id: ['c1'],
    text: ['Signs.'],
    status: ['not_allowed'],
    month: ['2026-06'],
    source: [''],
  },
  refusedIds: [],
};
const FORMAT_1_ROWS = {
  locations: [createLocation({ category: 'casino' })],
  comments: [createComment({ id: 'c1', text: 'Signs.', status: 'not_allowed' })],
};

const rowsArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 40 }), fc.nat())
  .map(([count, seed]) => generateRows(count, seed));
const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));

test('a format 1 file decodes to its rows', () => {
  assert.deepEqual(readAllRows(decodeDataset(JSON.stringify(FORMAT_1_FILE))), FORMAT_1_ROWS);
});

test('rows encode to a format 1 file', () => {
  assert.deepEqual(createDatasetFile({ ...FORMAT_1_ROWS, version: 3 }).dataset, FORMAT_1_FILE);
});

test('decoding returns every encoded row', () => {
  assertProperty(
    fc.property(rowsArbitrary, (rows) => {
      const decoded = readAllRows(createDatasetFile(rows).dataset);
      assert.deepEqual(indexById(decoded.locations), indexById(rows.locations));
      assert.deepEqual(indexById(decoded.comments), indexById(rows.comments));
    }),
  );
});

test('the file does not depend on the order of its rows', () => {
  assertProperty(
    fc.property(rowsArbitrary, ({ locations, comments }) => {
      const reversed = { locations: locations.toReversed(), comments: comments.toReversed() };
      assert.equal(
        createDatasetFile(reversed).text,
        createDatasetFile({ locations, comments }).text,
      );
    }),
  );
});

test('an unknown format has its own error', () => {
  assert.throws(
    () => decodeDataset(JSON.stringify({ ...FORMAT_1_FILE, format: 2 })),
    UnknownDatasetFormatError,
  );
});

for (const [field, column] of Object.entries({
  lat: [null],
  category: [4],
  name: [],
  city: undefined,
})) {
  test(`an invalid ${field} column is named in the error`, () => {
    const file = { ...FORMAT_1_FILE, locations: { ...FORMAT_1_FILE.locations, [field]: column } };
    assert.throws(() => decodeDataset(JSON.stringify(file)), new RegExp(`locations.${field}`));
  });
}
