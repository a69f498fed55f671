import * as z from 'zod';
import { CATEGORIES, STATUSES } from '@nightlot/domain/enums.js';
import { convertSubmissionToComment } from '@nightlot/domain/submission.js';
import { createLatestSelector } from '../createLatestSelector.js';
import { createSavedCollection } from '../createSavedCollection.js';

export const {
  slice: submissionsSlice,
  loadRecords: loadSubmissions,
  saveRecord: saveSubmission,
  deleteRecord: deleteSubmission,
  selectAll: selectSubmissions,
  selectById: selectSubmission,
} = createSavedCollection({
  name: 'submissions',
  keyPrefix: 'submission:',
  // Types only, not the form's rules, so that a stricter rule never hides a saved submission.
  schema: z.object({
    id: z.string(),
    kind: z.enum(['new', 'correction']),
    locationId: z.string().nullable(),
    name: z.string(),
    category: z.enum(CATEGORIES),
    status: z.enum(STATUSES),
    lat: z.number(),
    lon: z.number(),
    address: z.string(),
    comment: z.string(),
    createdAt: z.iso.datetime({ offset: true }),
    // 'sending' is never saved, so a submission interrupted by a restart is still queued.
    state: z.enum(['queued', 'sent', 'failed']),
    error: z.string().nullable(),
    isRefused: z.boolean(),
  }),
});

/** The corrections that count on this phone as "Your report", newest first. */
export const selectOwnComments = createLatestSelector([selectSubmissions], (submissions) =>
  submissions
    .filter(({ kind, isRefused }) => kind === 'correction' && !isRefused)
    .map(convertSubmissionToComment),
);
