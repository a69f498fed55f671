import { roundCoordinate } from '@nightlot/domain/geo.js';
import { locationSchema } from '@nightlot/domain/location.js';
import { assertUniqueIds, parseRow } from './validation.js';

// Each normalizer returns text it does not recognize unchanged, so that the schema reports it.

function normalizeCoordinate(text) {
  const decimal = text.replace(',', '.').replace('−', '-');
  return /^[-+]?\d+(\.\d+)?(e[-+]?\d+)?$/i.test(decimal)
    ? roundCoordinate(Number(decimal), 5)
    : text;
}

function normalizePhone(text) {
  const digits = /^\+?1?(\d{3})(\d{3})(\d{4})$/.exec(text.replace(/[\s().-]/g, ''));
  return digits ? `+1 ${digits[1]}-${digits[2]}-${digits[3]}` : text;
}

const REGIONS_WITH_LEADING_ZERO = ['CT', 'MA', 'ME', 'NH', 'NJ', 'PR', 'RI', 'VT'];

function normalizePostalCode(text, region) {
  // A spreadsheet that reads a ZIP code as a number drops its leading zeros.
  if (/^\d{3,4}$/.test(text) && REGIONS_WITH_LEADING_ZERO.includes(region)) {
    return text.padStart(5, '0');
  }
  return text
    .toUpperCase()
    .replace(/^(\d{5})[- ]?\d{4}$/, '$1')
    .replace(/^([A-Z]\d[A-Z])[- ]?(\d[A-Z]\d)$/, '$1 $2');
}

/** Converts "Not allowed" to "not_allowed". */
export function normalizeEnumValue(text) {
  return text.toLowerCase().replace(/[\s-]+/g, '_');
}

/** Converts `row`, whose fields are all text, to a valid location. Errors start with `origin`. */
export function parseLocation(row, origin) {
  const region = row.region.toUpperCase();
  const normalizedRow = {
    ...row,
    category: normalizeEnumValue(row.category),
    lat: normalizeCoordinate(row.lat),
    lon: normalizeCoordinate(row.lon),
    region,
    postalCode: normalizePostalCode(row.postalCode, region),
    country: row.country.toUpperCase(),
    phone: normalizePhone(row.phone),
  };
  return parseRow(locationSchema, normalizedRow, origin);
}

/** Converts `rows`, each `{ origin, row }`, to valid locations with unique ids. */
export function parseLocations(rows) {
  const entries = rows.map(({ origin, row }) => ({ origin, record: parseLocation(row, origin) }));
  assertUniqueIds(entries);
  return entries.map(({ record }) => record);
}
