import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DataError } from '../validation.js';

function readFeatures(filePath) {
  try {
    return [...JSON.parse(new TextDecoder().decode(readFileSync(filePath))).features];
  } catch (error) {
    throw new DataError(
      `${path.basename(filePath)}: not a GeoJSON feature collection (${error.message})`,
    );
  }
}

/**
 * Reads one US chain from a GeoJSON file in the All the Places format.
 * `getStoreName` maps a listed name to the directory's, or to null to drop the feature.
 */
export function readAllThePlaces(
  filePath,
  { idPrefix, category, getStoreName, excludedRefs = [] },
) {
  return readFeatures(filePath).flatMap(({ properties, geometry }, index) => {
    const getProperty = (key) => String(properties[key] ?? '').trim();
    const origin = `${path.basename(filePath)}: feature ${index + 1}`;
    const name = getStoreName(getProperty('name'));
    const ref = getProperty('ref');
    if (name === null || excludedRefs.includes(ref)) return [];
    if (ref === '') throw new DataError(`${origin}: ref is missing`);

    const [lon = '', lat = ''] = geometry?.coordinates ?? [];
    const street = `${getProperty('addr:housenumber')} ${getProperty('addr:street')}`.trim();
    const row = {
      id: `${idPrefix}-us-${ref}`,
      name,
      category,
      lat: String(lat),
      lon: String(lon),
      address: street || getProperty('addr:street_address'),
      city: getProperty('addr:city'),
      region: getProperty('addr:state'),
      postalCode: getProperty('addr:postcode'),
      country: 'US',
      phone: getProperty('phone'),
    };
    return [{ origin, row }];
  });
}
