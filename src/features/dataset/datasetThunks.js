import { createAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { datasetMetaSchema } from '@nightlot/domain/datasetMeta.js';
import { UserFacingError } from '../../utils/UserFacingError.js';
import { selectIsOffline } from '../connection/connectionSlice.js';
import { createFeatureThunk } from '../createFeatureThunk.js';
import { decodeMatchingDataset, downloadDataset, getDatasetFileName } from './downloadDataset.js';

// Holds the meta of the downloaded file in use. Writing it is the step that installs an update.
const DOWNLOADED_META_KEY = 'downloadedDataset';
const LAST_CHECK_KEY = 'lastUpdateCheck';

const latestDatasetSchema = datasetMetaSchema.extend({
  url: z.string(),
  byteCount: z.int().optional(),
});

export const datasetActivated = createAction('dataset/activated');
export const updateCheckRecorded = createAction('dataset/checkRecorded');
export const updateProgressed = createAction('dataset/progressed');

function activateDataset(dataset, meta) {
  return (dispatch, getState, { activeDataset }) => {
    activeDataset.current = dataset;
    // This dispatch makes every selector run again, now with the new dataset.
    dispatch(datasetActivated(meta));
  };
}

/** Activates the downloaded dataset if it is newer and readable, and the bundled one otherwise. */
export const loadDataset = createFeatureThunk('dataset/load', async (_, { dispatch, extra }) => {
  const { records, datasetFiles, bundledData } = extra;
  dispatch(updateCheckRecorded((await records.readRecord(LAST_CHECK_KEY, z.number())) ?? 0));
  const meta = await records.readRecord(DOWNLOADED_META_KEY, datasetMetaSchema);
  const dataset =
    meta?.version > bundledData.meta.version &&
    (await datasetFiles
      .readFile(getDatasetFileName(meta))
      .then((bytes) => decodeMatchingDataset(bytes, meta))
      .catch(() => null));
  dispatch(
    dataset
      ? activateDataset(dataset, meta)
      : activateDataset(bundledData.loadDataset(), bundledData.meta),
  );
});

async function fetchLatestDataset(api) {
  const reply = await api.fetchLatestDataset().catch((cause) => {
    throw new UserFacingError('check_failed', cause.message, { cause });
  });
  const latest = latestDatasetSchema.parse(reply);
  return { ...latest, url: api.resolveUrl(latest.url) };
}

/** Resolves to whether a newer dataset was installed. */
export const updateDataset = createFeatureThunk(
  'dataset/update',
  async (_, { dispatch, getState, extra: { api, records, datasetFiles } }) => {
    if (selectIsOffline(getState())) {
      throw new UserFacingError('check_failed', 'Checking for an update needs a connection.');
    }
    const latest = await fetchLatestDataset(api);
    dispatch(updateCheckRecorded(Date.now()));
    await records.writeRecord(LAST_CHECK_KEY, Date.now());
    const getActiveMeta = () => getState().dataset.meta;
    if (latest.version <= getActiveMeta().version) return false;
    // The download would overwrite the file in use.
    if (latest.sha256 === getActiveMeta().sha256)
      throw new Error('A new version has the active sha256');

    try {
      const dataset = await downloadDataset(datasetFiles, latest, (progress) =>
        dispatch(updateProgressed(progress)),
      );
      const meta = datasetMetaSchema.parse(latest);
      await records.writeRecord(DOWNLOADED_META_KEY, meta);
      dispatch(activateDataset(dataset, meta));
      return true;
    } finally {
      // A file that cannot be deleted only takes space, and the next update tries again.
      await datasetFiles.deleteFilesExcept(getDatasetFileName(getActiveMeta())).catch(() => {});
    }
  },
  { condition: (_, { getState }) => getState().dataset.update.status !== 'loading' },
);
