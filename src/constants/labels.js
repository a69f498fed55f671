export const CATEGORY_LABELS = {
  discount_store: 'Discount store',
  warehouse_club: 'Warehouse club',
  outfitter: 'Outfitter',
  casino: 'Casino',
};

export const STATUS_FILTER_LABELS = { allowed: 'Allowed', not_allowed: 'Not allowed', all: 'All' };

export const STATUS_CHOICE_LABELS = {
  allowed: 'Allowed',
  not_allowed: 'Not allowed',
  unknown: 'Not sure',
};

export const UNIT_LABELS = { mi: 'Miles', km: 'Kilometres' };
