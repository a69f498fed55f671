import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectRegion } from '../../features/map/mapSlice.js';
import { saveMapRegion } from '../../features/map/mapThunks.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';

const SAVE_DEBOUNCE_MS = 400;

/** Saves the last viewed region. After one failure it stops, rather than toast on every pan. */
export default function MapRegionEffect() {
  const dispatchWithToast = useDispatchWithToast();
  const region = useSelector(selectRegion);
  const [loadedRegion] = useState(region);
  const [canSave, setCanSave] = useState(true);

  useEffect(() => {
    if (!canSave || region === loadedRegion) return undefined;
    const timer = setTimeout(async () => {
      setCanSave(await dispatchWithToast(saveMapRegion(region), 'Map view not saved'));
    }, SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [dispatchWithToast, canSave, region, loadedRegion]);

  return null;
}
