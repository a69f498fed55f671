import { LOCAL_BUILD_VERSION } from '@nightlot/domain/datasetMeta.js';
import { readAllRows } from '@nightlot/domain/datasetRows.js';
import { deleteImportedCommentsExcept, upsertComments } from '../db/comments.js';
import {
  deleteDataset,
  findLatestDatasetMeta,
  lockDirectory,
  saveDataset,
} from '../db/datasets.js';
import { upsertLocations } from '../db/locations.js';

/**
 * Imports a locally built dataset file. Locations missing from the file stay, so that a build
 * without the store lists does not empty the directory.
 */
export async function importDirectory(database, datasetFile) {
  if (datasetFile.meta.version !== LOCAL_BUILD_VERSION) {
    throw new Error(
      `The file is published version ${datasetFile.meta.version}; import takes a local build (version ${LOCAL_BUILD_VERSION})`,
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
    // Until the first publication, each import replaces the dataset on offer.
    if (!latest || latest.version === LOCAL_BUILD_VERSION) {
      await deleteDataset(client, LOCAL_BUILD_VERSION);
      await saveDataset(client, datasetFile);
    }
  });
  return `Imported ${locations.length} locations and ${comments.length} comments.`;
}
