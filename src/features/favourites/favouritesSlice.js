import * as z from 'zod';
import { createSavedCollection } from '../createSavedCollection.js';

export const MAX_NOTE_LENGTH = 200;

export const {
  slice: favouritesSlice,
  loadRecords: loadFavourites,
  saveRecord: saveFavourite,
  deleteRecord: deleteFavourite,
  selectAll: selectFavourites,
  selectById: selectFavourite,
} = createSavedCollection({
  name: 'favourites',
  keyPrefix: 'favourite:',
  selectId: ({ locationId }) => locationId,
  schema: z.object({
    locationId: z.string(),
    // Identifies the location once an update has removed it.
    locationLabel: z.string(),
    note: z.string(),
    createdAt: z.iso.datetime({ offset: true }),
  }),
});
