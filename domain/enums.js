// A dataset file stores indexes into these arrays, so their order is part of its format.
export const CATEGORIES = ['discount_store', 'warehouse_club', 'outfitter', 'casino'];
export const STATUSES = ['allowed', 'not_allowed', 'unknown'];

export const REPORTED_STATUSES = ['allowed', 'not_allowed'];
export const STATUS_FILTERS = ['allowed', 'not_allowed', 'all'];
export const COUNTRIES = ['US', 'CA'];
