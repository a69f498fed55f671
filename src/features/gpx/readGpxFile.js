import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { runInTimeSlices } from '../../utils/scheduling.js';
import { GpxRefusal } from './GpxRefusal.js';
import { parseGpx } from './parseGpx.js';
import { countPoints, simplifyPieces } from './simplifyPieces.js';

export const MAX_GPX_BYTES = 10 * 1024 * 1024;
export const MAX_ROUTE_POINT_COUNT = 20_000;

/** Reads a picked `file`, `{ name, size, readBytes }`. `onProgress` receives a fraction. */
export async function readGpxFile(file, onProgress) {
  if (file.size > MAX_GPX_BYTES) throw new GpxRefusal('too_large');
  const bytes = await file.readBytes();
  const text = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' })).decode(bytes);
  const parsed = await runInTimeSlices(parseGpx(text), onProgress);
  const pieces = await runInTimeSlices(simplifyPieces(parsed.pieces, MAX_ROUTE_POINT_COUNT));
  return {
    name: parsed.name ?? file.name.replace(/(.)\.gpx$/i, '$1'),
    pieces,
    pointCount: countPoints(pieces),
    originalPointCount: countPoints(parsed.pieces),
    skippedPointCount: parsed.skippedPointCount,
  };
}
