import { createSlice } from '@reduxjs/toolkit';
import { gpxProgressed, gpxReadStarted, pickGpxFile } from './gpxThunks.js';

const INITIAL_STATE = { status: 'idle', error: null, progress: 0, draft: null, requestId: null };

export const gpxSlice = createSlice({
  name: 'gpx',
  initialState: INITIAL_STATE,
  reducers: { gpxDraftDiscarded: () => INITIAL_STATE },
  extraReducers: (builder) =>
    builder
      .addCase(gpxReadStarted, (state, { payload: requestId }) => ({
        ...INITIAL_STATE,
        status: 'loading',
        requestId,
      }))
      .addCase(gpxProgressed, (state, { payload: progress }) => {
        state.progress = progress;
      })
      .addCase(pickGpxFile.fulfilled, (state, { payload: draft, meta }) =>
        // The ids differ when the picker was cancelled or the screen was closed during the read.
        meta.requestId === state.requestId
          ? { ...INITIAL_STATE, status: 'succeeded', draft }
          : state,
      )
      .addCase(pickGpxFile.rejected, (state, { payload: error }) => ({
        ...INITIAL_STATE,
        status: 'failed',
        error,
      })),
});

export const { gpxDraftDiscarded } = gpxSlice.actions;
export const selectGpxImport = gpxSlice.selectSlice;
