import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, loadSettings, saveSetting } from './settingsThunks.js';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loadSettings.fulfilled, (state, { payload: settings }) => settings)
      .addCase(saveSetting.fulfilled, (state, { meta: { arg } }) => {
        state[arg.name] = arg.value;
      }),
  selectors: {
    selectUnits: (state) => state.units,
    selectDefaultStatus: (state) => state.defaultStatus,
  },
});

export const { selectUnits, selectDefaultStatus } = settingsSlice.selectors;
