import { findNearestRow } from '@nightlot/domain/gazetteer.js';
import { getDistanceMeters } from '@nightlot/domain/geo.js';
import { deriveStatus } from '@nightlot/domain/status.js';
import { listLocationComments } from '../db/comments.js';
import { listLocations } from '../db/locations.js';
import { listPendingSubmissions } from '../db/submissions.js';
import { formatLocation, quoteText } from './terminalText.js';

/** The nearest listed location reveals a duplicate, or a pin far from anywhere. */
function describeNewLocation(submission, locations, coordinates) {
  const { name, category, lat, lon, address } = submission;
  const nearest = locations[findNearestRow(coordinates, submission)];
  const nearestText = nearest
    ? `${(getDistanceMeters(submission, nearest) / 1000).toFixed(2)} km, ${formatLocation(nearest)}`
    : 'none';
  return [
    `${quoteText(name)}, ${category}, ${lat},${lon}, ${quoteText(address)}`,
    `nearest listed: ${nearestText}`,
  ];
}

/** Shows the directory's location, not the name that the sender gave. */
async function describeCorrection({ locationId }, locations, database) {
  const location = locations.find(({ id }) => id === locationId);
  if (!location) return [`${locationId} (removed)`];
  const { status, lastVerified } = deriveStatus(await listLocationComments(database, locationId));
  return [formatLocation(location), `currently: ${status} ${lastVerified}`.trim()];
}

export async function describePendingSubmissions(database, limit) {
  const { submissions, totalCount } = await listPendingSubmissions(database, limit);
  if (totalCount === 0) return 'No pending submissions.';
  const locations = await listLocations(database);
  const coordinates = {
    lat: locations.map(({ lat }) => lat),
    lon: locations.map(({ lon }) => lon),
  };

  const lines = [];
  for (const submission of submissions) {
    const { id, kind, status, createdAt, comment } = submission;
    const details =
      kind === 'new'
        ? describeNewLocation(submission, locations, coordinates)
        : await describeCorrection(submission, locations, database);
    if (comment) details.push(quoteText(comment));
    lines.push(
      `${id}  ${kind}  ${status}  ${createdAt.slice(0, 10)}`,
      ...details.map((line) => `  ${line}`),
    );
  }
  return [...lines, `Showing ${submissions.length} of ${totalCount} pending.`].join('\n');
}
