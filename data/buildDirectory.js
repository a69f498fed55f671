import { existsSync } from 'node:fs';
import path from 'node:path';
import { encodeDataset } from '@nightlot/domain/dataset.js';
import { LOCAL_BUILD_VERSION } from '@nightlot/domain/datasetMeta.js';
import { parseLocations } from './parseLocation.js';
import { readReports, readStops } from './readTables.js';
import { STORE_LISTS } from './storeLists/catalog.js';
import { DataError } from './validation.js';

export function findPresentStoreLists(sourcesDirectory) {
  return STORE_LISTS.filter(({ fileName }) => existsSync(path.join(sourcesDirectory, fileName)));
}

function readStores(storeLists, sourcesDirectory) {
  return parseLocations(
    storeLists.flatMap(({ fileName, readRows }) => readRows(path.join(sourcesDirectory, fileName))),
  );
}

/** A stop overrides the store with its id, except in the fields that it leaves empty. */
function mergeLocations(stores, stops) {
  const locationsById = new Map(stores.map((store) => [store.id, store]));
  for (const stop of stops) {
    const filledFields = Object.entries(stop).filter(([, value]) => value !== '');
    const base = locationsById.get(stop.id) ?? stop;
    locationsById.set(stop.id, { ...base, ...Object.fromEntries(filledFields) });
  }
  return [...locationsById.values()];
}

/** Returns the dataset text for our two tables and the store lists in `sourcesDirectory`. */
export function buildDirectory({ tablesDirectory, sourcesDirectory }) {
  const storeLists = findPresentStoreLists(sourcesDirectory);
  const stops = readStops(path.join(tablesDirectory, 'stops.csv'));
  const locations = mergeLocations(readStores(storeLists, sourcesDirectory), stops);
  // Reports name rows of stops.csv only, so that the tables build without the store lists.
  const stopIds = new Set(stops.map(({ id }) => id));
  const comments = readReports(path.join(tablesDirectory, 'reports.csv'), stopIds);

  // The date comes from the inputs, not the clock, so that the build is reproducible.
  const inputMonths = [
    ...storeLists.map(({ listedMonth }) => listedMonth),
    ...comments.map(({ month }) => month),
  ];
  if (inputMonths.length === 0) throw new DataError('reports.csv: the table has no rows');
  const publishedAt = `${inputMonths.sort().at(-1)}-01`;
  return encodeDataset({ version: LOCAL_BUILD_VERSION, publishedAt, locations, comments });
}
