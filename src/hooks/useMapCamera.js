import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CAMERA_ANIMATION_MS } from '../constants/mapOptions.js';
import {
  regionChanged,
  regionRequestHandled,
  selectIsViewChosen,
  selectRegion,
  selectRequestedRegion,
} from '../features/map/mapSlice.js';
import { frameNearestStops } from '../features/map/mapThunks.js';
import { selectStablePosition } from '../features/position/positionSlice.js';

/** Connects a MapView's camera to the store. Returns the props to spread on it. */
export function useMapCamera() {
  const dispatch = useDispatch();
  const mapRef = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [initialRegion] = useState(useSelector(selectRegion));
  const requestedRegion = useSelector(selectRequestedRegion);
  const isViewChosen = useSelector(selectIsViewChosen);
  const position = useSelector(selectStablePosition);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (position && !isViewChosen) dispatch(frameNearestStops(position));
  }, [dispatch, position, isViewChosen]);

  // The native map ignores commands before it is ready, and while another screen covers it.
  useEffect(() => {
    if (!requestedRegion || !isMapReady || !isFocused) return;
    dispatch(regionRequestHandled());
    mapRef.current.animateToRegion(requestedRegion, CAMERA_ANIMATION_MS);
  }, [dispatch, requestedRegion, isMapReady, isFocused]);

  return {
    ref: mapRef,
    initialRegion,
    onMapReady: () => setIsMapReady(true),
    onRegionChangeComplete: (region) => dispatch(regionChanged(region)),
  };
}
