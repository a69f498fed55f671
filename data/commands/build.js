// `npm run build:data`: writes the assets that the app bundles to generated/.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { CATEGORIES, COUNTRIES, STATUSES } from '@nightlot/domain/enums.js';
import { buildBorders } from '../buildBorders.js';
import { buildGazetteer } from '../buildGazetteer.js';
import { BUILT_DATASET_PATH, OUTPUT_DIRECTORY } from '../paths.js';
import { resolveBundledDataset } from '../resolveBundledDataset.js';
import { runCommand } from './runCommand.js';

function writeJsonAsset(fileName, value) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), JSON.stringify(value));
}

function printCounts(names, values) {
  const counts = names.map((name) => `${name} ${values.filter((value) => value === name).length}`);
  console.log(`  ${counts.join(', ')}`);
}

await runCommand(() => {
  const { text, dataset, meta } = resolveBundledDataset(process.env);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(BUILT_DATASET_PATH, text);
  writeJsonAsset('datasetMeta.json', meta);
  writeJsonAsset('gazetteer.json', buildGazetteer());
  writeJsonAsset('borders.json', buildBorders());

  const { category, country, status } = dataset.locations;
  console.log(`Directory version ${meta.version}: ${meta.locationCount} locations`);
  printCounts(
    CATEGORIES,
    category.map((code) => CATEGORIES[code]),
  );
  printCounts(COUNTRIES, country);
  printCounts(
    STATUSES,
    status.map((code) => STATUSES[code]),
  );
});
