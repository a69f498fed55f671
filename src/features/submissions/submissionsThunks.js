import { selectIsOnline } from '../connection/connectionSlice.js';
import { createFeatureThunk } from '../createFeatureThunk.js';
import { deliverSubmission } from './deliverSubmission.js';
import { selectSendingId, sendingIdChanged } from './deliverySlice.js';
import { saveSubmission, selectSubmission, selectSubmissions } from './submissionsSlice.js';

const isQueued = ({ state }) => state === 'queued';

export const selectQueuedCount = (state) => selectSubmissions(state).filter(isQueued).length;

/** Saves a new or failed submission as queued. SyncEffect then sends it. */
export function queueSubmission(submission) {
  return saveSubmission({ ...submission, state: 'queued', error: null, isRefused: false });
}

/** Sends the queued submissions one at a time, oldest first. */
export const flushSubmissions = createFeatureThunk(
  'submissions/flush',
  async (_, { dispatch, getState, extra }) => {
    const findOldestQueued = () => selectSubmissions(getState()).findLast(isQueued);
    try {
      for (let submission = findOldestQueued(); submission; submission = findOldestQueued()) {
        const { state, error, isRefused, ...body } = submission;
        const isDeleted = () => !selectSubmission(getState(), body.id);
        dispatch(sendingIdChanged(body.id));
        const outcome = await deliverSubmission(
          () => extra.api.postSubmission(body),
          () => selectIsOnline(getState()) && !isDeleted(),
        );
        if (isDeleted()) continue;
        if (!outcome) return;
        await dispatch(saveSubmission({ ...submission, ...outcome })).unwrap();
      }
    } finally {
      dispatch(sendingIdChanged(null));
    }
  },
  { condition: (_, { getState }) => selectIsOnline(getState()) && !selectSendingId(getState()) },
);
