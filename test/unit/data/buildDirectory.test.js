import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDirectory } from '@nightlot/data/buildDirectory.js';
import { resolveBundledDataset } from '@nightlot/data/resolveBundledDataset.js';
import { decodeDataset } from '@nightlot/domain/dataset.js';
import { readAllRows } from '@nightlot/domain/datasetRows.js';
import { createLocation } from '../../support/fictionalData.js';
import { createTemporaryDirectory } from '../../support/temporaryFiles.js';

const STOP_ID = 'walmart-us-900000';
const tablesDirectory = createTemporaryDirectory({
  'stops.csv': `id,name,category,lat,lon,address,city,region,postalCode,country,phone
${STOP_ID},Example Mart,discount_store,40,-100,,Testville,KS,,US,`,
  'reports.csv': `locationId,status,month,text,source\n${STOP_ID},allowed,2020-01,,`,
});

function buildLocations(sourceFiles) {
  const text = buildDirectory({
    tablesDirectory,
    sourcesDirectory: createTemporaryDirectory(sourceFiles),
  });
  return readAllRows(decodeDataset(text)).locations;
}

const buildStores = (sourceFiles) => buildLocations(sourceFiles).filter(({ id }) => id !== STOP_ID);
const buildStoreNames = (sourceFiles) =>
  buildStores(sourceFiles).map(({ id, name }) => `${id} ${name}`);

function createGeoJson(namesByRef) {
  const features = Object.entries(namesByRef).map(([ref, name]) => ({
    geometry: { coordinates: [-100, 40] },
    properties: {
      ref,
      name,
      phone: '+1 555-555-0100',
      'addr:housenumber': '1',
      'addr:street': 'Sample Road',
      'addr:city': 'Testville',
      'addr:state': 'KS',
      'addr:postcode': '00001-1234',
    },
  }));
  return JSON.stringify({ features });
}

test('a stop and the store with its id are one location, with the stop’s gaps filled', () => {
  const locations = buildLocations({
    'walmart_us.geojson': createGeoJson({ 900000: 'Testville Store' }),
  });
  assert.deepEqual(locations, [createLocation({ id: STOP_ID })]);
});

test('the Walmart list keeps only Supercenters and stores', () => {
  const list = createGeoJson({
    900001: 'Testville Store',
    900002: 'Testville Supercenter',
    900003: 'Testville Neighborhood Market',
    900004: 'Testville Pharmacy',
  });
  assert.deepEqual(buildStoreNames({ 'walmart_us.geojson': list }), [
    'walmart-us-900001 Walmart',
    'walmart-us-900002 Walmart Supercenter',
  ]);
});

test('the Costco list drops Business Centers', () => {
  const list = createGeoJson({ 900001: 'Testville', 900002: 'Testville Business Center' });
  assert.deepEqual(buildStoreNames({ 'costco.geojson': list }), ['costco-us-900001 Costco']);
});

test('the Sam’s Club list drops the misplaced features', () => {
  const list = createGeoJson({ 10001: 'Testville', 900001: 'Testville' });
  assert.deepEqual(buildStoreNames({ 'sams_club.geojson': list }), [
    "sams-club-us-900001 Sam's Club",
  ]);
});

test('the outfitter list takes each id prefix from the brand', () => {
  const list = `store_id,street,city,state,zip,phone,latitude,longitude,brand
1,1 Sample Road,Testville,KS,00001,(555) 555-0100,40,-100,Cabela's`;
  assert.deepEqual(buildStores({ 'bass-pro-shops_locations.csv': list }), [
    createLocation({ id: 'cabelas-us-1', name: "Cabela's", category: 'outfitter' }),
  ]);
});

test('an Ontario in-store pharmacy stands for its store', () => {
  const list = `X,Y,MOH_SERVICE_PROVIDER_IDENT,SERVICE_TYPE,ENGLISH_NAME,ADDRESS_LINE_1,COMMUNITY,POSTAL_CODE
-85,52,1,Pharmacy,Wal-Mart Pharmacy #0,1 Sample Road,Testville,P0P0P0
-85,52,2,Pharmacy,Example Pharmacy,2 Sample Road,Testville,P0P0P0`;
  assert.deepEqual(buildStores({ 'Ministry_of_Health_Service_Provider_Locations.csv': list }), [
    createLocation({
      id: 'walmart-ca-on1',
      name: 'Walmart',
      lat: 52,
      lon: -85,
      region: 'ON',
      postalCode: 'P0P 0P0',
      country: 'CA',
      phone: '',
    }),
  ]);
});

test('a damaged store list stops the build and is named', () => {
  assert.throws(
    () => buildLocations({ 'costco.geojson': '{"features": [' }),
    /costco.geojson: not a GeoJSON/,
  );
});

test('a SOURCES_DIR with no store list is an error, not a starter build', () => {
  assert.throws(
    () => resolveBundledDataset({ SOURCES_DIR: createTemporaryDirectory() }),
    /holds none of the store lists/,
  );
});
