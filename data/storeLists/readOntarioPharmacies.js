import { readCsv } from '../readCsv.js';

const COLUMNS = [
  'X',
  'Y',
  'MOH_SERVICE_PROVIDER_IDENT',
  'SERVICE_TYPE',
  'ENGLISH_NAME',
  'ADDRESS_LINE_1',
  'COMMUNITY',
  'POSTAL_CODE',
];
const CHAINS = [
  { pattern: /^wal-?mart\b/i, idPrefix: 'walmart', name: 'Walmart', category: 'discount_store' },
  { pattern: /^costco\b/i, idPrefix: 'costco', name: 'Costco', category: 'warehouse_club' },
];

/** Reads Ontario's register of health providers, where an in-store pharmacy locates its store. */
export function readOntarioPharmacies(filePath) {
  return readCsv(filePath, COLUMNS).flatMap(({ origin, row }) => {
    const chain = CHAINS.find(({ pattern }) => pattern.test(row.ENGLISH_NAME));
    if (!chain || row.SERVICE_TYPE !== 'Pharmacy') return [];
    return {
      origin,
      row: {
        id: `${chain.idPrefix}-ca-on${row.MOH_SERVICE_PROVIDER_IDENT}`,
        name: chain.name,
        category: chain.category,
        lat: row.Y,
        lon: row.X,
        address: row.ADDRESS_LINE_1,
        city: row.COMMUNITY,
        region: 'ON',
        postalCode: row.POSTAL_CODE,
        country: 'CA',
        phone: '',
      },
    };
  });
}
