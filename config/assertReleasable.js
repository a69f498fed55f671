import path from 'node:path';
import { readDatasetFile } from '@nightlot/data/datasetFile.js';
import { BUILT_DATASET_PATH, TABLES_DIRECTORY } from '@nightlot/data/paths.js';
import { readStops } from '@nightlot/data/readTables.js';
import { findReleaseProblems } from './appSettings.js';

/** Throws an error that lists everything that a release build lacks. */
export function assertReleasable(settings, datasetPath = BUILT_DATASET_PATH) {
  const problems = findReleaseProblems(settings);
  const starterCount = readStops(path.join(TABLES_DIRECTORY, 'stops.csv')).length;
  if (readDatasetFile(datasetPath).meta.locationCount <= starterCount) {
    problems.push(
      'The built directory is the starter alone; run `npm run sources` or set DATASET_FILE',
    );
  }
  if (problems.length > 0) throw new Error(`Not ready for release:\n- ${problems.join('\n- ')}`);
}
