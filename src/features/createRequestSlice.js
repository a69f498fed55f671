import { createSlice } from '@reduxjs/toolkit';

const INITIAL_STATE = { status: 'idle', error: null, result: null, requestId: null };

/** A slice that holds the result of the latest call of `thunk`. Earlier calls are ignored. */
export function createRequestSlice(name, thunk) {
  const settleRequest = (state, { meta }, changes) =>
    state.requestId === meta.requestId ? { ...INITIAL_STATE, ...changes } : state;

  return createSlice({
    name,
    initialState: INITIAL_STATE,
    reducers: { resetRequest: () => INITIAL_STATE },
    extraReducers: (builder) =>
      builder
        .addCase(thunk.pending, (state, { meta }) => ({
          ...INITIAL_STATE,
          status: 'loading',
          requestId: meta.requestId,
        }))
        .addCase(thunk.fulfilled, (state, action) =>
          settleRequest(state, action, { status: 'succeeded', result: action.payload }),
        )
        .addCase(thunk.rejected, (state, action) =>
          settleRequest(
            state,
            action,
            action.meta.aborted ? {} : { status: 'failed', error: action.payload },
          ),
        ),
  });
}
