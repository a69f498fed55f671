import { decodeDataset, UnknownDatasetFormatError } from '@nightlot/domain/dataset.js';
import { createDatasetMeta } from '@nightlot/domain/datasetMeta.js';
import { runInTimeSlices } from '../../utils/scheduling.js';
import { UserFacingError } from '../../utils/UserFacingError.js';
import { computeSha256 } from './computeSha256.js';

export const STALL_TIMEOUT_MS = 20_000;

const DOWNLOAD_FAILED_MESSAGE =
  'The download did not finish. Check your connection and free space.';
const DAMAGED_MESSAGE = 'The download was damaged, so your current database was kept.';

export const getDatasetFileName = ({ sha256 }) => `${sha256}.json`;

/** Decodes `bytes`, and throws unless the dataset is the one that `meta` describes. */
export function decodeMatchingDataset(bytes, meta) {
  const dataset = decodeDataset(new TextDecoder().decode(bytes));
  for (const [field, actual] of Object.entries(createDatasetMeta(dataset, meta.sha256))) {
    if (actual !== meta[field])
      throw new Error(`Dataset ${field} is ${actual}, expected ${meta[field]}`);
  }
  return dataset;
}

/** The native download has no timeout, so it is aborted when no bytes arrive for too long. */
async function downloadWithStallTimeout(files, url, fileName, onBytesWritten) {
  const controller = new AbortController();
  const startStallTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  try {
    await files.downloadFile(url, fileName, {
      signal: controller.signal,
      onProgress: ({ bytesWritten }) => {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        onBytesWritten(bytesWritten);
      },
    });
  } catch (cause) {
    throw new UserFacingError('download_failed', DOWNLOAD_FAILED_MESSAGE, { cause });
  } finally {
    clearTimeout(stallTimer);
  }
}

/**
 * Downloads the file that `latest` describes under a new name, verifies it and returns it decoded.
 * `onProgress` receives a fraction: the download is the first half and the hash the second.
 */
export async function downloadDataset(files, latest, onProgress) {
  const fileName = getDatasetFileName(latest);
  await downloadWithStallTimeout(files, latest.url, fileName, (bytesWritten) =>
    onProgress(latest.byteCount ? Math.min(bytesWritten / latest.byteCount, 1) / 2 : 0),
  );
  const bytes = await files.readFile(fileName);
  const sha256 = await runInTimeSlices(computeSha256(bytes), (fraction) =>
    onProgress((1 + fraction) / 2),
  );
  if (sha256 !== latest.sha256) throw new UserFacingError('hash_mismatch', DAMAGED_MESSAGE);
  try {
    return decodeMatchingDataset(bytes, latest);
  } catch (cause) {
    throw cause instanceof UnknownDatasetFormatError
      ? new UserFacingError('unknown_format', 'Update the Nightlot app to get the new database.')
      : new UserFacingError('invalid_dataset', DAMAGED_MESSAGE, { cause });
  }
}
