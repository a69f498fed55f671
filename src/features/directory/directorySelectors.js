// These selectors take `(state, dataset)`, because the dataset is held outside the store.
// Components call them through useDirectorySelector.
import { createLatestSelector } from '../createLatestSelector.js';
import { selectCurrentMonth } from '../dataset/datasetSlice.js';
import { countByStatusFilter, filterLocations } from '../filter/filterLocations.js';
import {
  selectCategories,
  selectSearch,
  selectStatusFilter,
  selectTown,
} from '../filter/filterSlice.js';
import { searchLocations } from '../filter/searchLocations.js';
import { selectStablePosition } from '../position/positionSlice.js';
import { selectOwnComments } from '../submissions/submissionsSlice.js';
import { applyOwnComments, createDirectory } from './directory.js';
import { orderLocations } from './orderLocations.js';

const selectDataset = (state, dataset) => dataset;

/** The point from which distances are measured, or null. */
export const selectOrigin = (state) => selectTown(state) ?? selectStablePosition(state);

export const selectFilter = createLatestSelector(
  [selectStatusFilter, selectCategories],
  (status, categories) => ({ status, categories }),
);

const selectPublishedDirectory = createLatestSelector(
  [selectDataset, selectCurrentMonth],
  createDirectory,
);

export const selectDirectory = createLatestSelector(
  [selectPublishedDirectory, selectOwnComments],
  applyOwnComments,
);

export const selectStatusCounts = createLatestSelector(
  [selectDirectory, selectCategories],
  countByStatusFilter,
);

const selectOrderedIndexes = createLatestSelector([selectDataset, selectOrigin], orderLocations);

const selectAllIndexes = createLatestSelector([selectDataset], (dataset) =>
  orderLocations(dataset, null),
);

/** Unordered, so that a new position does not cluster the map again. */
export const selectMapIndexes = createLatestSelector(
  [selectDirectory, selectAllIndexes, selectFilter],
  filterLocations,
);

const selectFilteredIndexes = createLatestSelector(
  [selectDirectory, selectOrderedIndexes, selectFilter],
  filterLocations,
);

export const selectListIndexes = createLatestSelector(
  [selectDataset, selectFilteredIndexes, selectSearch],
  searchLocations,
);

const selectCategoryIndexes = createLatestSelector(
  [selectDirectory, selectOrderedIndexes, selectCategories],
  (directory, indexes, categories) =>
    filterLocations(directory, indexes, { status: 'all', categories }),
);

/** How many rows the List would have with the All chip chosen. */
export const selectMatchCountUnderAll = createLatestSelector(
  [selectDataset, selectCategoryIndexes, selectSearch],
  (dataset, indexes, search) => searchLocations(dataset, indexes, search).length,
);
