// Plainly fictional places. No test or benchmark gives a real place a status.
import { randomUUID } from 'node:crypto';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { parseDatasetFile } from '@nightlot/data/datasetFile.js';
import { encodeDataset } from '@nightlot/domain/dataset.js';
import { CATEGORIES } from '@nightlot/domain/enums.js';

const STORE_NAMES = ['Example Mart', "Tester's Club", 'Fixture Outfitters', 'Casino Fictício'];
const SYLLABLES = ['zor', 'blé', 'quim', 'vex', 'ulo', 'pran', 'tik', 'wum', 'ja', 'gry'];

export function createRandom(seed) {
  const generator = mersenne(seed);
  const drawNumber = (min = 0, max = 1) => min + (max - min) * uniformFloat64(generator);
  return { drawNumber, drawItem: (items) => items[Math.floor(drawNumber(0, items.length))] };
}

export function createLocation(overrides) {
  return {
    id: 'example-us-1',
    name: 'Example Mart',
    category: 'discount_store',
    lat: 40,
    lon: -100,
    address: '1 Sample Road',
    city: 'Testville',
    region: 'KS',
    postalCode: '00001',
    country: 'US',
    phone: '+1 555-555-0100',
    ...overrides,
  };
}

export function createComment(overrides) {
  return {
    id: randomUUID(),
    locationId: 'example-us-1',
    text: '',
    status: 'allowed',
    month: '2026-06',
    source: '',
    ...overrides,
  };
}

export function createSubmission(overrides) {
  const { id: locationId, name, category, lat, lon, address } = createLocation();
  return {
    id: randomUUID(),
    kind: 'correction',
    locationId,
    name,
    category,
    status: 'allowed',
    lat,
    lon,
    address,
    comment: '',
    createdAt: '2026-07-04T21:00:00.000-05:00',
    ...overrides,
  };
}

/** Returns `{ text, dataset, meta }`. */
export function createDatasetFile({
  locations = [createLocation()],
  comments = [],
  version = 1,
  refusedIds,
} = {}) {
  return parseDatasetFile(
    encodeDataset({ version, publishedAt: '2026-07-01', locations, comments, refusedIds }),
  );
}

/** Returns `count` locations grouped around random towns. About a third have reports. */
export function generateRows(count, seed) {
  const { drawNumber, drawItem } = createRandom(seed);
  const drawInteger = (min, max) => Math.floor(drawNumber(min, max + 1));
  const towns = Array.from({ length: Math.ceil(count / 4) }, () => ({
    city: `Fort ${drawItem(SYLLABLES)}${drawItem(SYLLABLES)}${drawItem(SYLLABLES)}`,
    region: drawItem(['KS', 'NE', 'CO', 'TX', 'OH', 'UT']),
    lat: drawNumber(26, 53),
    lon: drawNumber(-124, -68),
  }));
  const locations = Array.from({ length: count }, (_, index) => {
    const town = drawItem(towns);
    const categoryCode = drawInteger(0, CATEGORIES.length - 1);
    return createLocation({
      ...town,
      id: `example-us-${index}`,
      name: STORE_NAMES[categoryCode],
      category: CATEGORIES[categoryCode],
      lat: Number((town.lat + drawNumber(-0.1, 0.1)).toFixed(5)),
      lon: Number((town.lon + drawNumber(-0.1, 0.1)).toFixed(5)),
      address: `${drawInteger(1, 9999)} Sample Road`,
      postalCode: String(drawInteger(10000, 99999)),
      phone: `+1 ${drawInteger(200, 999)}-555-01${drawInteger(10, 99)}`,
    });
  });
  const comments = Array.from({ length: Math.floor(count * 0.4) }, (_, index) =>
    createComment({
      id: `comment-${index}`,
      locationId: drawItem(locations).id,
      text: `Fictional report number ${index}.`,
      status: drawItem(['allowed', 'allowed', 'not_allowed', null]),
      month: `${drawInteger(2020, 2026)}-0${drawInteger(1, 9)}`,
    }),
  );
  return { locations, comments };
}

/** Returns a winding eastward track of `[lat, lon]` points that is `lengthDegrees` long. */
export function generateTrack(pointCount, seed, lengthDegrees = 50) {
  const { drawNumber } = createRandom(seed);
  const step = lengthDegrees / pointCount;
  let lat = drawNumber(35, 45);
  let lon = -120;
  let heading = 0;
  return Array.from({ length: pointCount }, () => {
    heading = heading * 0.99 + drawNumber(-0.15, 0.15);
    lat += step * Math.sin(heading);
    lon += step * Math.cos(heading);
    return [Number(lat.toFixed(6)), Number(lon.toFixed(6))];
  });
}

export function createGpxText(points, { name = 'Test trip', pointContent = '' } = {}) {
  const tags = points.map(
    ([lat, lon]) => `<trkpt lat="${lat}" lon="${lon}">${pointContent}</trkpt>`,
  );
  return `<?xml version="1.0"?>
<gpx version="1.1"><trk><name>${name}</name><trkseg>
${tags.join('\n')}
</trkseg></trk></gpx>`;
}
