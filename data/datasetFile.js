import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { decodeDataset } from '@nightlot/domain/dataset.js';
import { createDatasetMeta, datasetMetaSchema } from '@nightlot/domain/datasetMeta.js';
import { DataError } from './validation.js';

/** Returns `{ text, dataset, meta }` for the text of a dataset file. */
export function parseDatasetFile(text) {
  const dataset = decodeDataset(text);
  const meta = datasetMetaSchema.parse(createDatasetMeta(dataset, hash('sha256', text)));
  return { text, dataset, meta };
}

export function readDatasetFile(filePath) {
  try {
    return parseDatasetFile(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new DataError(`${filePath} is not a readable dataset file: ${error.message}`);
  }
}
