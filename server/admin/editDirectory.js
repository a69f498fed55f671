import { sortCommentsNewestFirst } from '@nightlot/domain/status.js';
import { listLocationComments } from '../db/comments.js';
import { searchLocations } from '../db/locations.js';
import { setRemoved } from '../db/removals.js';
import { formatLocation, quoteText } from './terminalText.js';

/** Lists the locations whose id or city is `text`, with their comments: the ids that remove takes. */
export async function describeLocations(database, text) {
  const lines = [];
  for (const location of await searchLocations(database, text)) {
    lines.push(`${formatLocation(location)}, ${quoteText(location.address)}`);
    const comments = sortCommentsNewestFirst(await listLocationComments(database, location.id));
    for (const comment of comments) {
      const status = comment.status ?? 'no status';
      lines.push(`  ${comment.id}  ${comment.month}  ${status}  ${quoteText(comment.text)}`);
    }
  }
  if (lines.length === 0)
    throw new Error(`No listed location has the id or city ${quoteText(text)}`);
  return lines.join('\n');
}

export async function removeFromDirectory(database, id) {
  if (await setRemoved(database, id, true)) return `Removed ${id}`;
  throw new Error(`No listed location or comment has the id ${quoteText(id)}`);
}

export async function restoreToDirectory(database, id) {
  if (await setRemoved(database, id, false)) return `Restored ${id}`;
  throw new Error(`No removed location or comment has the id ${quoteText(id)}`);
}
