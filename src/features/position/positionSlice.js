import { createSlice } from '@reduxjs/toolkit';
import { getDistanceMeters } from '@nightlot/domain/geo.js';
import { checkPositionAccess } from './positionThunks.js';

// A smaller move does not reorder the rows.
const STABLE_POSITION_THRESHOLD_METERS = 250;

export const MAX_POSITION_AGE_MS = 5 * 60 * 1000;

function clearPosition(state) {
  state.current = null;
  state.stable = null;
}

export const positionSlice = createSlice({
  name: 'position',
  // `access` is 'unknown', 'granted', 'denied' or 'services_off'.
  initialState: { access: 'unknown', current: null, stable: null, pauseTime: 0 },
  reducers: {
    positionReceived(state, { payload: position }) {
      state.current = position;
      if (
        !state.stable ||
        getDistanceMeters(state.stable, position) > STABLE_POSITION_THRESHOLD_METERS
      ) {
        state.stable = position;
      }
    },
    trackingPaused(state, { payload: time }) {
      state.pauseTime = time;
    },
    trackingResumed(state, { payload: time }) {
      // The traveller may have driven a long way while the app was in the background.
      if (time - state.pauseTime > MAX_POSITION_AGE_MS) clearPosition(state);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(checkPositionAccess.fulfilled, (state, { payload: access }) => {
      state.access = access;
      if (access !== 'granted') clearPosition(state);
    }),
  selectors: {
    selectPositionAccess: (state) => state.access,
    selectPosition: (state) => state.current,
    selectStablePosition: (state) => state.stable,
  },
});

export const { positionReceived, trackingPaused, trackingResumed } = positionSlice.actions;
export const { selectPositionAccess, selectPosition, selectStablePosition } =
  positionSlice.selectors;
