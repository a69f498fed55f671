// A directory is a decoded dataset plus the arrays derived from it. Locations are addressed by
// their index in its columns, and become objects only when they are shown.
import { computeCommentOffsets, readComments, readLocation } from '@nightlot/domain/datasetRows.js';
import { STATUSES } from '@nightlot/domain/enums.js';
import { deriveStatus, isOldReport, sortCommentsNewestFirst } from '@nightlot/domain/status.js';
import { projectLatitude } from '../map/mapGeometry.js';

export function createDirectory(dataset, currentMonth) {
  return {
    dataset,
    currentMonth,
    // Bytes, so that filtering in distance order stays within the CPU cache.
    statusCodes: new Uint8Array(dataset.locations.status),
    categoryCodes: new Uint8Array(dataset.locations.category),
    projectedLats: dataset.locations.lat.map(projectLatitude),
    commentOffsets: computeCommentOffsets(dataset),
    ownCommentsByIndex: new Map(),
  };
}

/** Returns -1 if the directory has no location with this `id`. */
export function findLocationIndex(directory, id) {
  return directory.dataset.locations.id.indexOf(id);
}

/** Returns the traveller's own and the published comments, newest first. */
export function getComments({ dataset, commentOffsets, ownCommentsByIndex }, index) {
  const ownComments = ownCommentsByIndex.get(index) ?? [];
  return sortCommentsNewestFirst([...ownComments, ...readComments(dataset, commentOffsets, index)]);
}

/** Returns the location's fields together with its status and the evidence for it. */
export function getLocation(directory, index) {
  const evidence = deriveStatus(getComments(directory, index));
  return {
    ...readLocation(directory.dataset, index),
    ...evidence,
    isOld: isOldReport(evidence.lastVerified, directory.currentMonth),
    index,
  };
}

export function findLocation(directory, id) {
  const index = findLocationIndex(directory, id);
  return index === -1 ? null : getLocation(directory, index);
}

/** A traveller's reports on one location in one month are one report: the newest. */
function clearSupersededStatuses(ownComments) {
  const reportedKeys = new Set();
  return ownComments.map((comment) => {
    const key = `${comment.locationId} ${comment.month}`;
    if (reportedKeys.has(key)) return { ...comment, status: null };
    if (comment.status) reportedKeys.add(key);
    return comment;
  });
}

/** Returns a directory in which `ownComments` (newest first) count until they are reviewed. */
export function applyOwnComments(directory, ownComments) {
  const { comments, refusedIds } = directory.dataset;
  const unrefusedComments = ownComments.filter(({ id }) => !refusedIds.includes(id));
  const ownCommentsByIndex = new Map();
  for (const comment of clearSupersededStatuses(unrefusedComments)) {
    const index = findLocationIndex(directory, comment.locationId);
    const isPublished = comments.id.includes(comment.id);
    const isEmpty = !comment.status && comment.text === '';
    if (index === -1 || isPublished || isEmpty) continue;
    const newerComments = ownCommentsByIndex.get(index) ?? [];
    ownCommentsByIndex.set(index, [...newerComments, { ...comment, isOwn: true }]);
  }
  const updated = { ...directory, ownCommentsByIndex, statusCodes: directory.statusCodes.slice() };
  for (const index of ownCommentsByIndex.keys()) {
    updated.statusCodes[index] = STATUSES.indexOf(getLocation(updated, index).status);
  }
  return updated;
}
