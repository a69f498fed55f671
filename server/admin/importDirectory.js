import { readAllRows } from '@nightlot/domain/datasetRows.js';
import { deleteImportedCommentsExcept, upsertComments } from '../db/comments.js';
import { findLatestDatasetMeta, lockDirectory, saveDataset } from '../db/datasets.js';
import { upsertLocations } from '../db/locations.js';

/**
 * Imports a locally built dataset file. Locations missing from the file stay, so that a build
 * without the store lists does not empty the directory.
 */
export async function importDirectory(database, datasetFile) {
  if (datasetFile.meta.version !== 1) {
    throw new Error(
      `The file is published version ${datasetFile.meta.version}; import takes a local build (version 1)`,
    );
  }
  const { locations, comments } = readAllRows(datasetFile.dataset);
  await database.runTransaction(async (client) => {
    await lockDirectory(client);
    await upsertLocations(client, locations, 'import');
    await upsertComments(client, comments, 'import');
    await deleteImportedCommentsExcept(
      client,
      comments.map(({ id }) => id),
    );
    const latest = await findLatestDatasetMeta(client);
    if (!latest || latest.version === 1) await saveDataset(client, datasetFile);
  });
  return `Imported ${locations.length} locations and ${comments.length} comments.`;
}
