import { readCsv } from '../readCsv.js';
import { DataError } from '../validation.js';

const COLUMNS = [
  'store_id',
  'brand',
  'latitude',
  'longitude',
  'street',
  'city',
  'state',
  'zip',
  'phone',
];
const ID_PREFIXES = new Map([
  ['Bass Pro Shops', 'bass-pro'],
  ["Cabela's", 'cabelas'],
]);

/** Reads the list that holds both Bass Pro Shops and Cabela's. */
export function readOutfitters(filePath) {
  return readCsv(filePath, COLUMNS).map(({ origin, row }) => {
    if (!ID_PREFIXES.has(row.brand)) {
      throw new DataError(`${origin}: brand ${JSON.stringify(row.brand)} is not a known chain`);
    }
    return {
      origin,
      row: {
        id: `${ID_PREFIXES.get(row.brand)}-us-${row.store_id}`,
        name: row.brand,
        category: 'outfitter',
        lat: row.latitude,
        lon: row.longitude,
        address: row.street,
        city: row.city,
        region: row.state,
        postalCode: row.zip,
        country: 'US',
        phone: row.phone,
      },
    };
  });
}
