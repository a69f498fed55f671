import { parseLocation } from '@nightlot/data/parseLocation.js';
import { reverseGeocode } from '@nightlot/domain/gazetteer.js';
import { getRegionCountry } from '@nightlot/domain/regions.js';
import { convertSubmissionToComment } from '@nightlot/domain/submission.js';
import { upsertComments } from '../db/comments.js';
import { findLocation, upsertLocations } from '../db/locations.js';
import { markSubmissionReviewed } from '../db/submissions.js';
import { formatLocation } from './terminalText.js';

function createLocation(submission, overrides, gazetteer) {
  const place = reverseGeocode(gazetteer, submission, overrides.region);
  const country = getRegionCountry(place.region);
  const row = {
    id: `submitted-${country.toLowerCase()}-${submission.id}`,
    name: submission.name,
    category: submission.category,
    lat: String(submission.lat),
    lon: String(submission.lon),
    address: submission.address,
    country,
    phone: '',
    ...place,
    ...overrides,
  };
  return parseLocation(row, `Submission ${submission.id}`);
}

async function resolveLocation(client, submission, overrides, loadGazetteer) {
  if (submission.kind === 'new') {
    const location = createLocation(submission, overrides, await loadGazetteer());
    await upsertLocations(client, [location], 'submission');
    return location;
  }
  if (Object.keys(overrides).length > 0) {
    throw new Error(
      `Submission ${submission.id} is a correction; overrides apply to new locations`,
    );
  }
  const location = await findLocation(client, submission.locationId);
  if (!location) throw new Error(`Location ${submission.locationId} has been removed`);
  return location;
}

/** `overrides` holds location fields that replace the submitted or looked-up ones. */
export function approveSubmission(
  database,
  id,
  { commentText, overrides = {}, loadGazetteer } = {},
) {
  return database.runTransaction(async (client) => {
    const submission = await markSubmissionReviewed(client, id, 'approved');
    const location = await resolveLocation(client, submission, overrides, loadGazetteer);
    const comment = convertSubmissionToComment({
      ...submission,
      locationId: location.id,
      comment: commentText ?? submission.comment,
    });
    if (comment.status || comment.text) await upsertComments(client, [comment], 'submission');
    return `Approved ${id} for ${formatLocation(location)}`;
  });
}

export async function rejectSubmission(database, id) {
  await markSubmissionReviewed(database, id, 'rejected');
  return `Rejected ${id}`;
}
