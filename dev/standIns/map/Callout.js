import { use, useEffect, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { LeafletMarkerContext } from './contexts.js';

const POPUP_OPTIONS = { closeButton: false, offset: [0, -10], autoPanPaddingTopLeft: [8, 64] };

/** Stands in for react-native-maps' Callout. */
export default function Callout({ onPress, children }) {
  const marker = use(LeafletMarkerContext);
  const [content] = useState(() => document.createElement('div'));
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const handlers = { popupopen: () => setIsOpen(true), popupclose: () => setIsOpen(false) };
    marker.bindPopup(content, POPUP_OPTIONS).on(handlers);
    return () => marker.off(handlers).unbindPopup();
  }, [marker, content]);

  // Leaflet measured the popup before React had filled it.
  useLayoutEffect(() => {
    if (isOpen) marker.getPopup().update();
  }, [marker, isOpen]);

  if (!isOpen) return null;
  return createPortal(
    <div role="button" tabIndex={0} onClick={onPress}>
      {children}
    </div>,
    content,
  );
}
