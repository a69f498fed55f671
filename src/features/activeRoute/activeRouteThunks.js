import * as z from 'zod';
import { createFeatureThunk } from '../createFeatureThunk.js';
import { encodePieces } from '../savedRoutes/routePolylines.js';

const routeSchema = z.object({
  polyline: z.array(z.tuple([z.number(), z.number()])).min(1),
  distanceMeters: z.number(),
  durationSeconds: z.number(),
  attribution: z.string().optional(),
  startLabel: z.string().nullish(),
});

/** Routes to the location `target` from the point `from`, or from the typed address `start`. */
export const requestRoute = createFeatureThunk(
  'activeRoute/request',
  async ({ from, start, target }, { extra }) => {
    const { polyline, ...summary } = routeSchema.parse(
      await extra.api.fetchRoute({ from, start, to: target }),
    );
    // Encoded, because the store would freeze each of thousands of points.
    return {
      ...summary,
      polylines: encodePieces([polyline]),
      targetId: target.id,
      targetName: target.name,
    };
  },
);
