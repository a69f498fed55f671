import Leaflet from 'leaflet';
import { use, useEffect } from 'react';
import { LeafletMapContext } from './contexts.js';
import { convertToLatLng } from './leafletCoordinates.js';

/** Stands in for react-native-maps' Polyline. */
export default function Polyline({ coordinates, strokeColor, strokeWidth, testID }) {
  const map = use(LeafletMapContext);
  useEffect(() => {
    const options = { color: strokeColor, weight: strokeWidth, interactive: false };
    const line = Leaflet.polyline(coordinates.map(convertToLatLng), options).addTo(map);
    line.getElement().dataset.testid = testID;
    return () => line.remove();
  }, [map, coordinates, strokeColor, strokeWidth, testID]);
  return null;
}
