import { createAsyncThunk } from '@reduxjs/toolkit';
import { UserFacingError } from '../utils/UserFacingError.js';

const UNEXPECTED_FAILURE = {
  code: 'unexpected',
  message: 'Something went wrong. Please try again.',
};

/** `createAsyncThunk`, rejecting with a `{ code, message }` that a screen can show. */
export function createFeatureThunk(type, payloadCreator, options) {
  return createAsyncThunk(
    type,
    async (argument, thunkApi) => {
      try {
        return await payloadCreator(argument, thunkApi);
      } catch (error) {
        return thunkApi.rejectWithValue(
          error instanceof UserFacingError
            ? { code: error.code, message: error.message }
            : { ...UNEXPECTED_FAILURE, detail: String(error) },
        );
      }
    },
    options,
  );
}
