import { useMemo } from 'react';
import { findLocation } from '../features/directory/directory.js';
import { selectDirectory } from '../features/directory/directorySelectors.js';
import { useDirectorySelector } from './useDirectorySelector.js';

/** Returns null when the directory no longer lists `locationId`. */
export function useLocationById(locationId) {
  const directory = useDirectorySelector(selectDirectory);
  return useMemo(() => findLocation(directory, locationId), [directory, locationId]);
}
