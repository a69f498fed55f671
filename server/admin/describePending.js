import { findLocation } from '../db/locations.js';
import { listPendingSubmissions } from '../db/submissions.js';
import { formatLocation, quoteText } from './terminalText.js';

/** A correction is shown with the directory's location, not the name that its sender gave. */
async function describeTarget(database, { kind, locationId, name, category, lat, lon, address }) {
  if (kind === 'new')
    return `${quoteText(name)}, ${category}, ${lat},${lon}, ${quoteText(address)}`;
  const location = await findLocation(database, locationId);
  return location ? formatLocation(location) : `${locationId} (removed)`;
}

export async function describePending(database, limit) {
  const { submissions, totalCount } = await listPendingSubmissions(database, limit);
  if (totalCount === 0) return 'No pending submissions.';
  const lines = [];
  for (const submission of submissions) {
    const { id, kind, status, createdAt, comment } = submission;
    lines.push(`${id}  ${kind}  ${status}  ${createdAt.slice(0, 10)}`);
    lines.push(`  ${await describeTarget(database, submission)}`);
    if (comment) lines.push(`  ${quoteText(comment)}`);
  }
  return [...lines, `Showing ${submissions.length} of ${totalCount} pending.`].join('\n');
}
