import simplify from 'simplify-js';
import { InvalidGpxError } from './InvalidGpxError.js';

// Bounds both the cost of one step and how far apart two kept points can be.
const CHUNK_POINT_COUNT = 128;
// About 2 m.
const INITIAL_TOLERANCE_DEGREES = 0.00002;
const MAX_TOLERANCE_DEGREES = 1;

export function countPoints(pieces) {
  return pieces.reduce((sum, piece) => sum + piece.length, 0);
}

function* simplifyPiece(piece, tolerance) {
  const retainedPoints = [piece[0]];
  for (let start = 0; start < piece.length - 1; start += CHUNK_POINT_COUNT) {
    const chunk = piece
      .slice(start, start + CHUNK_POINT_COUNT + 1)
      .map((point) => ({ x: point[1], y: point[0], point }));
    // A chunk's first point is the previous chunk's last.
    for (const { point } of simplify(chunk, tolerance).slice(1)) retainedPoints.push(point);
    yield;
  }
  return retainedPoints;
}

/** A generator that returns `pieces` with at most `maxPointCount` points. Each keeps both ends. */
export function* simplifyPieces(pieces, maxPointCount) {
  let result = pieces;
  for (
    let tolerance = INITIAL_TOLERANCE_DEGREES;
    countPoints(result) > maxPointCount;
    tolerance *= 2
  ) {
    if (tolerance > MAX_TOLERANCE_DEGREES) throw new InvalidGpxError('too_fragmented');
    const simplified = [];
    for (const piece of result) simplified.push(yield* simplifyPiece(piece, tolerance));
    result = simplified;
  }
  return result;
}
