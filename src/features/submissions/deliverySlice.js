import { createSlice } from '@reduxjs/toolkit';

export const deliverySlice = createSlice({
  name: 'delivery',
  // The submission being sent. It is null exactly when no flush is running.
  initialState: { sendingId: null },
  reducers: { sendingIdChanged: (state, { payload: sendingId }) => ({ sendingId }) },
  selectors: { selectSendingId: (state) => state.sendingId },
});

export const { sendingIdChanged } = deliverySlice.actions;
export const { selectSendingId } = deliverySlice.selectors;
