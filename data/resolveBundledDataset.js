import { buildDirectory, findPresentStoreLists } from './buildDirectory.js';
import { parseDatasetFile, readDatasetFile } from './datasetFile.js';
import { DEFAULT_SOURCES_DIRECTORY, TABLES_DIRECTORY } from './paths.js';
import { DataError } from './validation.js';

/** Returns the dataset file that `environment` selects: DATASET_FILE, or a local build. */
export function resolveBundledDataset({ DATASET_FILE, SOURCES_DIR }) {
  if (DATASET_FILE) return readDatasetFile(DATASET_FILE);
  if (SOURCES_DIR && findPresentStoreLists(SOURCES_DIR).length === 0) {
    throw new DataError(`SOURCES_DIR "${SOURCES_DIR}" holds none of the store lists`);
  }
  const sourcesDirectory = SOURCES_DIR || DEFAULT_SOURCES_DIRECTORY;
  return parseDatasetFile(buildDirectory({ tablesDirectory: TABLES_DIRECTORY, sourcesDirectory }));
}
