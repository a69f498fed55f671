import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { requestRoute } from '../features/activeRoute/activeRouteThunks.js';
import { frameRoute } from '../features/savedRoutes/savedRoutesThunks.js';

/**
 * `showRoute({ from } | { start })` requests a route to `target` and opens it on the Map. It
 * resolves to an error message, or to null. Leaving the screen cancels the request.
 */
export function useRouteRequest(target) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestRef = useRef(null);
  const cancelRoute = useCallback(() => requestRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelRoute, [cancelRoute]));

  async function showRoute(origin) {
    requestRef.current = dispatch(requestRoute({ ...origin, target }));
    const { meta, payload } = await requestRef.current;
    if (meta.requestStatus !== 'fulfilled') return payload?.message ?? null;
    dispatch(frameRoute(payload));
    navigation.popTo('Map');
    return null;
  }

  return { showRoute, cancelRoute };
}
