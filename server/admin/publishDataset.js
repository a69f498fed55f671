import { writeFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { parseDatasetFile } from '@nightlot/data/datasetFile.js';
import { encodeDataset } from '@nightlot/domain/dataset.js';
import { readAllRows } from '@nightlot/domain/datasetRows.js';
import { listComments } from '../db/comments.js';
import {
  findDatasetGzip,
  findLatestDatasetMeta,
  lockDirectory,
  saveDataset,
} from '../db/datasets.js';
import { listLocations } from '../db/locations.js';
import { listRefusedCorrectionIds } from '../db/submissions.js';

async function readLatestDatasetFile(client) {
  const meta = await findLatestDatasetMeta(client);
  if (!meta) throw new Error('The database has no dataset; run the import command first');
  return parseDatasetFile(gunzipSync(await findDatasetGzip(client, meta.sha256)).toString());
}

/** Returns phrases such as "comments added: 2", for the kinds of change that occurred. */
function describeChanges(tableName, previousRows, currentRows) {
  const previousById = new Map(previousRows.map((row) => [row.id, row]));
  const retainedRows = currentRows.filter(({ id }) => previousById.has(id));
  const changedRows = retainedRows.filter((row) => {
    const previous = previousById.get(row.id);
    return Object.keys(row).some((field) => row[field] !== previous[field]);
  });
  const counts = {
    added: currentRows.length - retainedRows.length,
    changed: changedRows.length,
    removed: previousRows.length - retainedRows.length,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([change, count]) => `${tableName} ${change}: ${count}`);
}

export function publishDataset(database) {
  return database.runTransaction(async (client) => {
    await lockDirectory(client);
    const latest = await readLatestDatasetFile(client);
    const previous = readAllRows(latest.dataset);
    const locations = await listLocations(client);
    const comments = await listComments(client);
    const changes = [
      ...describeChanges('locations', previous.locations, locations),
      ...describeChanges('comments', previous.comments, comments),
    ];
    if (changes.length === 0) return `Nothing has changed since version ${latest.meta.version}.`;

    const version = latest.meta.version + 1;
    const refusedIds = await listRefusedCorrectionIds(client);
    const publishedAt = new Date().toISOString().slice(0, 10);
    await saveDataset(
      client,
      parseDatasetFile(encodeDataset({ version, publishedAt, locations, comments, refusedIds })),
    );
    return `Published version ${version} with ${locations.length} locations (${changes.join(', ')}).`;
  });
}

export async function exportDataset(database, outputPath) {
  const { text, meta } = await readLatestDatasetFile(database);
  await writeFile(outputPath, text);
  return `Wrote version ${meta.version} with ${meta.locationCount} locations to ${outputPath}`;
}
