// A mask is indexed by a directory's status or category code.
import { CATEGORIES, STATUSES } from '@nightlot/domain/enums.js';

export function getPassingStatuses(statusFilter) {
  return statusFilter === 'all' ? STATUSES : [statusFilter];
}

export function createStatusMask(statuses) {
  return STATUSES.map((status) => statuses.includes(status));
}

export function createCategoryMask(categories) {
  return CATEGORIES.map((category) => categories.includes(category));
}
