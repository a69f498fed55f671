// Town and postal-code lookup over `{ towns, postalCodes }`, two tables stored in columns:
//   towns:       key, name, region, lat, lon; ordered by population, descending
//   postalCodes: code, townIndex, lat, lon; a Canadian code is its first three characters
import { foldText } from './foldText.js';
import { computeHaversineMeters } from './geo.js';
import { REGION_NAMES } from './regions.js';

const MIN_PREFIX_LENGTH = 3;
const EXPANSIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);
const INFORMAL_CITY_SUFFIX = /^(new york|quebec) city\b/;
const TRAILING_COUNTRY = /[ ,]+(usa?|united states|canada)$/;
const TRAILING_POSTAL_CODE =
  /(?:^|[ ,]+)(?:(\d{5})(?:[- ]?\d{4})?|([a-z]\d[a-z])(?:[- ]?\d(?:[a-z]\d?)?)?)$/;

/** The last word is not expanded: it can be a region ("mt") or an unfinished word ("ste"). */
function splitWords(text) {
  const words =
    foldText(text)
      .replace(INFORMAL_CITY_SUFFIX, '$1')
      .match(/[a-z0-9]+/g) ?? [];
  return words.map((word, index) =>
    index < words.length - 1 ? (EXPANSIONS.get(word) ?? word) : word,
  );
}

/** "St. John's" and "saint johns" have the same key, as do "La Salle" and "LaSalle". */
export function createTownKey(name) {
  return splitWords(name).join('');
}

export function readTown(towns, index) {
  return {
    name: towns.name[index],
    region: towns.region[index],
    lat: towns.lat[index],
    lon: towns.lon[index],
  };
}

/** A region code matches only itself; any other text matches region names by prefix. */
function findRegions(regionKey) {
  const code = regionKey.toUpperCase();
  if (code in REGION_NAMES) return [code];
  return Object.keys(REGION_NAMES).filter((region) =>
    REGION_NAMES[region].toLowerCase().replaceAll(' ', '').startsWith(regionKey),
  );
}

/** Tries every split of `words` into a whole town name and an optional region. */
function findExactTownIndexes(towns, words) {
  const indexes = [];
  for (let nameLength = words.length; nameLength > 0; nameLength--) {
    const regions = findRegions(words.slice(nameLength).join(''));
    if (regions.length === 0) continue;
    const key = words.slice(0, nameLength).join('');
    let index = towns.key.indexOf(key);
    while (index !== -1) {
      if (regions.includes(towns.region[index])) indexes.push(index);
      index = towns.key.indexOf(key, index + 1);
    }
  }
  return indexes.sort((a, b) => a - b);
}

function findPostalPlaces({ towns, postalCodes }, code) {
  const index = postalCodes.code.indexOf(code.toUpperCase());
  if (index === -1) return [];
  const town = readTown(towns, postalCodes.townIndex[index]);
  return [{ ...town, lat: postalCodes.lat[index], lon: postalCodes.lon[index] }];
}

/**
 * Returns the places `{ name, region, lat, lon }` that `text` names in full, largest first.
 * A street address matches nothing, even when it ends in a known postal code.
 */
export function findExactPlaces(gazetteer, text) {
  const query = foldText(text).replace(TRAILING_COUNTRY, '');
  const postalMatch = TRAILING_POSTAL_CODE.exec(query);
  const words = splitWords(query.slice(0, postalMatch?.index));
  const townIndexes = findExactTownIndexes(gazetteer.towns, words);
  if (postalMatch && (words.length === 0 || townIndexes.length > 0)) {
    const postalPlaces = findPostalPlaces(gazetteer, postalMatch[1] ?? postalMatch[2]);
    if (postalPlaces.length > 0) return postalPlaces;
  }
  return townIndexes.map((index) => readTown(gazetteer.towns, index));
}

/** Returns up to `limit` places: exact matches, then towns that start with `text`. */
export function suggestPlaces(gazetteer, text, limit) {
  const prefix = createTownKey(text);
  if (prefix.length < MIN_PREFIX_LENGTH) return [];
  const places = findExactPlaces(gazetteer, text).slice(0, limit);
  const keys = gazetteer.towns.key;
  for (let index = 0; index < keys.length && places.length < limit; index++) {
    if (keys[index].startsWith(prefix) && keys[index] !== prefix) {
      places.push(readTown(gazetteer.towns, index));
    }
  }
  return places;
}

/** Returns the index of the row of `table` nearest to `point` that passes `isCandidate`, or -1. */
export function findNearestRow(table, point, isCandidate = () => true) {
  let nearestIndex = -1;
  let nearestMeters = Infinity;
  for (let index = 0; index < table.lat.length; index++) {
    if (!isCandidate(index)) continue;
    const meters = computeHaversineMeters(point.lat, point.lon, table.lat[index], table.lon[index]);
    if (meters < nearestMeters) {
      nearestIndex = index;
      nearestMeters = meters;
    }
  }
  return nearestIndex;
}

/** Returns the nearest town and postal code to `point`, both in `requiredRegion` if it is given. */
export function reverseGeocode({ towns, postalCodes }, point, requiredRegion) {
  const townIndex = findNearestRow(
    towns,
    point,
    (index) => !requiredRegion || towns.region[index] === requiredRegion,
  );
  const region = towns.region[townIndex];
  const postalIndex = findNearestRow(
    postalCodes,
    point,
    (index) => towns.region[postalCodes.townIndex[index]] === region,
  );
  return { city: towns.name[townIndex], region, postalCode: postalCodes.code[postalIndex] };
}
