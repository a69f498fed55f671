import Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { addBasemap } from './basemap.js';
import { LeafletMapContext } from './contexts.js';
import { createCoordinateEvent, readRegion, showRegion } from './leafletCoordinates.js';

const LEAFLET_OPTIONS = {
  zoomControl: false,
  attributionControl: false,
  zoomAnimation: false,
  fadeAnimation: false,
  zoomSnap: 0,
  wheelPxPerZoomLevel: 25,
  minZoom: 1.5,
  maxZoom: 19,
  worldCopyJump: true,
};

/** Stands in for the part of react-native-maps' MapView that the app uses. */
export default function MapView({
  ref,
  testID,
  style,
  initialRegion,
  onMapReady,
  onRegionChangeComplete,
  onPress,
  children,
}) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);

  useImperativeHandle(
    ref,
    () => ({ animateToRegion: (region) => showRegion(map.invalidateSize(), region) }),
    [map],
  );

  const reportRegion = useEffectEvent(({ target }) => onRegionChangeComplete?.(readRegion(target)));
  const reportPress = useEffectEvent(({ latlng }) => onPress?.(createCoordinateEvent(latlng)));
  const createMap = useEffectEvent((container) => {
    const leafletMap = Leaflet.map(container, LEAFLET_OPTIONS);
    leafletMap.on('moveend', (event) => reportRegion(event));
    leafletMap.on('click', (event) => reportPress(event));
    showRegion(leafletMap, initialRegion);
    addBasemap(leafletMap);
    setMap(leafletMap);
    onMapReady?.();
    return leafletMap;
  });

  useEffect(() => {
    let leafletMap = null;
    const observer = new ResizeObserver(([{ target, contentRect }]) => {
      // A covered screen has no size.
      if (contentRect.height === 0) return;
      leafletMap ??= createMap(target);
      leafletMap.invalidateSize();
    });
    observer.observe(containerRef.current);
    return () => {
      observer.disconnect();
      leafletMap?.remove();
    };
  }, []);

  return (
    <View testID={testID} style={style}>
      <div ref={containerRef} className="preview-map" role="group" aria-label="Map" />
      {map && <LeafletMapContext value={map}>{children}</LeafletMapContext>}
    </View>
  );
}
