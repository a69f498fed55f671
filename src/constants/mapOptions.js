/** Clustering assumes a flat, north-up map. */
export const MAP_VIEW_OPTIONS = {
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  userInterfaceStyle: 'light',
};

export const Z_INDEXES = {
  townLabel: 1,
  position: 2,
  unknown: 3,
  cluster: 4,
  not_allowed: 5,
  allowed: 6,
};
