import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { computeHaversineMeters, METERS_PER_MILE } from '@nightlot/domain/geo.js';
import { runInTimeSlices } from '../../utils/scheduling.js';
import { InvalidGpxError } from './InvalidGpxError.js';
import { parseGpx } from './parseGpx.js';
import { countPoints, simplifyPieces } from './simplifyPieces.js';

export const MAX_GPX_BYTES = 10 * 1024 * 1024;
const MAX_ROUTE_POINT_COUNT = 20_000;

// A planner that exports only a trip's stops gives segments far longer than this on average.
const SPARSE_SEGMENT_METERS = 10 * METERS_PER_MILE;

function isSparseRoute(pieces) {
  const lengths = pieces.flatMap((piece) =>
    piece.slice(1).map((point, index) => computeHaversineMeters(...piece[index], ...point)),
  );
  return lengths.reduce((sum, length) => sum + length, 0) > lengths.length * SPARSE_SEGMENT_METERS;
}

/** Reads a picked `file`, `{ name, size, readBytes }`. `onProgress` receives a fraction. */
export async function readGpxFile(file, onProgress) {
  if (file.size > MAX_GPX_BYTES) throw new InvalidGpxError('too_large');
  const bytes = await file.readBytes();
  const text = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' })).decode(bytes);
  const parsed = await runInTimeSlices(parseGpx(text), onProgress);
  const pieces = await runInTimeSlices(simplifyPieces(parsed.pieces, MAX_ROUTE_POINT_COUNT));
  return {
    name: parsed.name ?? file.name.replace(/(.)\.gpx$/i, '$1'),
    pieces,
    pointCount: countPoints(pieces),
    originalPointCount: countPoints(parsed.pieces),
    isSparse: pieces === parsed.pieces && isSparseRoute(pieces),
    skippedPointCount: parsed.skippedPointCount,
  };
}
