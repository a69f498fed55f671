import { createRequestSlice } from '../createRequestSlice.js';
import { requestRoute } from './activeRouteThunks.js';

export const activeRouteSlice = createRequestSlice('activeRoute', requestRoute);

export const clearActiveRoute = activeRouteSlice.actions.resetRequest;
export const selectActiveRoute = (state) => state.activeRoute.result;
export const selectIsRouteLoading = (state) => state.activeRoute.status === 'loading';
