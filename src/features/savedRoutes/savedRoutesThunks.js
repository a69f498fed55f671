import { getLocalTimestamp } from '../../utils/clock.js';
import { framePoints } from '../map/mapThunks.js';
import { decodePieces } from './routePolylines.js';
import { saveRoute } from './savedRoutesSlice.js';

export function importRoute({ name, polylines, pointCount, corridorMiles }) {
  return (dispatch, getState, { createId }) =>
    dispatch(
      saveRoute({
        id: createId(),
        name,
        polylines,
        pointCount,
        corridorMiles,
        isVisible: true,
        createdAt: getLocalTimestamp(),
      }),
    );
}

export function frameRoute({ polylines }) {
  return framePoints(decodePieces(polylines).flat());
}
