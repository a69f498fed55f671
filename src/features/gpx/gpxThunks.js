import { createAction } from '@reduxjs/toolkit';
import { createFeatureThunk } from '../createFeatureThunk.js';
import { encodePieces } from '../savedRoutes/routePolylines.js';
import { MAX_ROUTE_NAME_LENGTH } from '../savedRoutes/savedRoutesSlice.js';
import { readGpxFile } from './readGpxFile.js';

export const gpxReadStarted = createAction('gpx/readStarted');
export const gpxProgressed = createAction('gpx/progressed');

export const pickGpxFile = createFeatureThunk(
  'gpx/pick',
  async (_, { dispatch, extra, requestId }) => {
    const file = await extra.pickDocument();
    if (!file) return null;
    dispatch(gpxReadStarted(requestId));
    const { name, pieces, ...counts } = await readGpxFile(file, (progress) =>
      dispatch(gpxProgressed(progress)),
    );
    return {
      ...counts,
      name: name.slice(0, MAX_ROUTE_NAME_LENGTH),
      polylines: encodePieces(pieces),
    };
  },
  // The native picker rejects a second call while it is open.
  { condition: (_, { getState }) => getState().gpx.requestId === null },
);
