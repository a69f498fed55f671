import { useEffect } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectIsOnline } from '../../features/connection/connectionSlice.js';
import {
  currentMonthChanged,
  selectIsUpdateCheckDue,
} from '../../features/dataset/datasetSlice.js';
import { updateDataset } from '../../features/dataset/datasetThunks.js';
import {
  flushSubmissions,
  selectQueuedCount,
} from '../../features/submissions/submissionsThunks.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import { useIsForeground } from '../../hooks/useIsForeground.js';
import { getCurrentMonth } from '../../utils/clock.js';
import { displayToast } from '../../utils/displayToast.js';

// A weak signal can fail requests without the system ever reporting a disconnection.
const FLUSH_INTERVAL_MS = 60_000;

/** On launch, reconnection and return to the foreground: sends reports and checks for an update. */
export default function SyncEffect() {
  const store = useStore();
  const dispatch = useDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const isForeground = useIsForeground();
  const canSync = useSelector(selectIsOnline) && isForeground;
  const queuedCount = useSelector(selectQueuedCount);

  useEffect(() => {
    if (isForeground) dispatch(currentMonthChanged(getCurrentMonth()));
  }, [dispatch, isForeground]);

  useEffect(() => {
    if (!canSync || queuedCount === 0) return undefined;
    const flushQueue = () => dispatchWithToast(flushSubmissions(), 'Report not updated');
    flushQueue();
    const interval = setInterval(flushQueue, FLUSH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatchWithToast, canSync, queuedCount]);

  useEffect(() => {
    if (!canSync || !selectIsUpdateCheckDue(store.getState(), Date.now())) return;
    dispatch(updateDataset())
      .unwrap()
      .catch(({ code, message }) => {
        // The traveller did not ask for this check, so an unreachable server is not reported.
        if (code !== 'check_failed') displayToast('error', 'Update failed', message);
      });
  }, [dispatch, store, canSync]);

  return null;
}
