import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DataError } from '../validation.js';

const DOWNLOAD_TIMEOUT_MS = 120_000;

async function fetchBytes(url) {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    throw new DataError(`Download of ${url} failed: ${error.cause?.message ?? error.message}`);
  }
}

/**
 * Downloads one entry of STORE_LISTS into `outputDirectory`, and keeps it only if its hash matches.
 * Returns false when a matching copy was already there.
 */
export async function downloadStoreList({ fileName, baseUrl, sha256 }, outputDirectory) {
  const filePath = path.join(outputDirectory, fileName);
  if (existsSync(filePath) && hash('sha256', await readFile(filePath)) === sha256) return false;

  const bytes = await fetchBytes(`${baseUrl}/${fileName}`);
  const actualSha256 = hash('sha256', bytes);
  if (actualSha256 !== sha256) {
    throw new DataError(`${fileName}: sha256 is ${actualSha256}, expected ${sha256}`);
  }
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(`${filePath}.partial`, bytes);
  await rename(`${filePath}.partial`, filePath);
  return true;
}
