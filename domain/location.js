import * as z from 'zod';
import { CATEGORIES, COUNTRIES } from './enums.js';
import { COVERAGE_BOUNDS } from './geo.js';
import { getRegionCountry, REGION_NAMES } from './regions.js';

// The gazetteer has only the first half of a Canadian code, so that half alone is valid.
const POSTAL_CODE_PATTERNS = { US: /^\d{5}$/, CA: /^[A-Z]\d[A-Z]( \d[A-Z]\d)?$/ };

function createRangeSchema(min, max) {
  const message = `must be a number from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
}

/** A location as it enters the directory. Its status is derived from comments, never given. */
export const locationSchema = z
  .object({
    id: z.string().regex(/^[a-z0-9-]+$/, 'must be lower-case letters, digits and hyphens'),
    name: z.string().regex(/^.{2,80}$/u, 'must be one line of 2 to 80 characters'),
    category: z.enum(CATEGORIES, `must be one of ${CATEGORIES.join(', ')}`),
    lat: createRangeSchema(COVERAGE_BOUNDS.south, COVERAGE_BOUNDS.north),
    lon: createRangeSchema(COVERAGE_BOUNDS.west, COVERAGE_BOUNDS.east),
    address: z.string(),
    city: z.string().regex(/^.+$/, 'must be one line and not empty'),
    region: z.enum(Object.keys(REGION_NAMES), 'must be a two-letter state or province code'),
    postalCode: z.string(),
    country: z.enum(COUNTRIES, `must be ${COUNTRIES.join(' or ')}`),
    phone: z.string().regex(/^(\+1 \d{3}-\d{3}-\d{4})?$/, 'must be empty or a ten-digit number'),
  })
  .refine(({ region, country }) => getRegionCountry(region) === country, {
    path: ['country'],
    message: 'must be the country of the region',
  })
  .refine(
    ({ postalCode, country }) =>
      postalCode === '' || POSTAL_CODE_PATTERNS[country].test(postalCode),
    { path: ['postalCode'], message: 'must be empty or a postal code of the country' },
  );
