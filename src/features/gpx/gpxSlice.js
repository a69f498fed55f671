import { createSlice } from '@reduxjs/toolkit';
import { gpxProgressed, gpxReadStarted, pickGpxFile } from './gpxThunks.js';

const INITIAL_STATE = { status: 'idle', error: null, progress: 0, draft: null, requestId: null };

/** Ignores a request that was discarded by closing the screen. */
function updateCurrentRequest(state, requestId, changes) {
  return requestId === state.requestId ? { ...INITIAL_STATE, ...changes } : state;
}

export const gpxSlice = createSlice({
  name: 'gpx',
  initialState: INITIAL_STATE,
  reducers: { gpxDraftDiscarded: () => INITIAL_STATE },
  extraReducers: (builder) =>
    builder
      .addCase(pickGpxFile.pending, (state, { meta }) => {
        state.requestId = meta.requestId;
      })
      .addCase(gpxReadStarted, (state, { payload: requestId }) =>
        updateCurrentRequest(state, requestId, { status: 'loading', requestId }),
      )
      .addCase(gpxProgressed, (state, { payload: progress }) => {
        state.progress = progress;
      })
      .addCase(pickGpxFile.fulfilled, (state, { payload: draft, meta }) =>
        // A cancelled picker gives no draft, and keeps the previous one.
        draft
          ? updateCurrentRequest(state, meta.requestId, { status: 'succeeded', draft })
          : { ...state, requestId: null },
      )
      .addCase(pickGpxFile.rejected, (state, { payload: error, meta }) =>
        updateCurrentRequest(state, meta.requestId, { status: 'failed', error }),
      ),
});

export const { gpxDraftDiscarded } = gpxSlice.actions;
export const selectGpxImport = gpxSlice.selectSlice;
