import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { buildGazetteer } from '@nightlot/data/buildGazetteer.js';
import {
  findExactPlaces,
  readTown,
  reverseGeocode,
  suggestPlaces,
} from '@nightlot/domain/gazetteer.js';
import { assertProperty } from '../../support/assertProperty.js';

const gazetteer = buildGazetteer();
const formatLabel = ({ name, region }) => `${name}, ${region}`;
const suggestLabels = (text) => suggestPlaces(gazetteer, text, 3).map(formatLabel);

const QUERIES_BY_LABEL = {
  'Moab, UT': [
    'moab',
    'Moab, UT',
    'moab utah',
    ' MOAB,ut ',
    '84532',
    '84532-1234',
    'Moab, UT 84532',
    'Moab, Utah, USA',
  ],
  'Montréal, QC': ['montreal', 'Montréal, Québec', 'montre'],
  'Calgary, AB': ['T2P 1J9', 't2p1j9', 'T2P'],
  'Toronto, ON': ['M5V 3L9'],
  'St. Louis, MO': ['st louis', 'Saint Louis'],
  "St. John's, NL": ['st johns nl', 'St. John’s'],
  'Helena, MT': ['helena mt'],
  'New York, NY': ['new york', 'New York City'],
  'Washington, DC': ['Washington, D.C.'],
};
for (const [label, queries] of Object.entries(QUERIES_BY_LABEL)) {
  for (const query of queries) {
    test(`"${query}" suggests ${label} first`, () => assert.equal(suggestLabels(query)[0], label));
  }
}

test('towns of one name are suggested largest first', () => {
  assert.deepEqual(suggestLabels('portland').slice(0, 2), ['Portland, OR', 'Portland, ME']);
});

test('a street address is not an exact place', () => {
  assert.deepEqual(findExactPlaces(gazetteer, '12 Main St, Moab, UT 84532'), []);
});

test('every town is found by its own label', () => {
  assertProperty(
    fc.property(fc.nat(gazetteer.towns.name.length - 1), (index) => {
      const label = formatLabel(readTown(gazetteer.towns, index));
      assert.ok(suggestLabels(label).includes(label), label);
    }),
  );
});

test('no town is suggested twice', () => {
  const text = fc.tuple(
    fc.constantFrom('salt lake', 'new', 'lake', 'oak', 'st'),
    fc.stringMatching(/^[ a-z]{0,3}$/),
  );
  assertProperty(
    fc.property(text, (parts) => {
      const labels = suggestLabels(parts.join(''));
      assert.equal(new Set(labels).size, labels.length);
    }),
  );
});

test('a point resolves to its town, region and postal code', () => {
  assert.deepEqual(reverseGeocode(gazetteer, { lat: 38.57, lon: -109.55 }), {
    city: 'Moab',
    region: 'UT',
    postalCode: '84532',
  });
});
