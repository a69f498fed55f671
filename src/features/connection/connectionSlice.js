import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // null until the system has answered.
  initialState: { isOnline: null },
  reducers: {
    connectionChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline === true,
    selectIsOffline: (state) => state.isOnline === false,
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOnline, selectIsOffline } = connectionSlice.selectors;
