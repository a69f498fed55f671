import { Asset } from 'expo-asset';
import Leaflet from 'leaflet';
import { Children, use, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { LeafletMapContext, LeafletMarkerContext } from './contexts.js';
import { createCoordinateEvent } from './leafletCoordinates.js';

// Leaflet adds a marker's pixel row to its z-index.
const Z_INDEX_SCALE = 10_000;

/** Stands in for react-native-maps' Marker, always anchored at its centre. */
export default function Marker({
  coordinate: { latitude, longitude },
  image,
  zIndex = 0,
  draggable = false,
  testID,
  accessibilityLabel,
  onPress,
  onDragEnd,
  children,
}) {
  const map = use(LeafletMapContext);
  const hasCallout = Boolean(image) && Children.toArray(children).length > 0;
  const isButton = hasCallout || Boolean(onPress);
  const [{ marker, content }] = useState(() => {
    const html = document.createElement('div');
    const icon = Leaflet.divIcon({ html, className: 'preview-marker', iconSize: null });
    const options = { icon, draggable, interactive: isButton || draggable, keyboard: false };
    return { marker: Leaflet.marker([latitude, longitude], options), content: html };
  });

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => marker.remove();
  }, [map, marker]);

  useLayoutEffect(() => {
    marker.setLatLng([latitude, longitude]).setZIndexOffset(zIndex * Z_INDEX_SCALE);
  }, [marker, latitude, longitude, zIndex]);

  const reportPress = useEffectEvent(() => onPress?.());
  const reportDragEnd = useEffectEvent(() => onDragEnd(createCoordinateEvent(marker.getLatLng())));
  useEffect(() => {
    const handlers = { click: () => reportPress(), dragend: () => reportDragEnd() };
    marker.on(handlers);
    return () => marker.off(handlers);
  }, [marker]);

  const role = isButton ? 'button' : accessibilityLabel && 'img';
  return createPortal(
    <div
      data-testid={testID}
      role={role}
      aria-label={accessibilityLabel}
      tabIndex={isButton ? 0 : undefined}
      onKeyDown={({ key, target }) => key === 'Enter' && target.click()}
      style={{ display: 'flex' }}
    >
      {image && <img src={Asset.fromModule(image).uri} alt="" width={44} height={44} />}
      <LeafletMarkerContext value={marker}>{children}</LeafletMarkerContext>
    </div>,
    content,
  );
}
