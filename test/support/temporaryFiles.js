import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'nightlot-test-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true }));

/** Returns a new directory that holds `contentsByFileName`. */
export function createTemporaryDirectory(contentsByFileName = {}) {
  const directory = mkdtempSync(path.join(rootDirectory, 'case-'));
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    writeFileSync(path.join(directory, fileName), contents);
  }
  return directory;
}

export function createTemporaryFile(fileName, contents) {
  return path.join(createTemporaryDirectory({ [fileName]: contents }), fileName);
}
