import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { connectionChanged } from '../../features/connection/connectionSlice.js';
import { useServices } from '../../hooks/useServices.js';

export default function ConnectionEffect() {
  const dispatch = useDispatch();
  const { watchConnection } = useServices();
  useEffect(
    () => watchConnection((isOnline) => dispatch(connectionChanged(isOnline))),
    [dispatch, watchConnection],
  );
  return null;
}
