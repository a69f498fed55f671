import path from 'node:path';

export const TABLES_DIRECTORY = import.meta.dirname;
export const DEFAULT_SOURCES_DIRECTORY = path.join(import.meta.dirname, 'sources');
export const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '..', 'generated');
export const BUILT_DATASET_PATH = path.join(OUTPUT_DIRECTORY, 'dataset.json');
