import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** `createSelector` with a cache of one. The default cache would retain every search's rows. */
export const createLatestSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
