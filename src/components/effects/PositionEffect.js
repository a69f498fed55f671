import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  positionReceived,
  selectPositionAccess,
  trackingPaused,
  trackingResumed,
  MAX_POSITION_AGE_MS,
} from '../../features/position/positionSlice.js';
import { checkPositionAccess } from '../../features/position/positionThunks.js';
import { useIsForeground } from '../../hooks/useIsForeground.js';
import { useServices } from '../../hooks/useServices.js';
import { displayToast } from '../../utils/displayToast.js';

// No event reports that location was switched on from the quick settings.
const ACCESS_POLL_INTERVAL_MS = 3000;

/** Follows the traveller's position while the app is in the foreground. */
export default function PositionEffect() {
  const dispatch = useDispatch();
  const { position } = useServices();
  const isForeground = useIsForeground();
  const access = useSelector(selectPositionAccess);

  // Only at launch: Android's prompt backgrounds the app, so prompting on return would loop.
  useEffect(() => {
    dispatch(checkPositionAccess({ shouldPrompt: true }));
  }, [dispatch]);

  useEffect(() => {
    if (!isForeground) return undefined;
    const checkAccess = () => dispatch(checkPositionAccess({ shouldPrompt: false }));
    const interval = setInterval(checkAccess, ACCESS_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatch, isForeground]);

  useEffect(() => {
    if (!isForeground || access !== 'granted') return undefined;
    dispatch(trackingResumed(Date.now()));
    const stopWatching = position.watchPosition({
      maxAgeMs: MAX_POSITION_AGE_MS,
      onPosition: (point) => dispatch(positionReceived(point)),
      onError: () =>
        displayToast('error', 'Position unavailable', 'You can search for a town in List instead.'),
    });
    return () => {
      stopWatching();
      dispatch(trackingPaused(Date.now()));
    };
  }, [dispatch, position, isForeground, access]);

  return null;
}
