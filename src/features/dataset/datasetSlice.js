import { createSlice } from '@reduxjs/toolkit';
import { getCurrentMonth } from '../../utils/clock.js';
import {
  datasetActivated,
  updateCheckRecorded,
  updateDataset,
  updateProgressed,
} from './datasetThunks.js';

const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

// `progress` is null until a download starts.
const createUpdateState = (status, error = null) => ({ status, error, progress: null });

export const datasetSlice = createSlice({
  name: 'dataset',
  initialState: () => ({
    meta: null,
    // Decides which reports are old.
    currentMonth: getCurrentMonth(),
    lastCheckTime: 0,
    update: createUpdateState('idle'),
  }),
  reducers: {
    currentMonthChanged(state, { payload: month }) {
      state.currentMonth = month;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(datasetActivated, (state, { payload: meta }) => {
        state.meta = meta;
      })
      .addCase(updateCheckRecorded, (state, { payload: time }) => {
        state.lastCheckTime = time;
      })
      .addCase(updateProgressed, (state, { payload: progress }) => {
        state.update.progress = progress;
      })
      .addCase(updateDataset.pending, (state) => {
        state.update = createUpdateState('loading');
      })
      .addCase(updateDataset.fulfilled, (state) => {
        state.update = createUpdateState('succeeded');
      })
      .addCase(updateDataset.rejected, (state, { payload: error }) => {
        state.update = createUpdateState('failed', error);
      }),
  selectors: {
    selectDatasetMeta: (state) => state.meta,
    selectDatasetUpdate: (state) => state.update,
    selectCurrentMonth: (state) => state.currentMonth,
    // The absolute value covers a last check recorded while the clock was set ahead.
    selectIsUpdateCheckDue: (state, now) =>
      state.update.status !== 'loading' && Math.abs(now - state.lastCheckTime) >= CHECK_INTERVAL_MS,
  },
});

export const { currentMonthChanged } = datasetSlice.actions;
export const {
  selectDatasetMeta,
  selectDatasetUpdate,
  selectCurrentMonth,
  selectIsUpdateCheckDue,
} = datasetSlice.selectors;
