import { readFileSync } from 'node:fs';
import path from 'node:path';

/** These tests read other people's files, which are kept outside the repository. */
export function getReferencePath(...segments) {
  if (!process.env.REFERENCE_DIR) {
    throw new Error(
      'REFERENCE_DIR must name a directory with sources/, gpx/ and upstream-replies/',
    );
  }
  return path.join(process.env.REFERENCE_DIR, ...segments);
}

export function readReferenceText(...segments) {
  return readFileSync(getReferencePath(...segments), 'utf8');
}
