// A piece is one unbroken part of a route: an array of `[lat, lon]`.
import polylineCodec from '@mapbox/polyline';

export function encodePieces(pieces) {
  return pieces.map((piece) => polylineCodec.encode(piece));
}

export function decodePieces(polylines) {
  return polylines.map((polyline) => polylineCodec.decode(polyline));
}
