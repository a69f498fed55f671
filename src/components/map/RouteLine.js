import { memo } from 'react';
import { convertToCoordinates } from '../../features/map/mapGeometry.js';
import { decodePieces } from '../../features/savedRoutes/routePolylines.js';
import { useServices } from '../../hooks/useServices.js';

/** One line per piece, so that separate pieces are never joined. */
function RouteLine({ polylines, color, testID }) {
  const { Polyline } = useServices().mapComponents;
  return decodePieces(polylines).map((piece, index) => (
    <Polyline
      key={index}
      testID={testID}
      coordinates={convertToCoordinates(piece)}
      strokeColor={color}
      strokeWidth={4}
      zIndex={1}
    />
  ));
}

export default memo(RouteLine);
