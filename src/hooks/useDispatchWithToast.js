import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { displayToast } from '../utils/displayToast.js';

/** Returns a function that dispatches a thunk, toasts its failure and resolves to its success. */
export function useDispatchWithToast() {
  const dispatch = useDispatch();
  return useCallback(
    async (thunk, failureTitle) => {
      const { meta, payload } = await dispatch(thunk);
      if (meta.rejectedWithValue) displayToast('error', failureTitle, payload.message);
      return meta.requestStatus === 'fulfilled';
    },
    [dispatch],
  );
}
