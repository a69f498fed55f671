import { CATEGORIES, STATUSES } from '@nightlot/domain/enums.js';
import { createCategoryMask, createStatusMask, getPassingStatuses } from './filterMasks.js';

/** Returns those of `indexes` whose locations pass `filter`, in the same order. */
export function filterLocations(directory, indexes, filter) {
  if (filter.status === 'all' && filter.categories.length === CATEGORIES.length) return indexes;
  const { statusCodes, categoryCodes } = directory;
  const statusMask = createStatusMask(getPassingStatuses(filter.status));
  const categoryMask = createCategoryMask(filter.categories);

  const passingIndexes = [];
  const count = indexes.length;
  for (let rank = 0; rank < count; rank++) {
    const index = indexes[rank];
    if (statusMask[statusCodes[index]] && categoryMask[categoryCodes[index]]) {
      passingIndexes.push(index);
    }
  }
  return passingIndexes;
}

/** Returns the number of locations in `categories` that each status chip would show. */
export function countByStatusFilter({ statusCodes, categoryCodes }, categories) {
  const categoryMask = createCategoryMask(categories);
  const counts = STATUSES.map(() => 0);
  for (let index = 0; index < statusCodes.length; index++) {
    if (categoryMask[categoryCodes[index]]) counts[statusCodes[index]]++;
  }
  const [allowed, notAllowed, unknown] = counts;
  return { allowed, not_allowed: notAllowed, all: allowed + notAllowed + unknown };
}
