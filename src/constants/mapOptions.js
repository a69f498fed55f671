import { Platform } from 'react-native';

// On iOS the library reports no region after an animated move that MapKit performs as a jump.
export const CAMERA_ANIMATION_MS = Platform.OS === 'ios' ? 0 : 300;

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
