// The dataset file: JSON with one array per field. docs/data.md describes the format.
import { CATEGORIES, REPORTED_STATUSES, STATUSES } from './enums.js';
import { foldText } from './foldText.js';
import { deriveStatus, MONTH_PATTERN } from './status.js';

const DATASET_FORMAT = 1;

const isString = (value) => typeof value === 'string';
const isCount = (value) => Number.isInteger(value) && value >= 0;

const LOCATION_COLUMN_CHECKS = {
  id: isString,
  name: isString,
  category: (code) => isCount(code) && code < CATEGORIES.length,
  status: (code) => isCount(code) && code < STATUSES.length,
  lat: Number.isFinite,
  lon: Number.isFinite,
  address: isString,
  city: isString,
  region: isString,
  postalCode: isString,
  country: isString,
  phone: isString,
  commentCount: isCount,
};

const COMMENT_COLUMN_CHECKS = {
  id: isString,
  text: isString,
  status: (status) => status === null || REPORTED_STATUSES.includes(status),
  month: (month) => isString(month) && MONTH_PATTERN.test(month),
  source: isString,
};

export class UnknownDatasetFormatError extends Error {}

/** Compares code units, not locale order, so that every machine writes the same file. */
function sortByKey(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ item }) => item);
}

function convertRowsToColumns(rows, columnChecks) {
  return Object.fromEntries(
    Object.keys(columnChecks).map((field) => [field, rows.map((row) => row[field])]),
  );
}

/**
 * Returns the text of a dataset file; the order of the arrays has no effect. `refusedIds` are the
 * corrections that a maintainer rejected or removed, which their senders' phones stop counting.
 */
export function encodeDataset({ version, publishedAt, locations, comments, refusedIds = [] }) {
  const sortedLocations = sortByKey(locations, ({ name, city, region, id }) =>
    foldText([name, city, region, id].join('\t')),
  );
  const commentsByLocationId = new Map(sortedLocations.map(({ id }) => [id, []]));
  for (const comment of sortByKey(comments, ({ id }) => id)) {
    commentsByLocationId.get(comment.locationId).push(comment);
  }
  const locationRows = sortedLocations.map((location) => {
    const locationComments = commentsByLocationId.get(location.id);
    return {
      ...location,
      category: CATEGORIES.indexOf(location.category),
      status: STATUSES.indexOf(deriveStatus(locationComments).status),
      commentCount: locationComments.length,
    };
  });
  return JSON.stringify({
    format: DATASET_FORMAT,
    version,
    publishedAt,
    locations: convertRowsToColumns(locationRows, LOCATION_COLUMN_CHECKS),
    comments: convertRowsToColumns(
      [...commentsByLocationId.values()].flat(),
      COMMENT_COLUMN_CHECKS,
    ),
    refusedIds: [...refusedIds].sort(),
  });
}

function assertColumns(dataset, tableName, columnChecks, rowCount) {
  for (const [field, isValid] of Object.entries(columnChecks)) {
    const column = dataset[tableName]?.[field];
    if (!Array.isArray(column) || column.length !== rowCount || !column.every(isValid)) {
      throw new Error(
        `Dataset column ${tableName}.${field} does not hold ${rowCount} valid values`,
      );
    }
  }
}

/** Parses and validates the text of a dataset file, and returns it still in columns. */
export function decodeDataset(text) {
  const dataset = JSON.parse(text);
  if (dataset?.format !== DATASET_FORMAT) {
    throw new UnknownDatasetFormatError(
      `Dataset format is ${dataset?.format}, expected ${DATASET_FORMAT}`,
    );
  }
  assertColumns(dataset, 'locations', LOCATION_COLUMN_CHECKS, dataset.locations?.id?.length);
  const commentCount = dataset.locations.commentCount.reduce((sum, count) => sum + count, 0);
  assertColumns(dataset, 'comments', COMMENT_COLUMN_CHECKS, commentCount);
  if (!Array.isArray(dataset.refusedIds)) throw new Error('Dataset refusedIds is not an array');
  return dataset;
}
