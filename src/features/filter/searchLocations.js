import { foldText } from '@nightlot/domain/foldText.js';

// Neither occurs in a query, so a match cannot span two fields or two rows.
const FIELD_SEPARATOR = '\t';
const ROW_SEPARATOR = '\0';

const searchTextsByDataset = new WeakMap();

/** Folds all rows in one call, which costs far less than one call per field. */
function createSearchTexts({ name, city, region, postalCode }) {
  const rows = name.map((locationName, index) => {
    const code = postalCode[index];
    // The city and region are joined as a row shows them; a Canadian code is typed either way.
    const fields = [locationName, `${city[index]}, ${region[index]}`, code, code.replace(' ', '')];
    return fields.join(FIELD_SEPARATOR);
  });
  return foldText(rows.join(ROW_SEPARATOR)).split(ROW_SEPARATOR);
}

/** Builds the dataset's search texts on first use, so that they cost nothing at start-up. */
export function getSearchTexts(dataset) {
  if (!searchTextsByDataset.has(dataset)) {
    searchTextsByDataset.set(dataset, createSearchTexts(dataset.locations));
  }
  return searchTextsByDataset.get(dataset);
}

/** Returns those of `indexes` whose name, city, region or postal code contains `text`. */
export function searchLocations(dataset, indexes, text) {
  const query = foldText(text.replace(/\s/g, ' '));
  if (query === '') return indexes;
  const searchTexts = getSearchTexts(dataset);
  // Scanned in storage order: visiting a large directory in distance order misses the CPU cache.
  const isMatch = new Uint8Array(searchTexts.length);
  for (let index = 0; index < searchTexts.length; index++) {
    if (searchTexts[index].includes(query)) isMatch[index] = 1;
  }
  return indexes.filter((index) => isMatch[index]);
}
