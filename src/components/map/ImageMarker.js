import { CENTRE_ANCHOR } from '../../constants/pinImages.js';
import { convertToCoordinate } from '../../features/map/mapGeometry.js';
import { useServices } from '../../hooks/useServices.js';

export default function ImageMarker({ point, ...markerProps }) {
  const { Marker } = useServices().mapComponents;
  return (
    <Marker
      coordinate={convertToCoordinate(point)}
      anchor={CENTRE_ANCHOR}
      tracksViewChanges={false}
      {...markerProps}
    />
  );
}
