import * as z from 'zod';
import { createLatestSelector } from '../createLatestSelector.js';
import { createSavedCollection } from '../createSavedCollection.js';

export const CORRIDOR_WIDTHS_MILES = [1, 5, 10, 25];
export const DEFAULT_CORRIDOR_MILES = 5;
export const MAX_ROUTE_NAME_LENGTH = 120;

export const {
  slice: savedRoutesSlice,
  loadRecords: loadSavedRoutes,
  saveRecord: saveRoute,
  deleteRecord: deleteRoute,
  selectAll: selectSavedRoutes,
  selectById: selectSavedRoute,
} = createSavedCollection({
  name: 'savedRoutes',
  keyPrefix: 'route:',
  schema: z.object({
    id: z.string(),
    name: z.string(),
    // One encoded polyline per track segment or route of the file.
    polylines: z.array(z.string().regex(/^[?-~]+$/)).min(1),
    pointCount: z.int().positive(),
    corridorMiles: z.number().positive(),
    isVisible: z.boolean(),
    createdAt: z.iso.datetime({ offset: true }),
  }),
});

export const selectVisibleRoutes = createLatestSelector([selectSavedRoutes], (routes) =>
  routes.filter(({ isVisible }) => isVisible),
);
